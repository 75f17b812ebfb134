import { filterCatalog, getQuickValues } from './catalog';

const cafe = { value: 'coffee', label: 'Café' };
const beer = { value: 'beer', label: 'Beer' };
const groups = [
  { title: 'Food and drink', items: [cafe, beer] },
  { title: 'Transport', items: [{ value: 'car', label: 'Car' }] },
];

test.each(['CAFE', 'coffee', 'drink caf'])('filterCatalog finds Café by "%s"', (query) => {
  expect(filterCatalog(groups, query)).toEqual([{ title: 'Food and drink', items: [cafe] }]);
});

test('filterCatalog keeps everything for a blank query', () => {
  expect(filterCatalog(groups, ' ')).toEqual(groups);
});

test('getQuickValues keeps the order when the selected value is suggested', () => {
  expect(getQuickValues(['a', 'b', 'a', 'c', 'd'], 'b', 3)).toEqual(['a', 'b', 'c']);
});

test('getQuickValues puts another selected value last', () => {
  expect(getQuickValues(['a', 'b', 'c'], 'z', 3)).toEqual(['a', 'b', 'z']);
});
