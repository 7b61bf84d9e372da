import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useSyncStatus } from '../../data/use-sync-status';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { useTheme } from '../../ui/theme';
import { DownloadProgress } from './download-progress';

/** Says "No lists yet" only once the server has confirmed it. */
export function HomeEmptyState(): ReactNode {
  const { connection, downloadProgress, hasFetchedLists } = useSyncStatus();
  const { colors } = useTheme();
  const router = useRouter();
  const isWaitingForLists = !hasFetchedLists || downloadProgress !== null;

  if (isWaitingForLists && connection === 'online') {
    return (
      <EmptyState title="Getting your lists" testID="home.loading">
        {downloadProgress === null ? (
          <ActivityIndicator color={colors.tint} />
        ) : (
          <DownloadProgress />
        )}
      </EmptyState>
    );
  }
  return (
    <EmptyState
      title={isWaitingForLists ? 'Nothing on this phone yet' : 'No lists yet'}
      message={
        isWaitingForLists
          ? 'Your lists will arrive with the next sync. You can start a new one now.'
          : 'Start with the shopping, a trip or\u00A0your\u00A0next\u00A0build.'
      }
      testID="home.empty"
    >
      <Button
        label="Create a list"
        onPress={() => router.navigate('/sheets/new-list')}
        style={styles.button}
        testID="home.empty.create"
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({ button: { minWidth: 200 } });
