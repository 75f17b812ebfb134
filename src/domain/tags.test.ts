import { addTags, suggestTags } from './tags';

test('addTags splits at commas and trims', () => {
  expect(addTags(['alps'], ' summer, with   friends,, ', [])).toEqual([
    'alps',
    'summer',
    'with friends',
  ]);
});

test('addTags skips a tag that differs only in case', () => {
  expect(addTags(['Summer'], 'summer, SUMMER', [])).toEqual(['Summer']);
});

test('addTags takes the spelling of a known tag', () => {
  expect(addTags([], 'family', ['Family'])).toEqual(['Family']);
});

test('suggestTags returns the matching tags that the tour lacks', () => {
  expect(suggestTags(['summer'], 'SU', ['summer', 'winter', 'Surfing'])).toEqual(['Surfing']);
});
