import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from '../../ui/text';

const MIN_WIDTH = 88;

interface FillInHeadingProps {
  title: string;
  caption?: string;
  /** Keeps a minimum width, so that a control that does not fit beside it moves to the next line. */
  wrapsControl?: boolean;
}

/** Names the item at the start of a row. */
export function FillInHeading({ title, caption, wrapsControl }: FillInHeadingProps): ReactNode {
  const minWidth = MIN_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={[styles.heading, wrapsControl && { minWidth, flexBasis: minWidth }]}>
      <Text numberOfLines={2}>{title}</Text>
      {Boolean(caption) && (
        <Text variant="caption" color="secondaryText" numberOfLines={1}>
          {caption}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexGrow: 8, flexShrink: 1, flexBasis: 0, alignSelf: 'center', paddingVertical: 6 },
});
