import { layoutLabels } from './labels';

const SCREEN_WIDTH = 390;

function layoutTexts(...candidates) {
  const labels = layoutLabels(
    candidates.map(([text, x, y]) => ({ id: text, text, x, y })),
    SCREEN_WIDTH,
  );
  return [...labels.keys()];
}

test('labels that are far apart are all shown', () => {
  expect(layoutTexts(['Vík', 100, 100], ['Höfn', 200, 100])).toEqual(['Vík', 'Höfn']);
});

test('the earlier of two overlapping labels wins', () => {
  expect(layoutTexts(['Reykjavík', 100, 100], ['Keflavík', 140, 100])).toEqual(['Reykjavík']);
});

test('a label that would cover a marker is dropped', () => {
  expect(layoutTexts(['Vík', 100, 100], ['Höfn', 100, 135])).toEqual(['Höfn']);
});

test("a label at the screen's edge is moved inwards", () => {
  const labels = layoutLabels(
    [{ id: 'place', text: 'Seyðisfjörður', x: 20, y: 100 }],
    SCREEN_WIDTH,
  );
  expect(labels.get('place').left).toBeGreaterThan(-21);
});
