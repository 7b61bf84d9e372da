import type { NativeStackNavigationOptions } from 'expo-router';
import { IS_SHEET_FULL_SCREEN } from '../ui/sheet';
import type { Theme } from '../ui/theme';
import { radius } from '../ui/tokens';

/** The sheets that cover only a part of the screen. iOS lifts them above the keyboard. */
const HEIGHT_FRACTIONS_BY_ROUTE_NAME: Record<string, number> = { 'sheets/new-list': 0.72 };

export function getSheetOptions(
  routeName: string,
  colors: Theme['colors'],
): NativeStackNavigationOptions {
  const contentStyle = { backgroundColor: colors.groupedBackground };
  if (IS_SHEET_FULL_SCREEN) {
    return { presentation: 'modal', animation: 'slide_from_bottom', contentStyle };
  }
  return {
    presentation: 'formSheet',
    sheetAllowedDetents: [HEIGHT_FRACTIONS_BY_ROUTE_NAME[routeName] ?? 1],
    sheetCornerRadius: radius.sheet,
    sheetGrabberVisible: true,
    contentStyle,
  };
}
