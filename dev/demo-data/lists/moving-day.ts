import type { DemoList } from '../types';

export const movingDay: DemoList = {
  title: 'Moving day',
  template: 'blank',
  notes: 'The van arrives at eight. Pizza is on me.',
  ageMinutes: 9 * 24 * 60,
  items: [
    {
      title: 'The week before',
      children: [
        { title: 'Book the van', checked: true },
        { title: 'Collect boxes', checked: true },
        'Redirect the post',
        'Defrost the freezer',
      ],
    },
    {
      title: 'On the day',
      children: [
        { title: 'Load the van', children: ['Sofa first', 'Plants last'] },
        'Read the meters',
        'Hand over the keys',
      ],
    },
    { title: 'First night box', children: ['Kettle', 'Bedding', 'Light bulbs'] },
  ],
  links: [{ from: 'Hand over the keys', kind: 'dependsOn', to: 'Read the meters' }],
};
