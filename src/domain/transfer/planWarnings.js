import { max, min } from 'd3-array';
import { inferChemistry } from '../chemistry';
import { compareValues } from '../parameters';
import { getProfileWarnings } from '../profile/profileWarnings';

const CURRENT_LIMIT_KEYS = [
  'chargeOverCurrentA',
  'dischargeOverCurrentA',
  'shortCircuitA',
];

// The coarsest capacity register counts 0.1 Ah.
const CAPACITY_TOLERANCE_AH = 0.05;

/** For each limit: the side on which it trips, its reading, and what it stops. */
function getTripConditions(status) {
  const { cellVoltagesV, packVoltageV, currentA, temperaturesC } = status;
  return {
    cellOverVoltV: ['above', max(cellVoltagesV), 'charging'],
    cellUnderVoltV: ['below', min(cellVoltagesV), 'discharging'],
    packOverVoltV: ['above', packVoltageV, 'charging'],
    packUnderVoltV: ['below', packVoltageV, 'discharging'],
    chargeOverCurrentA: ['above', currentA, 'charging'],
    dischargeOverCurrentA: ['above', -currentA, 'discharging'],
    chargeOverTempC: ['above', max(temperaturesC), 'charging'],
    chargeUnderTempC: ['below', min(temperaturesC), 'charging'],
    dischargeOverTempC: ['above', max(temperaturesC), 'discharging'],
    dischargeUnderTempC: ['below', min(temperaturesC), 'discharging'],
  };
}

function findTripWarnings(changes, status) {
  const conditions = getTripConditions(status);
  return changes.flatMap(({ key, newValue }) => {
    const [side, reading, direction] = conditions[key] ?? [];
    if (reading === undefined) {
      return [];
    }
    const difference = compareValues(key, reading, newValue);
    const wouldTrip = side === 'above' ? difference >= 0 : difference <= 0;
    return wouldTrip
      ? [{ type: 'wouldTrip', key, value: newValue, reading, direction }]
      : [];
  });
}

function findCurrentWarnings(changes) {
  return changes
    .filter(({ key }) => CURRENT_LIMIT_KEYS.includes(key))
    .filter(({ oldValue, newValue }) => newValue > oldValue)
    .map(({ key, newValue }) => ({
      type: 'currentIncrease',
      key,
      value: newValue,
    }));
}

function findRiskyValueWarnings(changes, { chemistry, values }) {
  const messages = getProfileWarnings({ chemistry, params: values });
  return changes
    .filter(({ key }) => key in messages)
    .map(({ key, newValue }) => ({
      type: 'riskyValue',
      key,
      value: newValue,
      message: messages[key],
    }));
}

function findChemistryWarnings({ chemistry }, deviceSettings) {
  const deviceChemistry = inferChemistry(deviceSettings.values.cellOverVoltV);
  return chemistry === deviceChemistry
    ? []
    : [{ type: 'chemistryMismatch', chemistry, deviceChemistry }];
}

function findUnwrittenSettingWarnings(targetSettings, deviceSettings) {
  const warnings = [];
  const targetAh = targetSettings.capacityAh;
  const deviceAh = deviceSettings.capacityAh;
  if (
    targetAh !== null &&
    deviceAh !== null &&
    Math.abs(targetAh - deviceAh) > CAPACITY_TOLERANCE_AH
  ) {
    warnings.push({ type: 'capacityMismatch', targetAh, deviceAh });
  }
  if (deviceSettings.isBalancingEnabled === false) {
    warnings.push({ type: 'balancingDisabled' });
  }
  return warnings;
}

/** Returns the warnings of a plan, the most serious first. */
export function findWarnings(
  { changes, opensWrite },
  targetSettings,
  deviceSettings,
  status,
) {
  const { commitEffects: effects } = deviceSettings;
  return [
    ...findChemistryWarnings(targetSettings, deviceSettings),
    ...findTripWarnings(changes, status),
    ...findRiskyValueWarnings(changes, targetSettings),
    ...findCurrentWarnings(changes),
    ...findUnwrittenSettingWarnings(targetSettings, deviceSettings),
    ...(opensWrite && effects.length > 0
      ? [{ type: 'commitEffects', effects }]
      : []),
  ];
}
