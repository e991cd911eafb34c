/** The first option of each setting is its default. */
export const SETTING_OPTIONS = {
  tempUnit: ['C', 'F'],
  pollIntervalS: [1, 2, 3, 4, 5],
};
