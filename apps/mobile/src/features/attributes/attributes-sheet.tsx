import type { ItemPage } from '@planner/client/queries/item-page';
import { MAX_ATTRIBUTES_PER_LIST } from '@planner/core/limits';
import { REJECTION_MESSAGES } from '@planner/core/operations/outcome';
import { quoteTitle } from '@planner/core/text/quote-title';
import { useLocalSearchParams, useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Tags from 'lucide-react-native/icons/tags';
import type { ReactNode } from 'react';
import { Button } from '../../ui/button';
import { Card, CardRow } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { EditingSheet } from '../item-detail/editing-sheet';
import { AttributeList } from './attribute-list';

export function AttributesSheet(): ReactNode {
  const { rootId } = useLocalSearchParams<{ rootId: string }>();
  return (
    <EditingSheet
      title="Attributes"
      itemId={rootId}
      renderContent={(page) => <AttributesContent page={page} />}
      testID="attributes"
    />
  );
}

function AttributesContent({ page }: { page: ItemPage }): ReactNode {
  const { list, defs, canEdit } = page;
  const router = useRouter();
  const isFull = defs.length >= MAX_ATTRIBUTES_PER_LIST;
  const addProps = {
    icon: Plus,
    disabled: !canEdit || isFull,
    onPress: () =>
      router.navigate({ pathname: '/sheets/new-attribute', params: { rootId: list.rootId } }),
    testID: 'attributes.add',
  };

  if (defs.length === 0) {
    return (
      <EmptyState
        icon={Tags}
        title="No attributes yet"
        message="Give items a store, a price or a due date, then group the list by it."
        testID="attributes.empty"
      >
        <Button label="Add attribute" {...addProps} />
      </EmptyState>
    );
  }
  return (
    <Card
      footer={
        isFull
          ? `${REJECTION_MESSAGES.tooManyAttributes}. Delete one to add another.`
          : `Every item in ${quoteTitle(list.title)} can use these.`
      }
    >
      <AttributeList page={page} />
      <CardRow title="Add attribute" titleColor="tint" {...addProps} />
    </Card>
  );
}
