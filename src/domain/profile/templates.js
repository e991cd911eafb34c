import { PARAMETER_KEYS, roundValue } from '../parameters';
import { isValidCellCount } from './profileFields';

const SHORT_CIRCUIT_FACTOR = 5;

// Currents start empty: only the user knows the cell, BMS and cable ratings.
const COMMON_PARAMS = {
  chargeOverCurrentA: null,
  dischargeOverCurrentA: null,
  shortCircuitA: null,
  chargeOverTempC: 45,
  dischargeUnderTempC: -20,
  protectionDelayMs: 2000,
};

const PARAMS_BY_CHEMISTRY = {
  LFP: {
    cellOverVoltV: 3.65,
    cellOverVoltReleaseV: 3.4,
    cellUnderVoltV: 2.6,
    cellUnderVoltReleaseV: 3.1,
    chargeUnderTempC: 1,
    dischargeOverTempC: 55,
    balanceStartV: 3.4,
    balanceDeltaMv: 15,
  },
  NMC: {
    cellOverVoltV: 4.2,
    cellOverVoltReleaseV: 4.1,
    cellUnderVoltV: 2.8,
    cellUnderVoltReleaseV: 3.2,
    chargeUnderTempC: 0,
    dischargeOverTempC: 60,
    balanceStartV: 3.8,
    balanceDeltaMv: 10,
  },
  LTO: {
    cellOverVoltV: 2.7,
    cellOverVoltReleaseV: 2.4,
    cellUnderVoltV: 1.8,
    cellUnderVoltReleaseV: 2.0,
    chargeUnderTempC: 0,
    dischargeOverTempC: 60,
    balanceStartV: 2.5,
    balanceDeltaMv: 10,
  },
};

function multiplyLimit(key, limit, factor) {
  return limit > 0 && factor > 0 ? roundValue(key, limit * factor) : null;
}

function derivePackLimits({ cellOverVoltV, cellUnderVoltV }, cellCount) {
  const factor = isValidCellCount(cellCount) ? cellCount : null;
  return {
    packOverVoltV: multiplyLimit('packOverVoltV', cellOverVoltV, factor),
    packUnderVoltV: multiplyLimit('packUnderVoltV', cellUnderVoltV, factor),
  };
}

export function createTemplateParams(chemistry, cellCount) {
  const params = { ...COMMON_PARAMS, ...PARAMS_BY_CHEMISTRY[chemistry] };
  return { ...params, ...derivePackLimits(params, cellCount) };
}

export function createTemplateProfile(chemistry, cellCount) {
  return {
    name: '',
    chemistry,
    cellCount,
    capacityAh: null,
    notes: '',
    params: createTemplateParams(chemistry, cellCount),
  };
}

/** Returns a value for each empty parameter that the template can fill. */
export function suggestMissingParams({ chemistry, cellCount, params }) {
  const template = createTemplateParams(chemistry, cellCount);
  const cellLimits = {
    cellOverVoltV: params.cellOverVoltV ?? template.cellOverVoltV,
    cellUnderVoltV: params.cellUnderVoltV ?? template.cellUnderVoltV,
  };
  const suggestions = {
    ...template,
    ...derivePackLimits(cellLimits, cellCount),
    shortCircuitA: multiplyLimit(
      'shortCircuitA',
      params.dischargeOverCurrentA,
      SHORT_CIRCUIT_FACTOR,
    ),
  };
  return Object.fromEntries(
    PARAMETER_KEYS.filter(
      key => params[key] === null && suggestions[key] !== null,
    ).map(key => [key, suggestions[key]]),
  );
}
