import { formatCount } from '@planner/core/text/format-count';
import { useRouter } from 'expo-router';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useSyncStatus } from '../../data/use-sync-status';
import { useServices } from '../../services/services-context';
import { Banner } from '../../ui/banner';

/** Says why changes are not syncing. Renders nothing while online. */
export function SyncBanner({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const { connection, pendingOperationCount } = useSyncStatus();
  const { locale } = useServices();
  const router = useRouter();
  const changes =
    pendingOperationCount > 0
      ? formatCount(pendingOperationCount, 'change', locale.languageTag)
      : null;

  switch (connection) {
    case 'online':
      return null;
    case 'offline':
      return (
        <Banner
          icon={CloudOff}
          message={`You're offline. ${changes ?? 'Changes'} will sync later.`}
          style={style}
          testID="sync-banner.offline"
        />
      );
    case 'sessionExpired':
      return (
        <Banner
          icon={KeyRound}
          message={`Your session has ended. ${changes ?? 'Changes'} will sync once you sign in.`}
          action={{ label: 'Sign in', onPress: () => router.push('/sign-in') }}
          style={style}
          testID="sync-banner.session-expired"
        />
      );
    case 'updateRequired':
      return (
        <Banner
          icon={CircleArrowUp}
          title="Update the app to keep syncing"
          message={`${changes ?? 'Your changes'} will wait on this phone.`}
          style={style}
          testID="sync-banner.update-required"
        />
      );
  }
}
