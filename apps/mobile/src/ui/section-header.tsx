import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text';
import { useTheme } from './theme';
import { spacing } from './tokens';

interface SectionHeaderProps {
  title: string;
  /** Secondary text at the end, such as a count. */
  detail?: string;
  trailing?: ReactNode;
  testID?: string;
}

/** A tinted heading with a rule, on a plain page. It includes the page margin. */
export function SectionHeader({ title, detail, trailing, testID }: SectionHeaderProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.header, { borderBottomColor: colors.separator }]}>
      <Text
        role="heading"
        variant="label"
        weight="semibold"
        color="tint"
        numberOfLines={2}
        style={styles.title}
        testID={testID}
      >
        {title}
      </Text>
      {detail !== undefined && (
        <Text variant="caption" color="secondaryText" isTabular>
          {detail}
        </Text>
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.page,
    marginTop: spacing.md,
    marginBottom: spacing.xs,
    borderBottomWidth: 1,
  },
  title: { flex: 1, paddingVertical: spacing.sm },
});
