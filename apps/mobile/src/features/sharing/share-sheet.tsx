import { ApiError } from '@planner/client/api/errors';
import { getList, type ListOverview } from '@planner/client/queries/lists';
import { useLocalSearchParams } from 'expo-router';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useLocalQuery } from '../../data/use-local-query';
import { NeedsConnectionBanner } from '../../forms/needs-connection-banner';
import { ServerQueryFallback } from '../../forms/server-query-fallback';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Sheet } from '../../ui/sheet';
import { TintProvider } from '../../ui/theme';
import { GranteeCards } from './grantee-cards';
import { InviteForm } from './invite-form';
import { ShareCards } from './share-cards';
import { useListSharing } from './use-list-sharing';

export function ShareSheet(): ReactNode {
  const { rootId } = useLocalSearchParams<{ rootId: string }>();
  const { goBack } = useAppNavigation();
  const { data: list, isPending } = useLocalQuery({
    queryKey: ['shareSheetList', rootId],
    rootId,
    queryFn: (database) => getList(database, rootId),
  });
  if (isPending) return null;

  return (
    <TintProvider template={list?.template}>
      <Sheet
        title={list?.role === 'owner' ? `Share ${list.title}` : 'People'}
        confirm={{ label: 'Done', onPress: goBack }}
        testID="share"
      >
        {list && !list.deleted ? (
          <ShareSheetContent list={list} />
        ) : (
          <EmptyState
            icon={Lock}
            title="This list isn't available"
            message="It was deleted, or it is no longer shared with you."
            testID="share.unavailable"
          />
        )}
      </Sheet>
    </TintProvider>
  );
}

function ShareSheetContent({ list }: { list: ListOverview }): ReactNode {
  const query = useListSharing(list.rootId);
  const isOwner = list.role === 'owner';

  if (!query.data) {
    const isUnsynced = isOwner && query.error instanceof ApiError && query.error.status === 404;
    if (!isUnsynced)
      return <ServerQueryFallback query={query} subject="the members" testID="share" />;
    return (
      <EmptyState
        icon={CloudUpload}
        title="This list is still syncing"
        message="You can share it as soon as it has reached the server."
        testID="share.unsynced"
      >
        <Button
          variant="secondary"
          label="Try again"
          onPress={() => void query.refetch()}
          testID="share.retry"
        />
      </EmptyState>
    );
  }

  if (!isOwner) return <GranteeCards list={list} sharing={query.data} />;
  return (
    <>
      <NeedsConnectionBanner action="Sharing" />
      <InviteForm rootId={list.rootId} shares={query.data.shares} />
      <ShareCards list={list} sharing={query.data} />
    </>
  );
}
