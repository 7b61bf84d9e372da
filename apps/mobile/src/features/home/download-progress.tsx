import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSyncStatus } from '../../data/use-sync-status';
import { ProgressBar } from '../../ui/progress';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';

const LABEL = 'Downloading lists';

/** Renders nothing unless a list is downloading for the first time. */
export function DownloadProgress(): ReactNode {
  const { downloadProgress } = useSyncStatus();
  if (downloadProgress === null) return null;
  return (
    <View style={styles.container} testID="home.download-progress">
      <ProgressBar fraction={downloadProgress} label={LABEL} />
      <Text variant="caption" color="secondaryText" isTabular style={styles.text}>
        Downloading · {Math.round(downloadProgress * 100)}%
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignSelf: 'stretch',
    gap: spacing.sm,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.md,
  },
  text: { textAlign: 'center' },
});
