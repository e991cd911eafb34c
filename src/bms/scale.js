// Finer than any register's resolution, and coarser than floating-point error.
const ROUNDING_FACTOR = 1e6;

function removeFloatError(value) {
  // Adding 0 converts negative zero to zero.
  return Math.round(value * ROUNDING_FACTOR) / ROUNDING_FACTOR + 0;
}

/** `raw` × `step` as the nearest decimal: 3650 × 0.001 is exactly 3.65. */
export function scaleRaw(raw, step) {
  return removeFloatError(raw * step);
}

/**
 * The linear encoding value = (raw − offset) × step. `encode` returns null for
 * a value that no raw integer from `rawMin` to `rawMax` represents exactly.
 */
export function createScale({ step, offset = 0, rawMin = 0, rawMax }) {
  function decode(raw) {
    return scaleRaw(raw - offset, step);
  }

  function encode(value) {
    const raw = Math.round(value / step) + offset;
    const isExact =
      Number.isFinite(value) && decode(raw) === removeFloatError(value);
    return isExact && raw >= rawMin && raw <= rawMax ? raw : null;
  }

  return {
    decode,
    encode,
    range: { min: decode(rawMin), max: decode(rawMax), step },
  };
}
