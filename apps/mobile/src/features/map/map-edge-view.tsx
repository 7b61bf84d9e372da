import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../ui/theme';
import type { MapEdge } from './map-edges';
import { getFrameStyle } from './map-node-view';

const STROKE_WIDTH = 1.5;
const NESTING_OPACITY = 0.5;
const LINK_DASHES = [4, 3];

/** Each edge has its own small Svg: Android draws an Svg into a bitmap of its full size. */
export function MapEdgeView({ edge }: { edge: MapEdge }): ReactNode {
  const { colors } = useTheme();
  const { x, y, width, height } = edge.frame;
  const isLink = edge.kind === 'link';
  return (
    <View aria-hidden style={[getFrameStyle(edge.frame), { pointerEvents: 'none' }]}>
      <Svg width={width} height={height} viewBox={`${x} ${y} ${width} ${height}`}>
        <Path
          d={edge.path}
          fill="none"
          stroke={isLink ? colors.accent : colors.tint}
          strokeOpacity={isLink ? 1 : NESTING_OPACITY}
          strokeWidth={STROKE_WIDTH}
          strokeDasharray={isLink ? LINK_DASHES : undefined}
        />
        {edge.arrowPath !== undefined && <Path d={edge.arrowPath} fill={colors.accent} />}
      </Svg>
    </View>
  );
}
