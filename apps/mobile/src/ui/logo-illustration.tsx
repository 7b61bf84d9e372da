import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { useTheme } from './theme';

const VIEW_BOX_WIDTH = 160;
const VIEW_BOX_HEIGHT = 116;

/** Three nested rows on a tinted tile. */
export function LogoIllustration({ width = VIEW_BOX_WIDTH }: { width?: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg
        width={width}
        height={(width * VIEW_BOX_HEIGHT) / VIEW_BOX_WIDTH}
        viewBox={`0 0 ${VIEW_BOX_WIDTH} ${VIEW_BOX_HEIGHT}`}
      >
        <Rect
          width={VIEW_BOX_WIDTH}
          height={VIEW_BOX_HEIGHT}
          rx={24}
          fill={colors.tintBackground}
        />
        <G fill="none" stroke={colors.tint} strokeLinecap="round" strokeLinejoin="round">
          <Path d="M52 30h64M76 58h56M100 86h30" strokeWidth={6} opacity={0.32} />
          <Path d="M32 45v6q0 7 7 7h3M56 73v6q0 7 7 7h3" strokeWidth={2.5} opacity={0.5} />
          <Rect x={23} y={21} width={18} height={18} rx={6} fill={colors.tint} />
          <Path d="M27.5 30.5l3 3 6-7" stroke={colors.textOnTint} strokeWidth={2.5} />
          <Rect x={48} y={50} width={16} height={16} rx={5} strokeWidth={2.5} />
          <Rect x={72} y={78} width={16} height={16} rx={5} strokeWidth={2.5} />
        </G>
      </Svg>
    </View>
  );
}
