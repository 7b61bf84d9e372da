import { createSemanticDefDraft } from '@planner/core/attributes/semantic-defs';
import type { DemoItem, DemoList } from '../types';

const TIMBER = 'Timber yard';
const HARDWARE = 'Hardware store';
const CAMPING = 'Camping shop';
const ONLINE = 'Online';

function createPart(
  title: string,
  quantity: number,
  price: number,
  store: string,
  otherValues: DemoItem['values'] = {},
): DemoItem {
  return { title, values: { quantity, 'price-EUR': price, store, ...otherValues } };
}

function createScrews(quantity: number): DemoItem {
  return createPart('Screw 4×30', quantity, 6.9, HARDWARE, { 'pack-size': 200 });
}

/** A build of 60 parts. It is not seeded: scenarios add it for their long states. */
export const camperVan: DemoList = {
  title: 'Camper van',
  template: 'bom',
  extraAttributeDefs: [createSemanticDefDraft('packSize', 'EUR')],
  items: [
    {
      title: 'Insulation',
      checked: true,
      children: [
        createPart('Foam mat', 18, 14.5, ONLINE, { unit: 'm²' }),
        createPart('Sound deadening', 4, 19, ONLINE, { unit: 'm²' }),
        createPart('Foil tape', 2, 7.5, HARDWARE),
        createPart('Spray glue', 3, 9.95, HARDWARE),
        createPart('Rust primer', 0.5, 24, HARDWARE, { unit: 'l' }),
      ],
    },
    {
      title: 'Floor',
      children: [
        { ...createPart('Batten', 12, 3.4, TIMBER), checked: true },
        { ...createPart('Plywood 12 mm', 3, 48, TIMBER), checked: true },
        createPart('Vinyl', 6.5, 21, HARDWARE, { unit: 'm²' }),
        createPart('Edge trim', 3, 8.2, HARDWARE, { unit: 'm' }),
        createPart('Sealant', 2, 11.9, HARDWARE),
        createScrews(80),
      ],
    },
    {
      title: 'Electrics',
      children: [
        createPart('Battery 100 Ah', 2, 329, ONLINE),
        createPart('Solar panel', 2, 119, ONLINE),
        createPart('Charge controller', 1, 94, ONLINE),
        createPart('Inverter', 1, 189, ONLINE),
        createPart('Fuse box', 1, 27, ONLINE),
        createPart('Fuse', 12, 3.5, ONLINE, { 'pack-size': 10 }),
        createPart('Cable 2.5 mm²', 40, 1.35, HARDWARE, { unit: 'm' }),
        createPart('Cable 25 mm²', 4, 7.8, HARDWARE, { unit: 'm' }),
        createPart('Crimp terminal', 120, 8, HARDWARE, { 'pack-size': 100 }),
        createPart('USB socket', 3, 12.5, ONLINE),
      ],
    },
    {
      title: 'Walls and ceiling',
      children: [
        createPart('Poplar panel', 7, 26, TIMBER),
        createPart('Pine slat', 34, 2.9, TIMBER),
        createPart('Rivet nut', 60, 12, HARDWARE, { 'pack-size': 50 }),
        createPart('Roof fan', 1, 299, CAMPING),
        createPart('Spotlight', 6, 8.9, ONLINE),
        createPart('Dimmer', 2, 14, ONLINE),
        createPart('Hard wax oil', 1.5, 32, TIMBER, { unit: 'l' }),
        createScrews(140),
      ],
    },
    {
      title: 'Bed',
      children: [
        createPart('Beam', 4, 11.5, TIMBER),
        createPart('Sprung slat', 26, 1.6, TIMBER),
        createPart('Angle bracket', 12, 0.85, HARDWARE),
        createPart('Mattress', 1, 249, ONLINE),
        createPart('Piano hinge', 1, 13.5, HARDWARE),
        createPart('Gas strut', 2, 16, HARDWARE),
        createScrews(48),
      ],
    },
    {
      title: 'Kitchen',
      children: [
        createPart('Worktop', 1, 79, TIMBER),
        createPart('Sink', 1, 64, CAMPING),
        createPart('Hob', 1, 149, CAMPING),
        createPart('Fridge', 1, 549, CAMPING),
        createPart('Gas hose', 2, 9.5, CAMPING, { unit: 'm' }),
        { title: 'Gas regulator', values: { store: CAMPING } },
        {
          title: 'Drawer',
          values: { quantity: 4 },
          children: [
            createPart('Drawer side', 4, 2.2, TIMBER),
            createPart('Drawer base', 1, 3.1, TIMBER),
            createPart('Runner', 2, 6.4, HARDWARE),
            createPart('Push lock', 1, 4.5, CAMPING),
            createScrews(16),
          ],
        },
      ],
    },
    {
      title: 'Water',
      children: [
        createPart('Fresh water tank', 1, 89, CAMPING),
        createPart('Waste canister', 1, 17, CAMPING),
        createPart('Pump', 1, 72, CAMPING),
        createPart('Tap', 1, 38, CAMPING),
        createPart('Hose', 6, 2.4, CAMPING, { unit: 'm' }),
        createPart('Hose clamp', 14, 4.2, HARDWARE, { 'pack-size': 10 }),
        createPart('Filter', 1, 29, CAMPING),
        'Level gauge',
      ],
    },
    {
      title: 'Overhead locker',
      values: { quantity: 3 },
      children: [
        createPart('Locker door', 1, 9.5, TIMBER),
        createPart('Locker shelf', 1, 7, TIMBER),
        createPart('Hinge', 2, 3.2, HARDWARE),
        createPart('Push lock', 1, 4.5, CAMPING),
        createPart('Flap stay', 1, 5.6, HARDWARE),
        createPart('Edge banding', 2.5, 0.9, TIMBER, { unit: 'm' }),
      ],
    },
    createPart('Fire extinguisher', 1, 24, HARDWARE),
    createPart('Gas alarm', 1, 39, CAMPING),
    createPart('Curtain', 4, 15, ONLINE),
  ],
  links: [
    { from: 'Floor', kind: 'dependsOn', to: 'Insulation' },
    { from: 'Walls and ceiling', kind: 'dependsOn', to: 'Insulation' },
    { from: 'Walls and ceiling', kind: 'dependsOn', to: 'Electrics' },
    { from: 'Bed', kind: 'dependsOn', to: 'Floor' },
    { from: 'Kitchen', kind: 'dependsOn', to: 'Floor' },
    { from: 'Water', kind: 'dependsOn', to: 'Kitchen' },
    { from: 'Overhead locker', kind: 'dependsOn', to: 'Walls and ceiling' },
    { from: 'Fridge', kind: 'needs', to: 'Battery 100 Ah' },
    { from: 'Pump', kind: 'needs', to: 'Electrics' },
    { from: 'Gas alarm', kind: 'related', to: 'Hob' },
    { from: 'Floor', kind: 'uses', to: 'Circular saw', toList: 'Tools' },
    { from: 'Rivet nut', kind: 'needs', to: 'Drill', toList: 'Tools' },
  ],
};
