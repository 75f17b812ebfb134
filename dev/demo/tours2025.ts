import type { DemoTour } from './types';

// prettier-ignore
export const TOURS_2025: DemoTour[] = [
  {
    name: 'Night Train to Rome', type: 'train', color: '#A78BFA', isRecorded: true,
    startDate: '2025-10-03', endDate: '2025-10-09', tags: ['city', 'food'],
    notes: 'Book the lower berths.',
    diaryByDay: { 2: 'Fell asleep somewhere along the Rhine and woke up to cowbells.' },
    places: [
      { name: 'Amsterdam Centraal', kind: 'start', at: [52.3791, 4.9003], departure: '1 20:15',
        via: [[52.09, 5.11], [51.98, 5.9], [51.43, 6.78], [50.94, 6.96], [50.35, 7.59], [50.0, 8.26], [48.99, 8.4], [47.55, 7.59]] },
      { name: 'Zürich', kind: 'restaurant', at: [47.3782, 8.5402], arrival: '2 08:05', departure: '2 11:30', via: [[47.05, 8.55], [46.82, 8.65], [46.2, 9.03], [45.81, 9.07]] },
      { name: 'Milan', kind: 'overnight', at: [45.4862, 9.2045], arrival: '2 14:50', departure: '3 10:10', via: [[45.05, 9.7], [44.81, 10.33], [44.51, 11.34]] },
      { name: 'Florence', kind: 'sight', at: [43.7765, 11.248], arrival: '3 12:05', departure: '5 09:40',
        diary: '463 steps up the dome, then gelato for dinner.', via: [[43.46, 11.87], [43.0, 11.96], [42.46, 12.39]] },
      { name: 'Roma Termini', kind: 'end', at: [41.901, 12.5018], arrival: '5 11:20' },
    ],
  },
  {
    name: 'Dalmatian Islands', type: 'boat', color: '#38BDF8', isRecorded: true,
    startDate: '2025-08-16', endDate: '2025-08-23', tags: ['summer', 'with friends', 'islands'],
    notes: 'One-way charter. The maestral gets up at about two in the afternoon.',
    diaryByDay: { 5: 'No wind at all. Swam off the stern in 80 metres of water, and dolphins came to look.' },
    places: [
      { name: 'Split', kind: 'start', at: [43.5022, 16.4307], departure: '1 15:00', via: [[43.33, 16.405], [43.22, 16.33]] },
      { name: 'Hvar', kind: 'overnight', at: [43.1716, 16.4409], arrival: '1 20:00', departure: '3 09:30', via: [[43.12, 16.33]] },
      { name: 'Vis', kind: 'restaurant', at: [43.0617, 16.1831], arrival: '3 14:00', departure: '4 08:00', notes: 'Order the peka a day ahead.', via: [[43.06, 16.4], [43.02, 16.85]] },
      { name: 'Korčula', kind: 'sight', symbol: 'castle', at: [42.9617, 17.1358], arrival: '4 18:30', departure: '6 09:00', via: [[42.88, 17.27]] },
      { name: 'Mljet', kind: 'overnight', symbol: 'pine-tree', at: [42.7876, 17.3776], arrival: '6 13:15', departure: '7 10:00', via: [[42.77, 17.62], [42.66, 17.92]] },
      { name: 'Dubrovnik', kind: 'end', at: [42.6594, 18.0833], arrival: '8 09:00' },
    ],
  },
  {
    name: 'Across the Pacific', type: 'flight', color: '#2DD4BF', isRecorded: false,
    startDate: '2025-03-08', endDate: '2025-03-27', tags: ['family', 'islands'],
    notes: '',
    diaryByDay: { 10: 'Left Tokyo on Monday evening and landed on Monday morning. Had the same day twice, and the second one was warmer.' },
    places: [
      { name: '京都駅', kind: 'start', at: [34.9858, 135.7588], arrival: '1 16:00', departure: '6 10:30', notes: 'Kyoto Station.' },
      { name: 'Tokyo', kind: 'overnight', symbol: 'city', at: [35.6812, 139.7671], arrival: '6 12:45', departure: '10 21:00' },
      { name: 'Honolulu', kind: 'overnight', symbol: 'beach', at: [21.3069, -157.8583], arrival: '10 09:20', departure: '17 13:00' },
      { name: 'San Francisco', kind: 'end', at: [37.7749, -122.4194], arrival: '17 21:10' },
    ],
  },
  {
    name: 'Engadin on Skis', type: 'other', symbol: 'ski-cross-country', color: '#BAE6FD', isRecorded: true,
    startDate: '2025-01-25', endDate: '2025-01-26', tags: ['winter', 'mountains'],
    notes: '',
    diaryByDay: { 1: 'Minus eighteen at the start. Three frozen lakes, and one fall on each.' },
    places: [
      { name: 'Maloja', kind: 'start', at: [46.4036, 9.6953], departure: '1 09:30', via: [[46.43, 9.755], [46.457, 9.8], [46.485, 9.837]] },
      { name: 'Pontresina', kind: 'overnight', at: [46.4917, 9.8996], arrival: '1 13:40', departure: '2 10:00', via: [[46.533, 9.88], [46.578, 9.925]] },
      { name: 'S-chanf', kind: 'end', at: [46.6125, 9.9847], arrival: '2 13:05' },
    ],
  },
];
