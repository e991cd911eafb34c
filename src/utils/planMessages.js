import { CHEMISTRIES } from '../domain/chemistry';
import {
  formatCount,
  formatNumber,
  formatSetting,
} from '../domain/formatValue';
import { getSetting, PARAMETER_KEYS } from '../domain/parameters';
import { getLimitKey } from '../domain/transfer/dependentSettings';

const CURRENT_LIMIT_NAMES = {
  chargeOverCurrentA: 'charge',
  dischargeOverCurrentA: 'discharge',
  shortCircuitA: 'short-circuit',
};

const COMMIT_EFFECTS = {
  clearsCounters:
    'It clears the board’s protection counters; the log keeps a copy.',
  shiftsSoc: 'The state of charge may shift until the next full charge.',
};

function getLabel(key) {
  return getSetting(key).label;
}

export function formatLabels(keys) {
  return keys.map(getLabel).join(', ');
}

function describeOrigin(key) {
  const limitKey = getLimitKey(key);
  return limitKey ? `${getLabel(key)} moves with ${getLabel(limitKey)}. ` : '';
}

function describeOrderConflict({ lower, upper, allowEqual }, formatValue) {
  const describeSide = ({ key, value }) =>
    `${getLabel(key)}, ${formatValue(key, value)}`;
  const boardSide = [lower, upper].find(
    ({ key, isChanged }) => !isChanged && !PARAMETER_KEYS.includes(key),
  );
  const advice = boardSide
    ? `Change the profile, or first set ${getLabel(boardSide.key)} in the maker’s app.`
    : `${describeOrigin(lower.key)}${describeOrigin(upper.key)}Change the profile to leave more room between them.`;
  return [
    'Two values conflict on this board',
    `${describeSide(lower)}, must ${allowEqual ? 'not exceed' : 'stay below'} ${describeSide(upper)}. ${advice}`,
  ];
}

// Each entry maps (issue, formatValue) to [title, body].
const MESSAGES = {
  invalidProfile: () => [
    'The profile is not valid',
    'Correct the marked values in the editor, then transfer it.',
  ],
  otherDevice: ({ deviceName }) => [
    'These settings belong to another device',
    `Connect to ${deviceName} to restore them.`,
  ],
  readOnly: () => [
    'This board is read-only in Cellwright',
    'Writing limits to this kind of board is not proven safe. You can monitor it and read its settings; change them in the maker’s app.',
  ],
  cellCount: ({ targetCellCount, deviceCellCount }) => [
    'The cell count differs',
    `The profile is for ${formatCount(targetCellCount, 'cell')}, but the device has ${deviceCellCount}. Use a profile for ${formatCount(deviceCellCount, 'cell')}. If the device is wrong, check the sense leads and set its cell count in the maker’s app.`,
  ],
  unsafeForChemistry: (
    { key, value, deviceChemistry, deviceLimitV },
    formatValue,
  ) => {
    const { minV, maxV } = CHEMISTRIES[deviceChemistry];
    return [
      `Not safe for ${deviceChemistry} cells`,
      `The board is set up for ${deviceChemistry} (over-voltage ${formatValue('cellOverVoltV', deviceLimitV)}). ${getLabel(key)} of ${formatValue(key, value)} is outside the ${deviceChemistry} range, ${formatValue(key, minV)} to ${formatValue(key, maxV)}. If the board is set wrongly, check the cells’ label and change its chemistry in the maker’s app first.`,
    ];
  },
  outOfRange: ({ key, value, min, max }, formatValue) => [
    `${getLabel(key)} is out of range`,
    `This board holds ${formatValue(key, min)} to ${formatValue(key, max)}, not ${formatValue(key, value)}. ${describeOrigin(key)}Change the value in the profile.`,
  ],
  orderConflict: describeOrderConflict,
  unsupported: ({ keys }) => [
    `This board does not support ${formatCount(keys.length, 'parameter')}`,
    `Cellwright cannot set: ${formatLabels(keys)}. Anything that you leave out is listed as not applied in the log and the record.`,
  ],

  chemistryMismatch: ({ chemistry, deviceChemistry }) => [
    'The chemistry differs',
    `The board is set up for ${deviceChemistry}, but these limits are for ${chemistry}. The wrong limits can destroy the cells, so check their label.`,
  ],
  wouldTrip: ({ key, value, reading, direction }, formatValue) => [
    `This will stop ${direction}`,
    `${getLabel(key)} of ${formatValue(key, value)} trips at the present reading of ${formatValue(key, reading)} and cuts the power.`,
  ],
  riskyValue: ({ key, value, message }, formatValue) => [
    `${getLabel(key)} of ${formatValue(key, value)} is risky`,
    `${message}.`,
  ],
  currentIncrease: ({ key, value }, formatValue) => [
    `The ${CURRENT_LIMIT_NAMES[key]} limit goes up`,
    `Check that the BMS, cables and fuse are rated for ${formatValue(key, value)}.`,
  ],
  capacityMismatch: ({ targetAh, deviceAh }) => [
    'The capacity differs',
    `The profile is for ${formatNumber(targetAh, 0, 2)} Ah and the board is set to ${formatNumber(deviceAh, 0, 2)} Ah, which stays as it is.`,
  ],
  balancingDisabled: () => [
    'Balancing is switched off',
    'The balancing values take effect once you switch it on in the maker’s app.',
  ],
  commitEffects: ({ effects }) => [
    'Saving has side effects',
    effects.map(effect => COMMIT_EFFECTS[effect]).join(' '),
  ],
};

/** Maps an error or a warning of a plan to the `{title, body}` that users see. */
export function describePlanIssue(issue, tempUnit) {
  const formatValue = (key, value) => formatSetting(key, value, tempUnit);
  const [title, body] = MESSAGES[issue.type](issue, formatValue);
  return { title, body };
}
