import { ATTRIBUTE_TYPES, type AttributeType } from '@planner/core/model/types';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pressable } from '../../ui/pressable';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { COMPACT_FONT_SCALE, radius, size, spacing } from '../../ui/tokens';
import { ICONS_BY_TYPE } from './attribute-icon';
import { TYPE_LABELS } from './attribute-wording';

interface TypePickerProps {
  value: AttributeType;
  onChange: (type: AttributeType) => void;
  /** Each tile has the testID `${testID}.${type}`. */
  testID: string;
}

export function TypePicker({ value, onChange, testID }: TypePickerProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label="Type" style={styles.tiles}>
      {ATTRIBUTE_TYPES.map((type) => {
        const Icon = ICONS_BY_TYPE[type];
        const isSelected = type === value;
        return (
          <Pressable
            key={type}
            role="radio"
            label={TYPE_LABELS[type]}
            aria-checked={isSelected}
            onPress={() => onChange(type)}
            style={[styles.tile, { backgroundColor: isSelected ? colors.tint : colors.surface }]}
            testID={`${testID}.${type}`}
          >
            <Icon size={size.icon} color={isSelected ? colors.textOnTint : colors.tint} />
            <Text
              variant="caption"
              weight={isSelected ? 'semibold' : 'medium'}
              color={isSelected ? 'textOnTint' : 'primaryText'}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              style={styles.label}
            >
              {TYPE_LABELS[type]}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  label: { textAlign: 'center' },
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
  },
});
