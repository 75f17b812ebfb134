import { countCodePoints, sanitizeText, truncateText } from './text';

test('sanitizeText removes NUL and lone surrogates, and keeps emoji', () => {
  expect(sanitizeText('a\0b\uD83Dc\uDE00🚲')).toBe('abc🚲');
});

test('countCodePoints counts an emoji once', () => {
  expect(countCodePoints('🚲ab')).toBe(3);
});

test('truncateText does not split a surrogate pair', () => {
  expect(truncateText('🚲🚲🚲', 2)).toBe('🚲🚲');
});
