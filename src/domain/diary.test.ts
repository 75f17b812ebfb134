import { getDayLabel, proposeEntryDate } from './diary';

const dates = { startDate: '2024-03-30', endDate: '2024-04-02' };
const noDates = { startDate: null, endDate: null };
const startOnly = { ...dates, endDate: null };

test.each([
  ['2024-03-29', 'Before the tour'],
  ['2024-03-30', 'Day 1'],
  ['2024-04-01', 'Day 3'],
  ['2024-04-03', 'After the tour'],
])('getDayLabel labels %s as "%s"', (date, expected) => {
  expect(getDayLabel(dates, date)).toBe(expected);
});

test('getDayLabel returns null without a start date', () => {
  expect(getDayLabel(noDates, '2024-04-01')).toBeNull();
});

test.each([
  ['today during the tour', dates, '2024-03-30', '2024-04-02', '2024-04-02'],
  ['the start of a past tour', dates, null, '2026-01-01', '2024-03-30'],
  ['the start of a future tour', dates, null, '2024-01-01', '2024-03-30'],
  ['the day after the latest entry', dates, '2024-03-31', '2026-01-01', '2024-04-01'],
  ['no day after the end', dates, '2024-04-02', '2026-01-01', '2024-04-02'],
  ['no day before the start', dates, '2024-01-05', '2026-01-01', '2024-03-30'],
  ['today for an undated tour', noDates, null, '2026-01-01', '2026-01-01'],
  ['the next day of an old undated tour', noDates, '2009-12-31', '2026-01-01', '2010-01-01'],
  ['today for a recent tour without an end', startOnly, null, '2024-04-10', '2024-04-10'],
  ['the start of an old tour without an end', startOnly, null, '2026-01-01', '2024-03-30'],
])('proposeEntryDate proposes %s', (_title, tourDates, latestEntryDate, today, expected) => {
  expect(proposeEntryDate(tourDates, latestEntryDate, today)).toBe(expected);
});
