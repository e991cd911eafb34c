import { buildReview } from '../../support/buildReview';
import { buildCellVoltages } from '../../support/buildStatus';

function listWarnings(params, options) {
  return buildReview({ profile: { params }, ...options }).plan.warnings;
}

describe.each([
  [
    'cellOverVoltV',
    3.5,
    'charging',
    { cellVoltagesV: buildCellVoltages({ 7: 3.5 }) },
  ],
  [
    'cellUnderVoltV',
    3,
    'discharging',
    { cellVoltagesV: buildCellVoltages({ 7: 3 }) },
  ],
  ['packOverVoltV', 56, 'charging', { packVoltageV: 56 }],
  ['packUnderVoltV', 46, 'discharging', { packVoltageV: 46 }],
  ['chargeOverCurrentA', 10, 'charging', { currentA: 10 }],
  ['dischargeOverCurrentA', 40, 'discharging', { currentA: -40 }],
  ['chargeOverTempC', 40, 'charging', { temperaturesC: [20, 40] }],
  ['chargeUnderTempC', 5, 'charging', { temperaturesC: [5, 20] }],
  ['dischargeOverTempC', 40, 'discharging', { temperaturesC: [20, 40] }],
  ['dischargeUnderTempC', 0, 'discharging', { temperaturesC: [0, 20] }],
])('a new %s of %p', (key, value, direction, status) => {
  test(`warns that ${direction} stops at an equal reading`, () => {
    expect(listWarnings({ [key]: value }, { status })).toEqual([
      { type: 'wouldTrip', key, value, reading: value, direction },
    ]);
  });

  test('gives no warning on a healthy pack', () => {
    expect(listWarnings({ [key]: value })).toEqual([]);
  });
});

test('gives no trip warning for a temperature without a probe', () => {
  expect(
    listWarnings({ chargeUnderTempC: 5 }, { status: { temperaturesC: [] } }),
  ).toEqual([]);
});

test.each([
  ['chargeOverCurrentA', 51],
  ['dischargeOverCurrentA', 101],
  ['shortCircuitA', 501],
])('warns when %s rises', (key, value) => {
  expect(listWarnings({ [key]: value })).toEqual([
    { type: 'currentIncrease', key, value },
  ]);
});

test('warns when a risky value is written', () => {
  expect(listWarnings({ chargeUnderTempC: -5 })).toMatchObject([
    { type: 'riskyValue', key: 'chargeUnderTempC', value: -5 },
  ]);
});

test.each([
  [
    { values: { cellOverVoltV: 4.2 } },
    { type: 'chemistryMismatch', chemistry: 'LFP', deviceChemistry: 'NMC' },
  ],
  [
    { capacityAh: 280 },
    { type: 'capacityMismatch', targetAh: 100, deviceAh: 280 },
  ],
  [{ isBalancingEnabled: false }, { type: 'balancingDisabled' }],
])('warns about a board with %j', (board, expected) => {
  expect(listWarnings({}, { board })).toEqual([expected]);
});

test.each([
  { capacityAh: null },
  { capacityAh: 100.01 },
  { isBalancingEnabled: null },
  { commitEffects: ['shiftsSoc'] },
])('gives no warning for a matching board with %j', board => {
  expect(listWarnings({}, { board })).toEqual([]);
});

test('warns about the side effects of saving a change', () => {
  const effects = ['clearsCounters', 'shiftsSoc'];

  expect(
    listWarnings({ balanceDeltaMv: 20 }, { board: { commitEffects: effects } }),
  ).toEqual([{ type: 'commitEffects', effects }]);
});
