import type { ItemPage } from '@planner/client/queries/item-page';
import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useExecute } from '../../data/use-execute';
import { useServices } from '../../services/services-context';
import { AttributeRow } from './attribute-row';
import { useAttributeDrag } from './use-attribute-drag';

export function AttributeList({ page }: { page: ItemPage }): ReactNode {
  const { accessibility, haptics } = useServices();
  const { executeOperations } = useExecute();
  const defIds = page.defs.map((def) => def.id);

  // Dropped rows keep their offsets until the new order is read. Remounting then resets the offsets
  // in the same frame as the order changes, which a shared value update cannot do.
  const [dropCount, setDropCount] = useState(0);
  const [orderAtDrop, setOrderAtDrop] = useState<string | null>(null);
  function resetOffsets(): void {
    setDropCount(dropCount + 1);
    setOrderAtDrop(null);
  }
  if (orderAtDrop !== null && orderAtDrop !== defIds.join()) resetOffsets();

  function saveOrder(fromIndex: number, toIndex: number) {
    const orderedIds = [...defIds];
    orderedIds.splice(toIndex, 0, ...orderedIds.splice(fromIndex, 1));
    return executeOperations(page.list.rootId, [
      { name: 'reorderAttributeDefs', args: { defIds: orderedIds } },
    ]);
  }

  async function dropRow(fromIndex: number, toIndex: number): Promise<void> {
    haptics.playEffect('impact');
    setOrderAtDrop(defIds.join());
    if (!(await saveOrder(fromIndex, toIndex))) resetOffsets();
  }

  async function moveRow(fromIndex: number, toIndex: number): Promise<void> {
    if (!(await saveOrder(fromIndex, toIndex))) return;
    accessibility.announceMessage(`Moved to ${toIndex + 1} of ${defIds.length}`);
  }

  return <DraggableRows key={dropCount} page={page} onDrop={dropRow} onMove={moveRow} />;
}

interface DraggableRowsProps {
  page: ItemPage;
  onDrop: (fromIndex: number, toIndex: number) => Promise<void>;
  onMove: (fromIndex: number, toIndex: number) => Promise<void>;
}

function DraggableRows({ page: { defs, canEdit }, onDrop, onMove }: DraggableRowsProps) {
  const router = useRouter();
  const attributeDrag = useAttributeDrag(defs.map((def) => def.id));
  return (
    <View testID="attributes.list">
      {defs.map((def, index) => (
        <AttributeRow
          key={def.id}
          def={def}
          index={index}
          rowCount={defs.length}
          canEdit={canEdit}
          attributeDrag={attributeDrag}
          onOpen={() =>
            router.navigate({
              pathname: '/sheets/attribute',
              params: { rootId: def.rootId, defId: def.id },
            })
          }
          onDrop={(toIndex) => void onDrop(index, toIndex)}
          onMove={(toIndex) => void onMove(index, toIndex)}
        />
      ))}
    </View>
  );
}
