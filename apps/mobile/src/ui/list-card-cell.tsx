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
      {children}
      {index > 0 && (
        <View style={styles.separator}>
          <CardSeparator />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { marginHorizontal: spacing.lg, overflow: 'hidden' },
  // Out of the flow, so that the first row is as high as the others when a cell is recycled.
  separator: { position: 'absolute', top: 0, left: 0, right: 0 },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
});
