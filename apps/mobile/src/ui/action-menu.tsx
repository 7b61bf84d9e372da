import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BottomPanel } from './bottom-panel';
import { Card, CardRow, type CardRowProps } from './card';
import { Pressable } from './pressable';
import { Text } from './text';
import { useTheme } from './theme';
import { COMPACT_FONT_SCALE, radius, size, spacing } from './tokens';

export interface MenuAction extends Pick<
  CardRowProps,
  'icon' | 'subtitle' | 'value' | 'isSelected' | 'disabled'
> {
  /** The row has the testID `${menuTestID}.${id}`. */
  id: string;
  label: string;
  isDestructive?: boolean;
  onPress: () => void;
}

interface ActionMenuProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  /** Rows of up to four tiles, above the sections. */
  tileRows?: MenuAction[][];
  /** Each non-empty section is one card. */
  sections: MenuAction[][];
  testID: string;
}

/** Closes when an action is pressed. */
export function ActionMenu({ tileRows, sections, ...panelProps }: ActionMenuProps): ReactNode {
  const { colors } = useTheme();

  function getPressProps({ id, disabled, onPress }: MenuAction) {
    return {
      disabled,
      testID: `${panelProps.testID}.${id}`,
      onPress() {
        panelProps.onClose();
        onPress();
      },
    };
  }

  return (
    <BottomPanel {...panelProps}>
      {tileRows && (
        <View style={styles.tiles}>
          {tileRows.map((actions) => (
            <View key={actions[0]?.id} style={styles.tileRow}>
              {actions.map((action) => (
                <Pressable
                  key={action.id}
                  label={action.label}
                  style={[styles.tile, { backgroundColor: colors.surface }]}
                  {...getPressProps(action)}
                >
                  {action.icon && <action.icon size={size.icon} color={colors.tint} />}
                  <Text
                    variant="caption"
                    weight="medium"
                    // A single word shrinks to fit, where a second line would split it.
                    numberOfLines={action.label.includes(' ') ? 2 : 1}
                    adjustsFontSizeToFit
                    maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                    style={styles.tileLabel}
                  >
                    {action.label}
                  </Text>
                </Pressable>
              ))}
            </View>
          ))}
        </View>
      )}
      {sections
        .filter((actions) => actions.length > 0)
        .map((actions) => (
          <Card key={actions[0]?.id}>
            {actions.map((action) => (
              <CardRow
                key={action.id}
                title={action.label}
                subtitle={action.subtitle}
                value={action.value}
                icon={action.icon}
                isSelected={action.isSelected}
                titleColor={action.isDestructive ? 'danger' : undefined}
                iconColor={action.isDestructive ? 'danger' : 'tint'}
                {...getPressProps(action)}
              />
            ))}
          </Card>
        ))}
    </BottomPanel>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: spacing.sm },
  tileRow: { flexDirection: 'row', gap: spacing.sm },
  tileLabel: { textAlign: 'center' },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
  },
});
