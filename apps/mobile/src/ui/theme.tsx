import type { Template } from '@planner/core/model/types';
import { createContext, use, type ReactNode } from 'react';

const LIGHT_COLORS = {
  background: '#FFFFFF',
  groupedBackground: '#F4F4F6',
  surface: '#FFFFFF',
  raisedSurface: '#FFFFFF',
  controlBackground: '#F2F2F5',
  pressedBackground: '#16171B0F',
  separator: '#E6E7EB',
  primaryText: '#16171B',
  secondaryText: '#666A75',
  controlBorder: '#8B8F9A',
  accent: '#3558E0',
  danger: '#C8302B',
  dangerBackground: '#FDECEA',
  warning: '#96600A',
  warningBackground: '#FEF3D9',
  textOnTint: '#FFFFFF',
  backdrop: '#00000066',
  toastBackground: '#24252B',
  toastText: '#F2F3F5',
  toastAction: '#A9BAFF',
};

const DARK_COLORS: typeof LIGHT_COLORS = {
  background: '#121316',
  groupedBackground: '#121316',
  surface: '#1E2025',
  raisedSurface: '#32353E',
  controlBackground: '#202228',
  pressedBackground: '#F2F3F514',
  separator: '#292B32',
  primaryText: '#F2F3F5',
  secondaryText: '#9FA3AE',
  controlBorder: '#737782',
  accent: '#8BA3FF',
  danger: '#FF7B72',
  dangerBackground: '#331F1F',
  warning: '#F0BD5E',
  warningBackground: '#30281A',
  textOnTint: '#121316',
  backdrop: '#00000099',
  toastBackground: '#32353E',
  toastText: '#F2F3F5',
  toastAction: '#A9BAFF',
};

const LIGHT_TEMPLATE_TINTS: Record<Template, string> = {
  blank: '#586174',
  shopping: '#17784A',
  travel: '#0A6DB0',
  brain: '#7645D0',
  bom: '#B04E0C',
};

const DARK_TEMPLATE_TINTS: Record<Template, string> = {
  blank: '#A5AEC2',
  shopping: '#55CF92',
  travel: '#62B8F5',
  brain: '#B79AF7',
  bom: '#F7A061',
};

export type ColorName = keyof typeof LIGHT_COLORS | 'tint' | 'tintBackground';

export interface Theme {
  isDark: boolean;
  /** `tint` is the color of the enclosing `TintProvider`'s template, or `accent` outside one. */
  colors: Record<ColorName, string>;
  templateTints: Record<Template, string>;
}

/** Returns the `#RRGGBB` value `color` at 11% opacity. */
export function getTintedBackground(color: string): string {
  return `${color}1C`;
}

/** Returns the `#RRGGBB` value `color` at 24% opacity, to mark part of a text. */
export function getHighlightColor(color: string): string {
  return `${color}3D`;
}

function createThemes(isDark: boolean): Record<Template | 'accent', Theme> {
  const colors = isDark ? DARK_COLORS : LIGHT_COLORS;
  const templateTints = isDark ? DARK_TEMPLATE_TINTS : LIGHT_TEMPLATE_TINTS;
  const createTheme = (tint: string): Theme => ({
    isDark,
    colors: { ...colors, tint, tintBackground: getTintedBackground(tint) },
    templateTints,
  });
  return {
    accent: createTheme(colors.accent),
    blank: createTheme(templateTints.blank),
    shopping: createTheme(templateTints.shopping),
    travel: createTheme(templateTints.travel),
    brain: createTheme(templateTints.brain),
    bom: createTheme(templateTints.bom),
  };
}

const LIGHT_THEMES = createThemes(false);
const DARK_THEMES = createThemes(true);

export type ColorScheme = 'light' | 'dark';

const ColorSchemeContext = createContext<ColorScheme>('light');

interface ThemeProviderProps {
  colorScheme: ColorScheme;
  children: ReactNode;
}

export function ThemeProvider({ colorScheme, children }: ThemeProviderProps): ReactNode {
  return <ColorSchemeContext value={colorScheme}>{children}</ColorSchemeContext>;
}

const TemplateContext = createContext<Template | null>(null);

interface TintProviderProps {
  template: Template | null | undefined;
  children: ReactNode;
}

export function TintProvider({ template, children }: TintProviderProps): ReactNode {
  return <TemplateContext value={template ?? null}>{children}</TemplateContext>;
}

export function useTheme(): Theme {
  const themes = use(ColorSchemeContext) === 'dark' ? DARK_THEMES : LIGHT_THEMES;
  return themes[use(TemplateContext) ?? 'accent'];
}
