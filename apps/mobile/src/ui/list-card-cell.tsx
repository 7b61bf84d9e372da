import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardSeparator } from './card';
import { useTheme } from './theme';
import { radius, spacing } from './tokens';

interface ListCardCellProps {
  index: number;
  rowCount: number;
  children: ReactNode;
}

/** Makes the rows of a virtualized list look like one `Card`. It includes the sheet's margin. */
export function ListCardCell({ index, rowCount, children }: ListCardCellProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.cell,
        { backgroundColor: colors.surface },
        index === 0 && styles.first,
        index === rowCount - 1 && styles.last,
      ]}
    >
      {index > 0 && <CardSeparator />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { marginHorizontal: spacing.lg, overflow: 'hidden' },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
});
