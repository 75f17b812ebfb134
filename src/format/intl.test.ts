function loadFormatters(languageTag: string, uses24hourClock: boolean) {
  jest.resetModules();
  jest.doMock('expo-localization', () => ({
    getLocales: () => [{ languageTag }],
    getCalendars: () => [{ uses24hourClock }],
  }));
  return { ...jest.requireActual('./dates'), ...jest.requireActual('./numbers') };
}

test.each([
  ['en-US', 'Jul 2 – 11, 2026'],
  ['de-DE', '2 – 11. Juli 2026'],
  ['ja-JP', '2026年7月2 – 11日'],
  ['ar-EG', '٢ يوليو – ١١ يوليو ٢٠٢٦'],
])('a date range follows the locale %s', (languageTag, expected) => {
  const { formatDateRange } = loadFormatters(languageTag, true);

  expect(formatDateRange('2026-07-02', '2026-07-11')).toBe(expected);
});

test('a distance uses the separators of the locale', () => {
  expect(loadFormatters('de-DE', true).formatDistance(74_400, 'km')).toBe('74,4 km');
});

test.each([
  ['en-US', true, /^14:10$/],
  ['en-US', false, /^2:10\sPM$/],
  ['en-GB', false, /^2:10\spm$/],
])('a time in %s follows uses24hourClock = %s', (languageTag, uses24hourClock, expected) => {
  expect(loadFormatters(languageTag, uses24hourClock).formatTime('14:10')).toMatch(expected);
});
