import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useSyncStatus } from '../../data/use-sync-status';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { TopBar } from '../../ui/screen';
import { useTheme } from '../../ui/theme';
import { UnavailableItemState } from './unavailable-item-state';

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
        <EmptyState title="Getting this list" testID="item.downloading">
          <ActivityIndicator aria-label="Downloading" color={colors.tint} />
        </EmptyState>
      ) : (
        <UnavailableItemState isOffline={!isOnline} testID="item.unavailable">
          <Button label="Go to my lists" onPress={openHome} testID="item.unavailable.home" />
        </UnavailableItemState>
      )}
    </>
  );
}
