import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './icon-button';
import { Text } from './text';
import { useTheme } from './theme';
import { spacing } from './tokens';

interface StepperProps {
  /** Names the value in the labels of the two buttons. */
  label: string;
  /** The formatted value, or an input that edits it. */
  children: ReactNode;
  onDecrement: () => void;
  onIncrement: () => void;
  canDecrement?: boolean;
  canIncrement?: boolean;
  disabled?: boolean;
  /** For a stepper on a tinted surface. */
  isRaised?: boolean;
  /** The prefix of `.decrement`, `.value` and `.increment`. */
  testID: string;
}

export function Stepper({
  label,
  children,
  onDecrement,
  onIncrement,
  canDecrement = true,
  canIncrement = true,
  disabled = false,
  isRaised = false,
  testID,
}: StepperProps): ReactNode {
  const { colors, isDark } = useTheme();
  const backgroundColor = isDark || isRaised ? colors.raisedSurface : colors.controlBackground;
  return (
    <View style={styles.stepper}>
      <View style={[styles.background, { backgroundColor }]} />
      <IconButton
        icon={Minus}
        iconSize={18}
        color="primaryText"
        label={`Decrease ${label}`}
        disabled={disabled || !canDecrement}
        onPress={onDecrement}
        testID={`${testID}.decrement`}
      />
      {typeof children === 'string' ? (
        <Text weight="semibold" isTabular style={styles.value} testID={`${testID}.value`}>
          {children}
        </Text>
      ) : (
        <View>{children}</View>
      )}
      <IconButton
        icon={Plus}
        iconSize={18}
        color="primaryText"
        label={`Increase ${label}`}
        disabled={disabled || !canIncrement}
        onPress={onIncrement}
        testID={`${testID}.increment`}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  background: {
    position: 'absolute',
    top: spacing.xs,
    bottom: spacing.xs,
    left: 0,
    right: 0,
    borderRadius: 10,
  },
  value: { minWidth: spacing.xl, textAlign: 'center' },
});
