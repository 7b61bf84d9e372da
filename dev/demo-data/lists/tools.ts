import type { DemoList } from '../types';

export const tools: DemoList = {
  title: 'Tools',
  template: 'blank',
  ageMinutes: 12 * 24 * 60,
  items: [
    {
      title: 'Power tools',
      children: [
        { title: 'Drill', notes: 'The spare battery is in the top drawer.' },
        'Circular saw',
        { title: 'Orbital sander', notes: 'Takes 125 mm discs.' },
      ],
    },
    { title: 'Hand tools', children: ['Torque wrench', 'Chisels', 'Clamps', 'Spirit level'] },
    { title: 'Lent out', children: [{ title: 'Ladder', notes: 'With Jo since October.' }] },
  ],
};
