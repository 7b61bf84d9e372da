import { getMapGraph } from '@planner/client/queries/map';
import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import {
  type LayoutChangeEvent,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useLocalQuery } from '../../data/use-local-query';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { useServices } from '../../services/services-context';
import { Button } from '../../ui/button';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { readableColumn, spacing } from '../../ui/tokens';
import type { ItemViewProps } from '../item-page/item-view-props';
import type { Size } from './geometry';
import { MapCanvas } from './map-canvas';
import { computeMapLayout } from './map-layout';
import { createMapTree, type MapNode } from './map-nodes';

/** From the centre of the map to below its only node, which grows with the font scale. */
const HINT_OFFSET = 40;

export function MapView({ page, renderHeader }: ItemViewProps): ReactNode {
  const { id: itemId, rootId } = page.item;
  const { colors } = useTheme();
  const locale = useServices().locale.languageTag;
  const { fontScale } = useWindowDimensions();
  const router = useRouter();
  const { openItem } = useAppNavigation();
  const [viewport, setViewport] = useState<Size | null>(null);
  // No rootId: the other end of a link can change in any list.
  const { data: graph } = useLocalQuery({
    queryKey: ['mapGraph', itemId],
    queryFn: (database) => getMapGraph(database, rootId, itemId),
  });
  const layout = graph && computeMapLayout(createMapTree(graph, locale));

  function measureViewport({ nativeEvent }: LayoutChangeEvent): void {
    // A covered screen can report no size. Ignoring that keeps the camera for the way back.
    if (nativeEvent.layout.width > 0) setViewport(nativeEvent.layout);
  }

  function openNode(node: MapNode): void {
    const params = { itemId: node.itemId };
    if (node.kind === 'moreChildren') {
      openItem(node.itemId, { view: 'outline' });
    } else if (node.kind === 'top' || node.kind === 'moreLinks') {
      router.navigate({ pathname: '/sheets/details/[itemId]', params });
    } else {
      // Unlike openItem, this also adds a page for an item on the stack, so Back retraces each step.
      router.navigate({ pathname: '/items/[itemId]', params: { ...params, view: 'map' } });
    }
  }

  return (
    <View style={styles.view} testID="map">
      <ScrollView alwaysBounceVertical={false} style={styles.header}>
        {renderHeader()}
      </ScrollView>
      <View
        onLayout={measureViewport}
        style={[styles.canvas, { borderColor: colors.separator }]}
        testID="map.viewport"
      >
        {layout && viewport && (
          <MapCanvas
            // A rotation or a resized window starts with a new camera.
            key={viewport.width}
            layout={layout}
            viewport={viewport}
            onPressNode={openNode}
          />
        )}
        {layout?.nodes.length === 1 && (
          <View style={[styles.hint, { marginTop: HINT_OFFSET * fontScale }]}>
            <Text variant="label" color="secondaryText" style={styles.hintText} testID="map.hint">
              Nested items and links appear here.
            </Text>
            {page.canEdit && (
              <Button
                label="Add items"
                icon={Plus}
                variant="secondary"
                isCompact
                onPress={() => openItem(itemId, { view: 'outline' })}
                testID="map.addItems"
              />
            )}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1 },
  // A long title or note scrolls, so that the map keeps most of the screen.
  header: { ...readableColumn, maxHeight: '45%', flexGrow: 0 },
  canvas: { flex: 1, marginTop: spacing.sm, borderTopWidth: 1 },
  hint: {
    position: 'absolute',
    top: '50%',
    left: spacing.xxl,
    right: spacing.xxl,
    alignItems: 'center',
    gap: spacing.md,
    pointerEvents: 'box-none',
  },
  hintText: { textAlign: 'center', pointerEvents: 'none' },
});
