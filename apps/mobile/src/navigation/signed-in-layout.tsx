import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useUnfinishedInsertionCheck } from '../features/import-export/use-unfinished-insertion';
import { useSearchIndexing } from '../features/search/use-search-indexing';
import { useSyncNotices } from '../features/sync-status/use-sync-notices';
import { useSyncTriggers } from '../features/sync-status/use-sync-triggers';
import { AccountProvider } from '../session/account-context';
import { useSessionState } from '../session/session-context';
import { useTheme } from '../ui/theme';
import { ModalToastHost } from '../ui/toast';
import { isSheetRoute } from './route-names';
import { getSheetOptions } from './sheet-options';
import { StackScreenContent } from './stack-screen-content';
import { useCoveredSheetDismissal } from './use-covered-sheet-dismissal';
import { useLastViewedItem } from './use-last-viewed-item';

export function SignedInLayout(): ReactNode {
  const sessionState = useSessionState();
  if (sessionState.status !== 'signedIn') return null;
  const { account, session } = sessionState;
  return (
    // Mounted queries cannot change their cache, so a new session mounts new screens.
    <AccountProvider key={session.token} account={account} session={session}>
      <SignedInStack />
    </AccountProvider>
  );
}

function SignedInStack(): ReactNode {
  const { colors } = useTheme();
  useSyncNotices();
  useSyncTriggers();
  useLastViewedItem();
  useCoveredSheetDismissal();
  useSearchIndexing();
  useUnfinishedInsertionCheck();

  return (
    <Stack
      screenOptions={({ route }) => ({
        headerShown: false,
        // Without `presentation`, a screen above a sheet becomes a modal, which iOS cannot undo.
        ...(isSheetRoute(route) ? getSheetOptions(route.name, colors) : { presentation: 'card' }),
      })}
      screenLayout={({ route, children }) => (
        <StackScreenContent routeKey={route.key}>
          {children}
          {isSheetRoute(route) && <ModalToastHost />}
        </StackScreenContent>
      )}
    />
  );
}
