import { encodeText } from './bytes';

// Park-Miller generator.
const MULTIPLIER = 48271;
const MODULUS = 2 ** 31 - 1;

/** Returns `getNoise(amplitude)`: a repeatable sequence within ±amplitude. */
export function createNoiseSource(seedText) {
  let state = encodeText(seedText).reduce(
    (hash, byte) => ((hash * 31 + byte) % (MODULUS - 1)) + 1,
    1,
  );
  return function getNoise(amplitude) {
    state = (state * MULTIPLIER) % MODULUS;
    return ((2 * state) / MODULUS - 1) * amplitude;
  };
}
