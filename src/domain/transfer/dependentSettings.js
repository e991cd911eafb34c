import { PARAMETER_KEYS } from '../parameters';

const TEMPERATURE_HYSTERESIS_C = 5;

function derivePackOverRelease(limitV, { cellCount, params }) {
  return (
    limitV - cellCount * (params.cellOverVoltV - params.cellOverVoltReleaseV)
  );
}

function derivePackUnderRelease(limitV, { cellCount, params }) {
  return (
    limitV + cellCount * (params.cellUnderVoltReleaseV - params.cellUnderVoltV)
  );
}

const deriveOverTempRelease = limitC => limitC - TEMPERATURE_HYSTERESIS_C;
const deriveUnderTempRelease = limitC => limitC + TEMPERATURE_HYSTERESIS_C;
const copyDelay = delayMs => delayMs;

/**
 * Board settings that move with a profile parameter. They derive from the
 * profile alone: a value derived from the board would drift on a re-send.
 */
export const DEPENDENT_SETTINGS = [
  ['packOverVoltReleaseV', 'packOverVoltV', derivePackOverRelease],
  ['packUnderVoltReleaseV', 'packUnderVoltV', derivePackUnderRelease],
  ['chargeOverTempReleaseC', 'chargeOverTempC', deriveOverTempRelease],
  ['chargeUnderTempReleaseC', 'chargeUnderTempC', deriveUnderTempRelease],
  ['dischargeOverTempReleaseC', 'dischargeOverTempC', deriveOverTempRelease],
  ['dischargeUnderTempReleaseC', 'dischargeUnderTempC', deriveUnderTempRelease],
  ['cellUnderVoltDelayMs', 'protectionDelayMs', copyDelay],
  ['packOverVoltDelayMs', 'protectionDelayMs', copyDelay],
  ['packUnderVoltDelayMs', 'protectionDelayMs', copyDelay],
].map(([key, limitKey, deriveValue]) => ({ key, limitKey, deriveValue }));

/** The parameter that `key` moves with, or undefined if `key` is independent. */
export function getLimitKey(key) {
  return DEPENDENT_SETTINGS.find(setting => setting.key === key)?.limitKey;
}

/** Every key that a transfer can write: each parameter, then its dependents. */
export const TRANSFER_KEYS = PARAMETER_KEYS.flatMap(parameterKey => [
  parameterKey,
  ...DEPENDENT_SETTINGS.filter(({ limitKey }) => limitKey === parameterKey).map(
    ({ key }) => key,
  ),
]);
