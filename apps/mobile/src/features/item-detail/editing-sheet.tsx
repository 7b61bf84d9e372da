import { getItemPage, type ItemPage } from '@planner/client/queries/item-page';
import { useRouter } from 'expo-router';
import Eye from 'lucide-react-native/icons/eye';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useLocalQuery } from '../../data/use-local-query';
import { UnsavedTextGuard } from '../../forms/unsaved-text-guard';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Sheet } from '../../ui/sheet';
import { TintProvider } from '../../ui/theme';
import { UnavailableItemState } from '../item-page/unavailable-item-state';

interface EditingSheetProps {
  title: string;
  itemId: string;
  /** Called while the item is on this device and not deleted. */
  renderContent: (page: ItemPage) => ReactNode;
  testID: string;
}

/** A sheet that edits an item or its list in place, with the view-only and unavailable states. */
export function EditingSheet({
  title,
  itemId,
  renderContent,
  testID,
}: EditingSheetProps): ReactNode {
  const { goBack } = useAppNavigation();
  const router = useRouter();
  const { data: page } = useLocalQuery({
    queryKey: ['itemPage', itemId],
    queryFn: (database) => getItemPage(database, itemId),
  });

  function openTrash(): void {
    goBack();
    router.navigate('/trash');
  }

  function renderBody(): ReactNode {
    if (page === undefined) return null;
    if (page === null) return <UnavailableItemState testID={`${testID}.unavailable`} />;
    if (page.item.deleted || page.list.deleted) {
      return (
        <EmptyState
          icon={Trash}
          title={page.list.deleted ? 'This list was deleted' : 'This item was deleted'}
          message={page.list.role === 'view' ? undefined : 'You can restore it from Trash.'}
          testID={`${testID}.deleted`}
        >
          {page.list.role !== 'view' && (
            <Button
              variant="secondary"
              isCompact
              label="Open Trash"
              onPress={openTrash}
              testID={`${testID}.deleted.open-trash`}
            />
          )}
        </EmptyState>
      );
    }
    return (
      <UnsavedTextGuard key={itemId} page={page}>
        {!page.canEdit && (
          <Banner
            color="tint"
            icon={Eye}
            message={`You have view access, from ${page.list.ownerName}.`}
            testID={`${testID}.view-only`}
          />
        )}
        {renderContent(page)}
      </UnsavedTextGuard>
    );
  }

  return (
    <TintProvider template={page?.list.template}>
      <Sheet title={title} confirm={{ label: 'Done', onPress: goBack }} testID={testID}>
        {renderBody()}
      </Sheet>
    </TintProvider>
  );
}
