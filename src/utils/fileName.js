// 50 code points of up to 4 bytes leave room for the rest within 255 bytes.
const MAX_PART_LENGTH = 50;

// ASCII other than letters and digits, C1 controls, and general punctuation,
// which includes the bidirectional overrides. Letters of any script remain.
const UNSAFE_CHARACTERS = /(?:[^0-9A-Za-z\u00c0-\uffff]|[\u2000-\u206f\s])+/g;

// Half of a surrogate pair makes encodeURIComponent throw.
const LONE_SURROGATE = /^[\ud800-\udfff]$/;

function sanitizePart(part) {
  const words = part.normalize('NFC').replace(UNSAFE_CHARACTERS, ' ').trim();
  return Array.from(words)
    .filter(character => !LONE_SURROGATE.test(character))
    .slice(0, MAX_PART_LENGTH)
    .join('')
    .trim()
    .replaceAll(' ', '-');
}

/** Joins `parts` into a name that is safe in a path and in a file URL. */
export function createFileName(parts, extension) {
  return `${parts.map(sanitizePart).filter(Boolean).join('-')}.${extension}`;
}
