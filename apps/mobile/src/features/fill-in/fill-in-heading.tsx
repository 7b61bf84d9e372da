import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/text';

/** Names the item at the start of a row. */
export function FillInHeading({ title, caption }: { title: string; caption?: string }): ReactNode {
  return (
    <View style={styles.heading}>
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
  heading: { flex: 2, alignSelf: 'center', paddingVertical: 6 },
});
