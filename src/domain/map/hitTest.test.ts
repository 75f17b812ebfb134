import { findPressedPart } from './hitTest';

const parts = [0, 0.01].map((lat) => ({
  id: `part${lat}`,
  tourId: `tour${lat}`,
  points: [
    { lat, lon: 10 },
    { lat, lon: 11 },
  ],
}));

test('the nearer of two lines within reach is pressed', () => {
  expect(findPressedPart(parts, { lat: 0.004, lon: 10.5 }, 10)).toBe(parts[0]);
});

test('a press more than 22 points away hits no line', () => {
  expect(findPressedPart(parts, { lat: 0.05, lon: 10.5 }, 10)).toBeNull();
});
