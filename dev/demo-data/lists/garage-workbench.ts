import { createSemanticDefDraft } from '@planner/core/attributes/semantic-defs';
import type { DemoList } from '../types';

export const garageWorkbench: DemoList = {
  title: 'Garage workbench',
  template: 'bom',
  ageMinutes: 70,
  extraAttributeDefs: [
    { ...createSemanticDefDraft('price', 'USD'), name: 'Price (USD)' },
    createSemanticDefDraft('packSize', 'EUR'),
    { id: 'priority', name: 'Priority', type: 'choice', options: ['High', 'Medium', 'Low'] },
    { id: 'due', name: 'Due', type: 'date' },
    { id: 'ordered', name: 'Ordered', type: 'boolean' },
  ],
  items: [
    {
      title: 'Frame',
      values: { priority: 'High' },
      children: [
        {
          title: 'Leg',
          checked: true,
          notes: '90 × 90 mm, cut to 860 mm.',
          values: { quantity: 4, 'price-EUR': 9.5, store: 'Timber yard' },
        },
        {
          title: 'Rail',
          checked: true,
          values: { quantity: 6, 'price-EUR': 6.2, store: 'Timber yard' },
        },
        {
          title: 'Bolt',
          values: { quantity: 16, 'price-USD': 0.75, store: 'Online', ordered: true },
        },
      ],
    },
    {
      title: 'Top',
      notes: 'Two sheets glued face to face. Leave 20 mm overhang at the front for clamps.',
      values: { quantity: 1, store: 'Timber yard', due: '2027-01-16' },
      children: [
        { title: 'Plywood', values: { quantity: 2, 'price-EUR': 27, store: 'Timber yard' } },
        { title: 'Oil', values: { quantity: 0.5, unit: 'l', store: 'Hardware store' } },
      ],
    },
    {
      title: 'Shelf',
      values: { quantity: 2 },
      children: [
        { title: 'Board', values: { 'price-EUR': 8.5, store: 'Timber yard' } },
        { title: 'Screw', values: { quantity: 4, 'price-EUR': 0.1, store: 'Hardware store' } },
      ],
    },
    {
      title: 'Drawer',
      values: { quantity: 2, priority: 'Low' },
      children: [
        {
          title: 'Box',
          children: [
            {
              title: 'Side panel',
              values: { quantity: 4, 'price-EUR': 1.8, store: 'Timber yard' },
            },
            { title: 'Screw', values: { quantity: 8, 'price-EUR': 0.1, store: 'Hardware store' } },
            {
              title: 'Panel pin',
              values: { quantity: 20, 'price-EUR': 4, 'pack-size': 100, store: 'Hardware store' },
            },
          ],
        },
        { title: 'Runner', values: { quantity: 2, 'price-USD': 4.25, store: 'Online' } },
        { title: 'Handle', checked: true, values: { 'price-EUR': 2.9, store: 'Hardware store' } },
      ],
    },
  ],
  links: [
    { from: 'Top', kind: 'dependsOn', to: 'Frame' },
    { from: 'Drawer', kind: 'dependsOn', to: 'Top' },
    { from: 'Top', kind: 'uses', to: 'Circular saw', toList: 'Tools' },
    { from: 'Shelf', kind: 'uses', to: 'Drill', toList: 'Tools' },
    { from: 'Bolt', kind: 'needs', to: 'Torque wrench', toList: 'Tools' },
  ],
};
