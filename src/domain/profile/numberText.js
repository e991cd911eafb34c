// String(value) writes very small and very large values with a signed exponent.
const DECIMAL_PATTERN = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]\d+)?$/i;
const THOUSANDS_PATTERN = /^\+?[1-9]\d?\.\d{3}$/;

// "1,200" can mean 1.2 or 1200. Only in these units are both plausible.
const AMBIGUOUS_UNITS = ['A', 'Ah'];

// normalize() takes quadratic time on a long run of combining marks.
const MAX_TEXT_LENGTH = 100;

// Arabic-Indic digits start at U+0660 and U+06F0, both multiples of 16.
function parseArabicDigit(digit) {
  return digit.charCodeAt(0) % 16;
}

function normalizeNumberText(text, unit) {
  if (text.length > MAX_TEXT_LENGTH) {
    return '';
  }
  return text
    .normalize('NFKC')
    .trim()
    .replace(new RegExp(`${unit}$`, 'i'), '')
    .trim()
    .replace(/[٠-٩۰-۹]/g, parseArabicDigit)
    .replace(/[−–]/, '-')
    .replace(/[,٫]/g, '.')
    .replace(/^(\d{1,2})[ '’](\d{3})$/, '$1$2');
}

/** True if the separator in `text` can be a decimal or a thousands separator. */
export function isAmbiguousNumberText(text, unit) {
  return (
    AMBIGUOUS_UNITS.includes(unit) &&
    THOUSANDS_PATTERN.test(normalizeNumberText(text, unit))
  );
}

/** Returns null for blank text, and NaN for malformed or ambiguous text. */
export function parseNumberText(text, unit) {
  if (text.trim() === '') {
    return null;
  }
  const normalized = normalizeNumberText(text, unit);
  if (!DECIMAL_PATTERN.test(normalized) || isAmbiguousNumberText(text, unit)) {
    return NaN;
  }
  const hasThousandsSeparator =
    unit === 'ms' && THOUSANDS_PATTERN.test(normalized);
  // Adding 0 converts negative zero to zero.
  return (
    Number(hasThousandsSeparator ? normalized.replace('.', '') : normalized) + 0
  );
}

/** The inverse of `parseNumberText`. */
export function createNumberText(value, unit, minDecimals = 0) {
  if (value === null) {
    return '';
  }
  const padded = value.toFixed(minDecimals);
  const text = Number(padded) === value ? padded : String(value);
  return isAmbiguousNumberText(text, unit) ? `${text}0` : text;
}
