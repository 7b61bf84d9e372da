import type { SyncStatus } from '@planner/client/types';
import { formatNumber } from '@planner/core/numbers/format-number';
import { formatCount } from '@planner/core/text/format-count';
import { useRouter } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSyncStatus } from '../../data/use-sync-status';
import { useServices } from '../../services/services-context';
import { useClient } from '../../session/account-context';
import { BarButton } from '../../ui/bar-button';
import { Card, CardRow, type CardRowProps } from '../../ui/card';
import { spacing } from '../../ui/tokens';
import { useUnsyncedTexts } from '../sync-status/use-unsynced-texts';

const CONNECTION_ROWS: Record<SyncStatus['connection'], CardRowProps> = {
  online: { icon: CloudUpload, title: 'Syncing' },
  offline: { icon: CloudOff, iconColor: 'warning', title: 'Offline' },
  sessionExpired: { icon: KeyRound, iconColor: 'warning', title: 'Your session has ended' },
  updateRequired: { icon: CircleArrowUp, iconColor: 'warning', title: 'Update the app to sync' },
};

const SYNCED_ROW: CardRowProps = { icon: CloudCheck, title: 'Up to date' };

export function SyncCard(): ReactNode {
  const client = useClient();
  const router = useRouter();
  const { locale } = useServices();
  const { connection, pendingOperationCount } = useSyncStatus();
  const unsyncedTextCount = useUnsyncedTexts().data?.length ?? 0;
  const isSynced = connection === 'online' && pendingOperationCount === 0;

  return (
    <Card title="Sync">
      <CardRow
        {...(isSynced ? SYNCED_ROW : CONNECTION_ROWS[connection])}
        subtitle={
          pendingOperationCount === 0
            ? 'No changes waiting'
            : `${formatCount(pendingOperationCount, 'change', locale.languageTag)} waiting on this phone`
        }
        trailing={
          <View style={styles.action}>
            {connection === 'sessionExpired' && (
              <BarButton
                label="Sign in"
                onPress={() => router.navigate('/sign-in')}
                testID="settings.sync.sign-in"
              />
            )}
            {connection === 'offline' && (
              <BarButton
                label="Retry"
                onPress={() => client.requestSync()}
                testID="settings.sync.retry"
              />
            )}
          </View>
        }
        testID="settings.sync.status"
      />
      {unsyncedTextCount > 0 && (
        <CardRow
          icon={CircleAlert}
          iconColor="danger"
          title="Couldn't sync"
          value={formatNumber(unsyncedTextCount, locale.languageTag)}
          hasChevron
          onPress={() => router.navigate('/settings/unsynced')}
          testID="settings.sync.unsynced"
        />
      )}
    </Card>
  );
}

// Cancels the button's padding, so that its text ends where the values of other rows do.
const styles = StyleSheet.create({ action: { marginRight: -spacing.md } });
