import { getAncestors } from '@planner/client/queries/items';
import type { Item } from '@planner/core/model/types';
import { formatNumber } from '@planner/core/numbers/format-number';
import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useLocalQuery } from '../../data/use-local-query';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { useServices } from '../../services/services-context';
import { BottomPanel } from '../../ui/bottom-panel';
import { CardRow, CardSeparator } from '../../ui/card';
import { useTheme } from '../../ui/theme';
import { radius } from '../../ui/tokens';

const WINDOW_HEIGHT_FRACTION = 0.6;

interface AncestorPanelProps {
  item: Item;
  isOpen: boolean;
  onClose: () => void;
}

/** Lists every ancestor of an item that is too deep for the breadcrumb. */
export function AncestorPanel({ item, isOpen, onClose }: AncestorPanelProps): ReactNode {
  const { colors } = useTheme();
  const locale = useServices().locale.languageTag;
  const { openItem } = useAppNavigation();
  const height = useWindowDimensions().height * WINDOW_HEIGHT_FRACTION;
  const { data: ancestors } = useLocalQuery({
    queryKey: ['allAncestors', item.id],
    rootId: item.rootId,
    queryFn: (database) => getAncestors(database, item.id),
    enabled: isOpen,
    structuralSharing: false,
  });

  return (
    <BottomPanel isOpen={isOpen} onClose={onClose} title="All levels" testID="ancestors">
      <View style={[styles.card, { height, backgroundColor: colors.surface }]}>
        <FlashList
          data={ancestors}
          keyExtractor={(ancestor) => ancestor.id}
          ItemSeparatorComponent={CardSeparator}
          nestedScrollEnabled
          renderItem={({ item: ancestor, index }) => (
            <CardRow
              title={ancestor.title}
              value={index === 0 ? 'List' : `Level ${formatNumber(index, locale)}`}
              onPress={() => {
                onClose();
                openItem(ancestor.id);
              }}
              testID={`ancestors.${ancestor.id}`}
            />
          )}
        />
      </View>
    </BottomPanel>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, overflow: 'hidden' },
});
