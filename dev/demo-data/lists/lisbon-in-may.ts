import type { DemoList } from '../types';

export const lisbonInMay: DemoList = {
  title: 'Lisbon in May',
  template: 'travel',
  ageMinutes: 26 * 60,
  items: [
    {
      title: 'Flights',
      children: [
        {
          title: 'Outbound, 07:35',
          checked: true,
          notes: 'Booking K7PQ2M. Seats 14A and 14B.',
          values: { date: '2027-05-14', place: 'Terminal 2' },
        },
        {
          title: 'Return, 18:10',
          checked: true,
          values: { date: '2027-05-17', place: 'Terminal 1' },
        },
        'Check in online',
      ],
    },
    {
      title: 'Before we go',
      children: [
        { title: 'Book the guesthouse', checked: true, values: { place: 'Graça' } },
        { title: 'Travel cards', values: { quantity: 2 } },
        'Ask Lee to water the plants',
      ],
    },
    {
      title: 'Packing',
      children: [
        {
          title: 'Documents',
          children: [{ title: 'Passports', values: { quantity: 2 } }, 'Insurance card'],
        },
        {
          title: 'Clothes',
          children: [
            { title: 'T-shirts', values: { quantity: 4 } },
            { title: 'Socks', values: { quantity: 5 } },
            'Light jacket',
            'Walking shoes',
          ],
        },
        { title: 'Sun cream', checked: true },
        'Phone charger',
      ],
    },
    {
      title: 'Daily plans',
      children: [
        {
          title: 'Friday',
          values: { date: '2027-05-14' },
          children: [
            'Drop off the bags',
            { title: 'Sunset at the miradouro', values: { place: 'Senhora do Monte' } },
          ],
        },
        {
          title: 'Saturday',
          notes: 'Take the early train, the palace fills up by ten.',
          values: { date: '2027-05-15' },
          children: [
            { title: 'Breakfast at the market', checked: true },
            {
              title: 'Sintra',
              children: [
                {
                  title: 'Train from Rossio',
                  notes: '08:11 · platform 2',
                  values: { quantity: 2 },
                },
                {
                  title: 'Pena Palace',
                  children: [{ title: 'Book tickets', checked: true }, 'Bus 434'],
                },
                'Lunch in the old town',
              ],
            },
            {
              title: 'Tram 28',
              children: ['Board at Martim Moniz', 'Sé cathedral', 'Estrela garden'],
            },
            {
              title: 'Fado in Alfama',
              children: ['Reserve a table', 'Bring cash', 'Try ginjinha', 'Taxi home'],
            },
          ],
        },
        {
          title: 'Sunday',
          values: { date: '2027-05-16', place: 'Belém' },
          children: ['Jerónimos Monastery', { title: 'Pastéis de nata', values: { quantity: 6 } }],
        },
      ],
    },
  ],
  links: [
    { from: 'Bus 434', kind: 'dependsOn', to: 'Travel cards' },
    { from: 'Check in online', kind: 'needs', to: 'Passports' },
  ],
};
