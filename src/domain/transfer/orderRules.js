import { compareValues } from '../parameters';

// Each chain ascends strictly, on every board. A key that a board lacks is skipped.
const COMMON_CHAINS = [
  [
    'cellUnderVoltV',
    'cellUnderVoltReleaseV',
    'cellOverVoltReleaseV',
    'cellOverVoltV',
  ],
  [
    'packUnderVoltV',
    'packUnderVoltReleaseV',
    'packOverVoltReleaseV',
    'packOverVoltV',
  ],
  [
    'chargeUnderTempC',
    'chargeUnderTempReleaseC',
    'chargeOverTempReleaseC',
    'chargeOverTempC',
  ],
  [
    'dischargeUnderTempC',
    'dischargeUnderTempReleaseC',
    'dischargeOverTempReleaseC',
    'dischargeOverTempC',
  ],
  ['dischargeOverCurrentA', 'shortCircuitA'],
];

function listCommonRules(values) {
  return COMMON_CHAINS.flatMap(chain => {
    const keys = chain.filter(key => key in values);
    return keys
      .slice(1)
      .map((upperKey, index) => ({ lowerKey: keys[index], upperKey }));
  });
}

/** Returns the common rules and `boardRules` that `values` violates. */
export function findViolatedRules(values, boardRules) {
  return [...listCommonRules(values), ...boardRules].filter(
    ({ lowerKey, upperKey, allowEqual }) => {
      const difference = compareValues(
        lowerKey,
        values[lowerKey],
        values[upperKey],
      );
      return allowEqual ? difference > 0 : difference >= 0;
    },
  );
}

/**
 * Increases are written from the highest down, then decreases from the lowest
 * up. A rule that holds before and after then also holds after each write.
 */
export function sortInWriteOrder(changes) {
  const increases = changes.filter(change => change.newValue > change.oldValue);
  const decreases = changes.filter(change => change.newValue < change.oldValue);
  return [
    ...increases.sort((left, right) => right.newValue - left.newValue),
    ...decreases.sort((left, right) => left.newValue - right.newValue),
  ];
}
