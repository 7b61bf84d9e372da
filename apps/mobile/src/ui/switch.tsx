import type { ReactNode } from 'react';
import { Switch as NativeSwitch, type SwitchProps } from 'react-native';
import { useTheme } from './theme';

const THUMB_COLOR = '#FFFFFF';

/** The platform's switch in the theme's colors. */
export function Switch(props: SwitchProps): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeSwitch
      trackColor={{ false: colors.controlBorder, true: colors.tint }}
      thumbColor={THUMB_COLOR}
      {...props}
    />
  );
}
