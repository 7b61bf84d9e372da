import Maximize from 'lucide-react-native/icons/maximize';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomBarHeight } from '../../navigation/use-bottom-bar-height';
import { IconButton } from '../../ui/icon-button';
import { useTheme } from '../../ui/theme';
import { radius, shadow, size, spacing } from '../../ui/tokens';
import { DotGrid } from './dot-grid';
import type { Size } from './geometry';
import { MapEdgeView } from './map-edge-view';
import type { MapLayout } from './map-layout';
import { MapLabelView, MapNodeView } from './map-node-view';
import type { MapNode } from './map-nodes';
import { useCamera } from './use-camera';

interface MapCanvasProps {
  layout: MapLayout;
  viewport: Size;
  onPressNode: (node: MapNode) => void;
}

export function MapCanvas({ layout, viewport, onPressNode }: MapCanvasProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  useBottomBarHeight(spacing.lg + size.row);
  const safeViewport = { width: viewport.width, height: viewport.height - insets.bottom };
  const { x, y, scale, gesture, isOverview, toggleOverview, isPanRelease } = useCamera(
    layout,
    safeViewport,
  );
  const cameraStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() }, { translateY: y.get() }, { scale: scale.get() }],
  }));

  function pressNode(node: MapNode): void {
    if (!isPanRelease()) onPressNode(node);
  }

  return (
    <>
      {/* First in reading order: TalkBack skips the nodes that are outside the viewport. */}
      {layout.nodes.length > 1 && (
        <IconButton
          icon={isOverview ? ZoomIn : Maximize}
          iconSize={20}
          color="primaryText"
          label={isOverview ? 'Zoom in' : 'Fit to screen'}
          onPress={toggleOverview}
          style={[
            styles.fitButton,
            { bottom: insets.bottom + spacing.lg, backgroundColor: colors.raisedSurface },
          ]}
          testID="map.fit"
        />
      )}
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.viewport}>
          <DotGrid viewport={viewport} x={x} y={y} />
          <Animated.View
            style={[styles.map, { width: layout.width, height: layout.height }, cameraStyle]}
            testID="map.canvas"
          >
            {layout.edges.map((edge) => (
              <MapEdgeView key={edge.key} edge={edge} />
            ))}
            {layout.labels.map((label) => (
              <MapLabelView key={label.key} label={label} />
            ))}
            {layout.nodes.map(({ node, frame }) => (
              <MapNodeView key={node.key} node={node} frame={frame} onPress={pressNode} />
            ))}
          </Animated.View>
        </View>
      </GestureDetector>
    </>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  map: { position: 'absolute', left: 0, top: 0, transformOrigin: 'top left' },
  fitButton: {
    position: 'absolute',
    // The first column has a single node, so this corner is usually free.
    left: spacing.page,
    zIndex: 1,
    width: size.row,
    height: size.row,
    borderRadius: radius.pill,
    boxShadow: shadow.floating,
  },
});
