import { buildTourSummary } from '../../../test/tourSummaries';
import { groupToursByYear } from './totals';
import { buildYearSeries } from './yearSeries';

function getColumnYears(years: (number | null)[]) {
  const tours = years.map((year) =>
    buildTourSummary({ startDate: year === null ? null : `${year}-06-01`, endDate: null }),
  );
  return buildYearSeries(groupToursByYear(tours)).map((column) => column.year);
}

test('one year has one column', () => {
  expect(getColumnYears([2024])).toEqual([2024]);
});

test('a short gap has a column for each year', () => {
  expect(getColumnYears([2024, 2021])).toEqual([2021, 2022, 2023, 2024]);
});

test('a long gap shrinks to one column', () => {
  expect(getColumnYears([1901, 2024])).toEqual([1901, null, 2024]);
});

test('undated tours have no column', () => {
  expect(getColumnYears([null])).toEqual([]);
});
