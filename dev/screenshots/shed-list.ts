import type { Operation } from '@planner/core/operations/operation';
import type { ScenarioContext } from './scenario';

const EXTRA_DEFS: Operation[] = [
  {
    name: 'createAttributeDef',
    args: { id: 'priority', name: 'Priority', type: 'choice', options: ['High', 'Medium', 'Low'] },
  },
  { name: 'createAttributeDef', args: { id: 'due', name: 'Due', type: 'date' } },
  { name: 'createAttributeDef', args: { id: 'ordered', name: 'Ordered', type: 'boolean' } },
];

/** Adds a list with an attribute of each type, and returns its rootId. */
export async function addShedList({ backend }: ScenarioContext): Promise<string> {
  const { rootId } = await backend.addList('sam', {
    title: 'Shed',
    template: 'bom',
    items: [
      {
        title: 'Roofing felt, green mineral finish, for the north side and the porch',
        notes:
          'Overlap by 75 mm. The guide at https://example.com/guides/felt-a-shed-roof has pictures.',
        values: {
          quantity: 12.5,
          unit: 'm',
          'price-EUR': 1249.5,
          store: 'Builders’ merchant on the ring road, trade counter',
        },
      },
      { title: 'Hinge', values: { quantity: 4, 'price-EUR': 3.2, store: 'Hardware store' } },
      { title: 'Latch', values: { quantity: 1, store: 'Hardware store' } },
      { title: 'Board', values: { store: 'Timber yard' } },
    ],
  });
  const itemIds = [backend.findItem('Shed', 'Hinge').itemId];
  await backend.executeAs('sam', rootId, [
    ...EXTRA_DEFS,
    { name: 'setAttributeValue', args: { itemIds, defId: 'priority', value: 'High' } },
    { name: 'setAttributeValue', args: { itemIds, defId: 'due', value: '2027-01-16' } },
    { name: 'setAttributeValue', args: { itemIds, defId: 'ordered', value: true } },
  ]);
  return rootId;
}
