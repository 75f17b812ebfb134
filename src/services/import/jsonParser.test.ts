import fc from 'fast-check';

import { createJsonParser } from './jsonParser';

const ARRAY_KEYS = ['tours', 'places'];

function writeChunks(text: string, chunkLength: number) {
  const parser = createJsonParser(ARRAY_KEYS);
  for (let start = 0; start < text.length; start += chunkLength) {
    parser.write(text.slice(start, start + chunkLength));
  }
  return parser;
}

function getOutcome(parse: () => unknown) {
  try {
    return parse();
  } catch (error) {
    return error.name;
  }
}

const fragmentArbitrary = fc.constantFrom(
  '},{"id',
  '},{',
  '"',
  '\\',
  ']',
  '[',
  '{',
  '}',
  ',',
  ' ',
  'a',
);
const textArbitrary = fc.string({ unit: fragmentArbitrary, maxLength: 4 });
const itemsArbitrary = fc.array(
  fc.oneof(
    {
      arbitrary: fc.record({ id: textArbitrary, tags: fc.array(textArbitrary, { maxLength: 2 }) }),
      weight: 8,
    },
    { arbitrary: fc.constantFrom(null, 7, [], {}), weight: 1 },
  ),
  { maxLength: 12 },
);
const documentArbitrary = fc
  .tuple(fc.record({ tours: itemsArbitrary, places: itemsArbitrary }), fc.constantFrom(0, 1))
  .map(([document, indentation]) => JSON.stringify(document, null, indentation));
const chunkLengthArbitrary = fc.integer({ min: 1, max: 200 });
const PROPERTY_OPTIONS = { seed: 1, numRuns: 2000 };

test('a document parses as with JSON.parse, however it is divided', () => {
  fc.assert(
    fc.property(documentArbitrary, chunkLengthArbitrary, (text, chunkLength) => {
      expect(writeChunks(text, chunkLength).end()).toEqual(JSON.parse(text));
    }),
    PROPERTY_OPTIONS,
  );
});

test('a damaged document has the outcome that JSON.parse gives it', () => {
  const damagedArbitrary = fc
    .tuple(documentArbitrary, fc.nat(), fc.nat(2), textArbitrary)
    .map(([text, offset, removedCount, insertedText]) => {
      const index = offset % text.length;
      return text.slice(0, index) + insertedText + text.slice(index + removedCount);
    });
  const selectArrays = (document) => ARRAY_KEYS.map((key) => document[key]);
  fc.assert(
    fc.property(damagedArbitrary, chunkLengthArbitrary, (text, chunkLength) => {
      expect(getOutcome(() => selectArrays(writeChunks(text, chunkLength).end()))).toEqual(
        getOutcome(() => selectArrays(JSON.parse(text))),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('the text of parsed items is not kept', () => {
  const text = JSON.stringify({ tours: Array(1000).fill({ id: 'a'.repeat(100) }) });

  expect(writeChunks(text, 5000).getOutline().length).toBeLessThan(text.length / 10);
});
