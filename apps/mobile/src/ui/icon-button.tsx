import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Pressable, type PressableProps } from './pressable';
import { useTheme, type ColorName } from './theme';
import { size } from './tokens';

interface IconButtonProps extends Omit<PressableProps, 'children' | 'feedback'> {
  icon: LucideIcon;
  color?: ColorName;
  iconSize?: number;
}

export function IconButton({
  icon: Icon,
  color = 'tint',
  iconSize = size.icon,
  style,
  ...pressableProps
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Pressable {...pressableProps} style={[styles.button, style]}>
      <Icon size={iconSize} color={colors[color]} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: size.touchTarget,
    height: size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
