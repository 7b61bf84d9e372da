import { use, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { BackgroundContext } from './background-context';
import { Pressable } from './pressable';
import { Text } from './text';
import { useTheme } from './theme';
import { COMPACT_FONT_SCALE, shadow, size, spacing } from './tokens';

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  disabled?: boolean;
  /** Reduces the padding, for a narrow screen. */
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
  /** Each segment has the testID `${testID}.${option.value}`. */
  testID: string;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  disabled,
  isCompact = false,
  style,
  testID,
}: SegmentedControlProps<Value>): ReactNode {
  const { colors, isDark } = useTheme();
  const trackColor = {
    page: colors.controlBackground,
    grouped: colors.pressedBackground,
    // On a dark card, pressedBackground is as light as the selected segment.
    card: isDark ? colors.background : colors.pressedBackground,
  }[use(BackgroundContext)];
  return (
    <View role="tablist" aria-label={label} style={[styles.control, style]} testID={testID}>
      <View style={[styles.track, { backgroundColor: trackColor }]} />
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="tab"
            label={option.label}
            aria-selected={isSelected}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={styles.target}
            testID={`${testID}.${option.value}`}
          >
            <View
              style={[
                styles.segment,
                isCompact && styles.compactSegment,
                isSelected && { backgroundColor: colors.raisedSurface, boxShadow: shadow.control },
              ]}
            >
              <Text
                variant="label"
                weight={isSelected ? 'semibold' : 'medium'}
                color={isSelected ? 'primaryText' : 'secondaryText'}
                numberOfLines={1}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                style={styles.text}
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', paddingHorizontal: 2 },
  track: {
    position: 'absolute',
    top: spacing.xs,
    bottom: spacing.xs,
    left: 0,
    right: 0,
    borderRadius: 11,
  },
  target: { flexGrow: 1, flexShrink: 1, minHeight: size.touchTarget, paddingVertical: 6 },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: 9,
  },
  compactSegment: { paddingHorizontal: 7 },
  text: { fontSize: 14 },
});
