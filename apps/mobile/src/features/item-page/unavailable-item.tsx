import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useSyncStatus } from '../../data/use-sync-status';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { TopBar } from '../../ui/screen';
import { useTheme } from '../../ui/theme';

/** The page of an item that is not on this device, as a link can name one. */
export function UnavailableItem(): ReactNode {
  const { colors } = useTheme();
  const { goBack, openHome } = useAppNavigation();
  const { connection, hasFetchedLists, downloadProgress } = useSyncStatus();
  const isOnline = connection === 'online';
  const isDownloading = isOnline && (!hasFetchedLists || downloadProgress !== null);

  return (
    <>
      <TopBar onBack={goBack} />
      {isDownloading ? (
        <ActivityIndicator aria-label="Downloading" color={colors.tint} style={styles.spinner} />
      ) : (
        <EmptyState
          icon={SearchX}
          title="This item isn't here"
          message={
            isOnline
              ? 'It was deleted, or its list is not shared with you.'
              : "It isn't on this phone yet. Try again when you're back online."
          }
          testID="item.unavailable"
        >
          <Button label="Go to my lists" onPress={openHome} testID="item.unavailable.home" />
        </EmptyState>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  spinner: { flex: 1 },
});
