import { setValue } from '@planner/client/commands/set-value';
import type { ItemPage } from '@planner/client/queries/item-page';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useExecute } from '../../data/use-execute';
import { Card } from '../../ui/card';
import { LinksPanel } from '../links/links-panel';
import { LastChange } from '../sharing/last-change';
import { AttributeShortcuts } from './attribute-shortcuts';
import { EditingSheet } from './editing-sheet';
import type { InitialField } from './initial-field';
import { NotesField } from './notes-field';
import { TitleField } from './title-field';
import { ValuesCard } from './values-card';

export function DetailsSheet(): ReactNode {
  const { itemId } = useLocalSearchParams<{ itemId: string }>();
  return (
    <EditingSheet
      title="Details"
      itemId={itemId}
      renderContent={(page) => <DetailsForm page={page} />}
      testID="details"
    />
  );
}

function DetailsForm({ page }: { page: ItemPage }): ReactNode {
  const { item, defs, canEdit } = page;
  const { executeCommand } = useExecute();
  const { field, defId } = useLocalSearchParams<InitialField>();
  return (
    <>
      <Card>
        <TitleField page={page} />
        {(canEdit || item.notes !== '') && <NotesField page={page} autoFocus={field === 'notes'} />}
      </Card>
      <ValuesCard
        defs={defs}
        initialDefId={defId}
        values={item.values}
        mixedDefIds={[]}
        canEdit={canEdit}
        // The "1" of "12" would check an item whose checkedQuantity is 1 or more.
        savesWhileTyping={(def) => def.semanticType !== 'quantity' || item.checkedQuantity === 0}
        saveValue={(def, value) =>
          executeCommand((client) => setValue(client, def, [item.id], value))
        }
        testID="details.values"
      />
      {canEdit && <AttributeShortcuts rootId={item.rootId} defs={defs} />}
      <LinksPanel rootId={item.rootId} itemId={item.id} canEdit={canEdit} />
      <LastChange item={item} />
    </>
  );
}
