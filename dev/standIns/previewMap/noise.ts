const LATTICE_SIZE = 256;

/** Repeatable pseudo-random values from 0 to 1, from a Lehmer generator. */
function createLattice(): Float32Array {
  let state = 48271;
  return Float32Array.from({ length: LATTICE_SIZE * LATTICE_SIZE }, () => {
    state = (state * 48271) % 2147483647;
    return state / 2147483647;
  });
}

const LATTICE = createLattice();

function getLatticeValue(column: number, row: number): number {
  return LATTICE[(row & (LATTICE_SIZE - 1)) * LATTICE_SIZE + (column & (LATTICE_SIZE - 1))] ?? 0;
}

export function interpolate(from: number, to: number, fraction: number): number {
  return from + (to - from) * fraction;
}

/** Rises smoothly from 0 at `from` to 1 at `to`. */
export function getSmoothStep(from: number, to: number, value: number): number {
  const fraction = Math.min(1, Math.max(0, (value - from) / (to - from)));
  return fraction * fraction * (3 - 2 * fraction);
}

/** Value noise from 0 to 1, with one feature per unit. */
export function getNoise(x: number, y: number): number {
  const column = Math.floor(x);
  const row = Math.floor(y);
  const fractionX = getSmoothStep(0, 1, x - column);
  return interpolate(
    interpolate(getLatticeValue(column, row), getLatticeValue(column + 1, row), fractionX),
    interpolate(getLatticeValue(column, row + 1), getLatticeValue(column + 1, row + 1), fractionX),
    getSmoothStep(0, 1, y - row),
  );
}

/** A sum of `octaveCount` octaves of noise, each rotated to hide the lattice, from 0 to 1. */
export function getFractalNoise(x: number, y: number, octaveCount: number): number {
  let sum = 0;
  let amplitude = 0.5;
  for (let octave = 0; octave < octaveCount; octave++) {
    sum += amplitude * getNoise(x, y);
    const rotatedX = 1.6 * x - 1.2 * y;
    y = 1.2 * x + 1.6 * y;
    x = rotatedX;
    amplitude /= 2;
  }
  return sum / (1 - 2 * amplitude);
}
