import type { DemoTour } from './types';

// prettier-ignore
export const EARLIER_TOURS: DemoTour[] = [
  {
    name: 'North Cape', type: 'car', color: '#F472B6', isRecorded: true,
    startDate: '2024-06-12', endDate: '2024-06-29', tags: ['summer', 'camping', 'road trip'],
    notes: 'Nine ferries.',
    diaryByDay: { 9: 'Crossed the Arctic Circle in a T-shirt, between two walls of old snow.' },
    places: [
      { name: 'Hamburg', kind: 'start', at: [53.5511, 9.9937], departure: '1 06:00',
        via: [[54.78, 9.38], [55.55, 9.5], [56.17, 10.1], [57.05, 9.95], [57.59, 9.96], [58.15, 8.0], [59.2, 7.53], [60.07, 6.55], [60.38, 6.15]] },
      { name: 'Bergen', kind: 'overnight', symbol: 'tent', at: [60.3913, 5.3221], arrival: '3 17:00', departure: '5 09:00', via: [[60.63, 6.42], [61.23, 7.1], [61.9, 6.72]] },
      { name: 'Geiranger', kind: 'sight', at: [62.1008, 7.2059], arrival: '6 11:30', departure: '6 16:00', via: [[62.55, 7.68], [62.08, 9.13], [62.6, 9.69]] },
      { name: 'Trondheim', kind: 'fuel', at: [63.4305, 10.3951], arrival: '7 14:20', departure: '7 14:45',
        via: [[64.01, 11.5], [65.0, 13.25], [65.84, 13.2], [66.31, 14.14], [66.56, 15.32], [67.26, 15.39], [68.44, 17.43], [69.22, 19.55]] },
      { name: 'Tromsø', kind: 'overnight', at: [69.6492, 18.9553], arrival: '12 19:00', departure: '14 08:30', via: [[69.39, 20.27], [69.77, 21.03], [69.97, 23.27], [70.47, 25.07]] },
      { name: 'Nordkapp', kind: 'end', at: [71.1695, 25.7832], arrival: '16 23:10', diary: 'Fog until ten to midnight. Then it lifted, and the sun sat on the sea and refused to go in.' },
    ],
  },
  {
    name: 'Atlantic Coast by Van', type: 'car', symbol: 'rv-truck', color: '#FACC15', isRecorded: true,
    startDate: '2024-09-07', endDate: '2024-09-28', tags: ['family', 'camping', 'road trip'],
    notes: '',
    diaryByDay: { 8: 'Every beach in Asturias is better than the one before. Progress today: 31 km.' },
    places: [
      { name: 'Paris', kind: 'start', at: [48.8566, 2.3522], departure: '1 07:30', via: [[48.0, 0.2], [47.22, -1.55], [46.16, -1.1], [44.84, -0.58]] },
      { name: 'Dune du Pilat', kind: 'sight', symbol: 'beach', at: [44.5893, -1.2131], arrival: '3 16:00', departure: '3 20:30', via: [[43.9, -1.1], [43.48, -1.5]] },
      { name: 'San Sebastián', kind: 'restaurant', at: [43.3183, -1.9812], arrival: '5 13:00', departure: '6 11:00', notes: 'Pintxos: one per bar, then move on.', via: [[43.26, -2.93], [43.38, -4.0], [43.5, -5.7], [43.5, -7.05]] },
      { name: 'Santiago de Compostela', kind: 'sight', at: [42.8806, -8.5446], arrival: '11 10:15', departure: '12 09:00', via: [[42.2, -8.66]] },
      { name: 'Porto', kind: 'overnight', at: [41.1579, -8.6291], arrival: '13 17:30', departure: '16 10:00', via: [[40.2, -8.75], [39.6, -9.0], [38.72, -9.14], [37.95, -8.75]] },
      { name: 'Sagres', kind: 'end', at: [37.0086, -8.9431], arrival: '21 18:45' },
    ],
  },
  {
    name: 'Danube Cycle Path', type: 'bike', color: '#A3E635', isRecorded: true,
    startDate: '2023-06-03', endDate: '2023-06-09', tags: ['family', 'summer'],
    notes: 'Flat all the way.',
    diaryByDay: { 5: 'Apricot dumplings in every village of the Wachau. We checked.' },
    places: [
      { name: 'Passau', kind: 'start', at: [48.5746, 13.4651], departure: '1 10:00', via: [[48.51, 13.73], [48.43, 13.87], [48.32, 14.1]] },
      { name: 'Linz', kind: 'overnight', at: [48.3069, 14.2858], arrival: '2 16:00', departure: '3 09:30', via: [[48.24, 14.52], [48.17, 14.72], [48.23, 14.86], [48.18, 15.08]] },
      { name: 'Melk Abbey', kind: 'sight', symbol: 'castle', at: [48.2287, 15.3317], arrival: '5 10:00', departure: '5 12:30', via: [[48.36, 15.42], [48.41, 15.6], [48.33, 16.05], [48.34, 16.31]] },
      { name: 'Vienna', kind: 'end', at: [48.2082, 16.3738], arrival: '7 15:20' },
    ],
  },
  {
    name: 'Tongariro Crossing', type: 'hike', color: '#EF4444', isRecorded: true,
    startDate: '2023-02-14', endDate: '2023-02-14', tags: ['solo', 'mountains'],
    notes: 'There is no drinking water on the track.',
    diaryByDay: {},
    places: [
      { name: 'Mangatepopo', kind: 'start', at: [-39.1445, 175.581], departure: '1 06:10', via: [[-39.14, 175.62], [-39.143, 175.634]] },
      { name: 'Emerald Lakes', kind: 'sight', at: [-39.1333, 175.6567], arrival: '1 10:05', departure: '1 10:50',
        diary: 'Slid down the scree from Red Crater. The lakes really are that colour, and smell of eggs.', via: [[-39.12, 175.655], [-39.105, 175.652]] },
      { name: 'Ketetahi', kind: 'end', at: [-39.0737, 175.6638], arrival: '1 14:30' },
    ],
  },
  {
    name: 'Canyon Country', type: 'car', color: '#F97316', isRecorded: false,
    startDate: '2019-09-21', endDate: '2019-10-02', tags: ['road trip', 'with friends'],
    notes: 'Logged afterwards from the receipts.',
    diaryByDay: {},
    places: [
      { name: 'Las Vegas', kind: 'start', at: [36.1699, -115.1398] },
      { name: 'Zion', kind: 'overnight', symbol: 'tent', at: [37.2002, -112.987] },
      { name: 'Bryce Canyon', kind: 'sight', at: [37.6283, -112.1677] },
      { name: 'Hanksville', kind: 'fuel', at: [38.3714, -110.7134] },
      { name: 'Moab', kind: 'overnight', at: [38.5733, -109.5498] },
      { name: 'Monument Valley', kind: 'stop', at: [36.9831, -110.1123] },
      { name: 'Grand Canyon', kind: 'end', at: [36.0579, -112.1431] },
    ],
  },
];
