import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Pressable } from '../../ui/pressable';
import { Text } from '../../ui/text';
import { type ColorName, type Theme, useTheme } from '../../ui/theme';
import { size } from '../../ui/tokens';
import type { Frame } from './geometry';
import type { PositionedLabel, PositionedNode } from './map-layout';
import {
  CHECK_ICON_SIZE,
  getLineCount,
  LABEL_FONT_SIZE,
  LABEL_HEIGHT,
  NODE_ADORNMENT_GAP,
  NODE_FONT_SIZE,
  NODE_HORIZONTAL_PADDING,
  NODE_LINE_HEIGHT,
} from './map-metrics';
import type { MapNode, MapNodeKind } from './map-nodes';

const TEXT_COLORS: Record<MapNodeKind, ColorName> = {
  top: 'textOnTint',
  branch: 'tint',
  leaf: 'primaryText',
  link: 'accent',
  moreChildren: 'secondaryText',
  moreLinks: 'accent',
};

function getSurfaceStyle(kind: MapNodeKind, colors: Theme['colors']): ViewStyle {
  switch (kind) {
    case 'top':
      return { backgroundColor: colors.tint, boxShadow: `0 4px 12px ${colors.tint}40` };
    case 'branch':
      return { backgroundColor: colors.tintBackground };
    case 'leaf':
      return { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.separator };
    case 'moreChildren':
      return { backgroundColor: colors.controlBackground };
    case 'link':
    case 'moreLinks':
      return { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.accent };
  }
}

export function getFrameStyle({ x, y, width, height }: Frame): ViewStyle {
  return { position: 'absolute', left: x, top: y, width, height };
}

interface MapNodeViewProps extends PositionedNode {
  onPress: (node: MapNode) => void;
}

export function MapNodeView({ node, frame, onPress }: MapNodeViewProps): ReactNode {
  const { colors } = useTheme();
  const color = node.checked && node.kind === 'leaf' ? 'secondaryText' : TEXT_COLORS[node.kind];
  const isEmphasized = node.kind === 'top' || node.kind === 'branch';
  return (
    <Pressable
      label={node.accessibilityLabel}
      hitSlop={Math.max(0, (size.touchTarget - frame.height) / 2)}
      onPress={() => onPress(node)}
      // The page color hides edges and dots behind a translucent surface.
      style={[getFrameStyle(frame), styles.node, { backgroundColor: colors.background }]}
      testID={`map.node.${node.key}`}
    >
      <View style={[styles.node, styles.surface, getSurfaceStyle(node.kind, colors)]}>
        {node.caption !== undefined && (
          <Text
            color={color}
            weight="semibold"
            numberOfLines={1}
            allowFontScaling={false}
            style={styles.smallText}
          >
            {node.caption}
          </Text>
        )}
        <View style={styles.line}>
          {node.checked && <Check size={CHECK_ICON_SIZE} strokeWidth={3} color={colors[color]} />}
          <Text
            color={color}
            weight={isEmphasized ? 'semibold' : 'regular'}
            numberOfLines={getLineCount(node)}
            allowFontScaling={false}
            style={[styles.text, node.checked && styles.checkedText]}
          >
            {node.text}
          </Text>
          {node.hiddenCountText !== undefined && (
            <Text color="tint" weight="semibold" allowFontScaling={false} style={styles.smallText}>
              {node.hiddenCountText}
            </Text>
          )}
        </View>
        {node.footnote !== undefined && (
          <Text
            color="secondaryText"
            numberOfLines={1}
            allowFontScaling={false}
            style={styles.smallText}
          >
            {node.footnote}
          </Text>
        )}
      </View>
    </Pressable>
  );
}

/** Screen readers get the link from the label of its source node. */
export function MapLabelView({ label }: { label: PositionedLabel }): ReactNode {
  const { text, targetText, frame } = label;
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[getFrameStyle(frame), { backgroundColor: colors.background }]}>
      <Text
        color="accent"
        weight="medium"
        numberOfLines={1}
        allowFontScaling={false}
        style={styles.smallText}
      >
        {text}
      </Text>
      {targetText !== undefined && (
        <Text
          color="accent"
          weight="semibold"
          numberOfLines={1}
          allowFontScaling={false}
          style={styles.smallText}
        >
          {targetText}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  node: { borderRadius: 12 },
  surface: { flex: 1, justifyContent: 'center', paddingHorizontal: NODE_HORIZONTAL_PADDING - 2 },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: NODE_ADORNMENT_GAP,
  },
  text: {
    flexShrink: 1,
    fontSize: NODE_FONT_SIZE,
    lineHeight: NODE_LINE_HEIGHT,
    textAlign: 'center',
  },
  // Wrapped text fills its line, so centring it would leave the check mark on its own.
  checkedText: { textAlign: 'left' },
  smallText: { fontSize: LABEL_FONT_SIZE, lineHeight: LABEL_HEIGHT, textAlign: 'center' },
});
