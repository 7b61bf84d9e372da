import { createSemanticDefDraft } from '@planner/core/attributes/semantic-defs';
import type { DemoList } from '../types';

export const weekly: DemoList = {
  title: 'Weekly',
  template: 'shopping',
  ageMinutes: 2,
  extraAttributeDefs: [createSemanticDefDraft('price', 'EUR')],
  items: [
    {
      title: 'Tomatoes',
      values: { aisle: '1', category: 'Produce', quantity: 6, 'price-EUR': 0.4 },
    },
    { title: 'Basil', values: { aisle: '1', category: 'Produce', 'price-EUR': 1.29 } },
    {
      title: 'Lemons',
      checked: true,
      values: { aisle: '1', category: 'Produce', quantity: 3, 'price-EUR': 0.45 },
    },
    {
      title: 'Oat milk',
      values: { aisle: '4', category: 'Dairy', quantity: 2, 'price-EUR': 1.79 },
    },
    {
      title: 'Pizza night',
      notes: 'Friday. Start the dough the evening before.',
      values: { aisle: '4' },
      children: [
        {
          title: 'Mozzarella',
          checked: true,
          values: { category: 'Dairy', quantity: 2, 'price-EUR': 1.15 },
        },
        { title: 'Tipo 00 flour', values: { category: 'Baking', 'price-EUR': 1.89 } },
        { title: 'Passata', values: { category: 'Pantry', 'price-EUR': 0.99 } },
        { title: 'Olives', values: { category: 'Pantry', 'price-EUR': 2.2 } },
      ],
    },
    {
      title: 'Yoghurt',
      checkedQuantity: 2,
      values: { aisle: '4', category: 'Dairy', quantity: 6, 'price-EUR': 0.65 },
    },
    {
      title: 'Olive oil',
      checked: true,
      values: { aisle: '7', category: 'Pantry', 'price-EUR': 7.49 },
    },
    {
      title: 'Coffee beans',
      notes: 'The dark roast in the red bag.',
      values: { aisle: '10', category: 'Drinks', 'price-EUR': 8.9 },
    },
    {
      title: 'Sourdough',
      checked: true,
      values: { aisle: 'Bakery', category: 'Bread', 'price-EUR': 3.8 },
    },
    'Birthday candles',
  ],
};
