import type { DemoList } from '../types';

export const thingsToRemember: DemoList = {
  title: 'Things to remember',
  template: 'brain',
  ageMinutes: 5 * 24 * 60,
  items: [
    {
      title: 'Favourite books',
      values: { category: 'Reading' },
      children: [
        { title: 'The Left Hand of Darkness', notes: 'Ursula K. Le Guin' },
        { title: 'Piranesi', notes: 'Susanna Clarke' },
        { title: 'A Pattern Language', notes: 'Read the chapter on window seats again.' },
      ],
    },
    {
      title: 'Gift ideas',
      values: { category: 'People' },
      children: [
        {
          title: 'Jo',
          children: [{ title: 'Japanese pull saw', values: { priority: 'High' } }, 'Pottery class'],
        },
        { title: 'Mum', children: ['Bird feeder', 'Photo book of the summer'] },
      ],
    },
    {
      title: 'Goals',
      values: { category: 'Personal', priority: 'High' },
      children: [
        { title: 'Run 10 km', values: { priority: 'Medium' } },
        {
          title: 'Learn some Portuguese',
          values: { priority: 'High' },
          children: ['Order a coffee', 'Count to 100'],
        },
      ],
    },
    {
      title: 'Weekend jobs',
      values: { category: 'Home', priority: 'Medium' },
      children: ['Mount the vice', 'Bleed the radiators', 'Fix the garden gate'],
    },
    {
      title: 'Hallway paint',
      notes: 'NCS S 1005-G80Y, matt. Two coats took 5 litres.',
      values: { category: 'Home' },
    },
  ],
  links: [
    { from: 'Mount the vice', kind: 'needs', to: 'Top', toList: 'Garage workbench' },
    { from: 'Fix the garden gate', kind: 'uses', to: 'Drill', toList: 'Tools' },
    { from: 'Learn some Portuguese', kind: 'related', to: 'Daily plans', toList: 'Lisbon in May' },
  ],
};
