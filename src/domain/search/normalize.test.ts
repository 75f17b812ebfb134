import { getSearchWords, getSourceIndex, normalizeSearchText } from './normalize';

test.each([
  ['Zu\u0308rich', 'zurich'],
  ['STRAẞE', 'strasse'],
  ['Þingvellir', 'thingvellir'],
  ['İstanbul Topkapı', 'istanbul topkapi'],
  ['Đà Nẵng', 'da nang'],
  ['ΟΔΟΣ οδός', 'οδοσ οδοσ'],
  ['Ｔｏｋｙｏ', 'tokyo'],
  ['l’a l´a l`a lʻa', "l'a l'a l'a l'a"],
  ['“Inn” – 2', '"inn" - 2'],
  ['Haupt\u00adstraße', 'hauptstrasse'],
])('normalizeSearchText folds %s to %s', (text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected);
});

test('normalizeSearchText keeps voiced kana distinct', () => {
  expect(normalizeSearchText('かぎ')).not.toBe(normalizeSearchText('かき'));
});

test('getSearchWords splits at any white space and drops duplicates', () => {
  expect(getSearchWords(' Old\u3000bridge\u00a0OLD ')).toEqual(['bridge', 'old']);
});

test('getSearchWords returns no word for a blank query', () => {
  expect(getSearchWords('  ')).toEqual([]);
});

test.each(['ßßß x', 'e\u0301e\u0301 x', '🏔️🚲 x', '서울 x', 'x œ'])(
  'getSourceIndex locates the x of %s',
  (text) => {
    expect(getSourceIndex(text, normalizeSearchText(text).indexOf('x'))).toBe(text.indexOf('x'));
  },
);
