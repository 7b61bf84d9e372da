import type { DemoList } from '../types';

export const treehouse: DemoList = {
  title: 'Treehouse',
  template: 'bom',
  ageMinutes: 3 * 60,
  items: [
    {
      title: 'Platform',
      children: [
        {
          title: 'Beam',
          checked: true,
          values: { quantity: 2, 'price-EUR': 31, store: 'Timber yard' },
        },
        {
          title: 'Joist',
          checked: true,
          values: { quantity: 7, 'price-EUR': 11.4, store: 'Timber yard' },
        },
        {
          title: 'Decking',
          values: { quantity: 6.5, unit: 'm²', 'price-EUR': 24.9, store: 'Timber yard' },
        },
        { title: 'Tree bolt', values: { quantity: 4, 'price-EUR': 38, store: 'Online' } },
      ],
    },
    {
      title: 'Wall',
      values: { quantity: 4 },
      children: [
        { title: 'Stud', values: { quantity: 5, 'price-EUR': 3.2, store: 'Timber yard' } },
        {
          title: 'Cladding',
          values: { quantity: 3, unit: 'm²', 'price-EUR': 14.5, store: 'Timber yard' },
        },
      ],
    },
    {
      title: 'Roof',
      children: [
        { title: 'Rafter', values: { quantity: 8, 'price-EUR': 5.6, store: 'Timber yard' } },
        { title: 'Roofing felt', values: { quantity: 8, unit: 'm²', store: 'Hardware store' } },
      ],
    },
    { title: 'Rope ladder', values: { 'price-EUR': 26, store: 'Online' } },
    {
      title: 'Inside',
      children: ['Tool rack', 'Lantern', { title: 'Cushion', values: { quantity: 3 } }],
    },
  ],
  links: [
    { from: 'Wall', kind: 'dependsOn', to: 'Platform' },
    { from: 'Roof', kind: 'dependsOn', to: 'Wall' },
  ],
};
