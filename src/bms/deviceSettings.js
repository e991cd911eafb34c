/**
 * Completes the device settings of docs/interfaces.md with the defaults of a
 * read-only board, and drops order rules for settings that the board lacks.
 */
export function createDeviceSettings({ orderRules = [], ...settings }) {
  return {
    ranges: {},
    isWritable: false,
    isBalancingEnabled: null,
    requiresCommit: false,
    commitEffects: [],
    serialNumber: null,
    ...settings,
    orderRules: orderRules.filter(
      ({ lowerKey, upperKey }) =>
        lowerKey in settings.values && upperKey in settings.values,
    ),
  };
}
