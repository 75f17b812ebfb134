import fc from 'fast-check';

import { sanitizeText } from '../text';
import { createSnippet, splitAtMatches } from './highlight';
import { getSearchWords } from './normalize';

function markMatches(text: string, query: string) {
  return splitAtMatches(text, getSearchWords(query))
    .map((segment) => (segment.isMatch ? `[${segment.text}]` : segment.text))
    .join('');
}

describe('splitAtMatches', () => {
  test.each([
    ['Große Straße 5', 'strasse', 'Große [Straße] 5'],
    ['Straße', 'stras', '[Straß]e'],
    ['Sacré-Cœur steps', 'coeur', 'Sacré-[Cœur] steps'],
    ['Zu\u0308rich', 'zu', '[Zu\u0308]rich'],
    ['🚲🏔️ Alps', 'alps', '🚲🏔️ [Alps]'],
    ['We 👩‍👩‍👧 three', '👧', 'We [👩‍👩‍👧] three'],
    ['東京都駅', '京都', '東[京都]駅'],
    ['Lake to lake', 'lake', '[Lake] to [lake]'],
    ['Innsbruck', 'inns sbr', '[Innsbr]uck'],
    ['Alps', 'iceland', 'Alps'],
  ])('%s searched for %s gives %s', (text, query, expected) => {
    expect(markMatches(text, query)).toBe(expected);
  });

  test('never changes the text', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), (text) => {
        const segments = splitAtMatches(text, getSearchWords(text.slice(0, 2)));
        expect(segments.map((segment) => segment.text).join('')).toBe(text);
      }),
      { seed: 1 },
    );
  });
});

describe('createSnippet', () => {
  test('is null without a match', () => {
    expect(createSnippet('Rain, then sun.', ['snow'])).toBeNull();
  });

  test('puts a short text on one line', () => {
    expect(createSnippet('Rain,\n\nthen sun.', ['sun'])).toBe('Rain, then sun.');
  });

  test('starts at a word shortly before a late match', () => {
    const text = `${'Straße '.repeat(200)}marmot`;

    expect(createSnippet(text, ['marmot'])).toBe('…Straße Straße Straße marmot');
  });

  test('marks a cut at the end', () => {
    expect(createSnippet(`Marmot ${'rain '.repeat(100)}`, ['marmot'])).toMatch(/^Marmot .*…$/);
  });

  test('leaves no half of an emoji at a cut', () => {
    const snippet = createSnippet(`${'🚲'.repeat(50)}-marmot${'🚲'.repeat(99)}`, ['marmot']);

    expect(snippet).toBe(sanitizeText(snippet ?? ''));
  });
});
