import { buildTour } from '../../../test/factories';
import { EMPTY_SELECTION, filterTours, getFacetOptions, NO_YEAR } from './tourFilter';

const ride = buildTour({ type: 'bike', startDate: '2023-05-01', tags: ['summer', 'solo'] });
const hike = buildTour({ type: 'hike', startDate: '2024-05-01', tags: ['summer'] });
const drive = buildTour({ type: 'car', startDate: null, endDate: null, color: '#abcdef' });
const tours = [ride, hike, drive];

describe('filterTours', () => {
  test('combines the values of one facet with OR', () => {
    expect(filterTours(tours, { ...EMPTY_SELECTION, type: ['bike', 'car'] })).toEqual([
      ride,
      drive,
    ]);
  });

  test('combines facets with AND', () => {
    const selection = { ...EMPTY_SELECTION, tag: ['summer'], year: ['2024'] };

    expect(filterTours(tours, selection)).toEqual([hike]);
  });

  test('selects undated tours', () => {
    expect(filterTours(tours, { ...EMPTY_SELECTION, year: [NO_YEAR] })).toEqual([drive]);
  });

  test('ignores the case of a hex colour', () => {
    expect(filterTours(tours, { ...EMPTY_SELECTION, color: ['#ABCDEF'] })).toEqual([drive]);
  });
});

describe('getFacetOptions', () => {
  test('lists the latest year first and undated tours last', () => {
    const options = getFacetOptions('year', tours, tours, EMPTY_SELECTION);

    expect(options.map((option) => option.value)).toEqual(['2024', '2023', NO_YEAR]);
  });

  test('counts under the other facets, but not under its own', () => {
    const selection = { ...EMPTY_SELECTION, tag: ['summer'], type: ['bike'] };

    expect(getFacetOptions('type', tours, tours, selection)).toEqual([
      { value: 'car', tourCount: 0 },
      { value: 'hike', tourCount: 1 },
      { value: 'bike', tourCount: 1 },
    ]);
  });

  test('counts only the tours that the search found', () => {
    expect(getFacetOptions('tag', tours, [hike], EMPTY_SELECTION)).toEqual([
      { value: 'summer', tourCount: 1 },
      { value: 'solo', tourCount: 0 },
    ]);
  });

  test('keeps a selected value that is no longer in use', () => {
    const selection = { ...EMPTY_SELECTION, tag: ['winter'] };

    expect(getFacetOptions('tag', [], [], selection)).toEqual([{ value: 'winter', tourCount: 0 }]);
  });
});
