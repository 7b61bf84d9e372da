import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from '../../ui/text';
import { getHighlightColor, useTheme } from '../../ui/theme';
import type { TextRange } from './amount-range';

const HORIZONTAL_PADDING = 2;
/** Hebrew and Arabic, whose characters are not drawn in the order of their indexes. */
const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08ff]/;

interface TextHighlightProps {
  text: string;
  range: TextRange;
  /** Positions the highlight at the origin of the input's text. */
  style: StyleProp<ViewStyle>;
}

/**
 * Marks `range` behind one line of an input, measured with invisible copies of `text`. Styled spans
 * would rewrite the native text on each keystroke, which interrupts autocorrect and composition.
 */
export function TextHighlight({ text, range, style }: TextHighlightProps): ReactNode {
  const { colors } = useTheme();
  if (RIGHT_TO_LEFT_PATTERN.test(text)) return null;
  return (
    <View aria-hidden style={[styles.container, style]}>
      <Text style={[styles.invisible, styles.spacer]}>{text.slice(0, range.end)}</Text>
      <View
        style={[styles.highlight, { backgroundColor: getHighlightColor(colors.tint) }]}
        testID="quick-add.highlight"
      >
        <Text style={styles.invisible}>{text.slice(range.start, range.end)}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', alignItems: 'flex-end', pointerEvents: 'none' },
  invisible: { opacity: 0 },
  spacer: { height: 0 },
  highlight: {
    marginHorizontal: -HORIZONTAL_PADDING,
    paddingHorizontal: HORIZONTAL_PADDING,
    borderRadius: 5,
  },
});
