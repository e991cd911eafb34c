import { compareValues, PARAMETER_KEYS, PARAMETERS } from '../parameters';
import { resolveTargetSettings } from '../transfer/targetSettings';

/**
 * One row per parameter, with `value` null where the board lacks it. A row
 * `isDifferent` if the board does not hold what `profile`, if given, would set.
 */
export function listProtectionRows(deviceSettings, profile) {
  const target = profile && resolveTargetSettings(profile, deviceSettings);
  return PARAMETERS.map(parameter => {
    const { key } = parameter;
    const value = deviceSettings.values[key] ?? null;
    const profileValue = profile?.params[key] ?? null;
    const isComparable = value !== null && profileValue !== null;
    return {
      ...parameter,
      value,
      profileValue,
      isDifferent:
        isComparable && compareValues(key, value, target.values[key]) !== 0,
    };
  });
}

/** The keys that the board holds beyond the parameters of a profile. */
export function listBoardOnlyKeys(deviceSettings) {
  return Object.keys(deviceSettings.values).filter(
    key => !PARAMETER_KEYS.includes(key),
  );
}
