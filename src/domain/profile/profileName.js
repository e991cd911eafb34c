export const MAX_NAME_LENGTH = 60;

/** Two names clash when their keys are equal. Search matches on the same key. */
export function getNameKey(name) {
  return name.trim().normalize('NFC').toUpperCase();
}

/** Appends " (2)", " (3)" and so on, shortening `name` to fit the limit. */
export function createUniqueName(name, existingNames) {
  const existingKeys = new Set(existingNames.map(getNameKey));
  const characters = Array.from(name.trim());
  for (let copyNumber = 1; ; copyNumber += 1) {
    const suffix = copyNumber === 1 ? '' : ` (${copyNumber})`;
    const base = characters.slice(0, MAX_NAME_LENGTH - suffix.length).join('');
    const candidate = base.trimEnd() + suffix;
    if (!existingKeys.has(getNameKey(candidate))) {
      return candidate;
    }
  }
}
