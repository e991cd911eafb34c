import { quantizeValue } from '../../../src/domain/transfer/deviceRange';
import {
  resolveRestoreSettings,
  resolveTargetSettings,
} from '../../../src/domain/transfer/targetSettings';
import {
  buildDeviceSettings,
  buildAbsentSettings,
} from '../../support/buildDeviceSettings';
import { buildProfile } from '../../support/buildProfile';
import { buildReview } from '../../support/buildReview';

function resolveValues(params, board, interruptedKeys) {
  return resolveTargetSettings(
    buildProfile({ params }),
    buildDeviceSettings(board),
    interruptedKeys,
  ).values;
}

test('includes no dependent setting while its limit is unchanged', () => {
  expect(resolveValues()).toEqual(buildProfile().params);
});

test.each([
  [{ chargeOverTempC: 50 }, { chargeOverTempReleaseC: 45 }],
  [{ chargeUnderTempC: 3 }, { chargeUnderTempReleaseC: 8 }],
  [{ dischargeOverTempC: 60 }, { dischargeOverTempReleaseC: 55 }],
  [{ dischargeUnderTempC: -5 }, { dischargeUnderTempReleaseC: 0 }],
  [{ packOverVoltV: 58 }, { packOverVoltReleaseV: 54 }],
  [{ packUnderVoltV: 42 }, { packUnderVoltReleaseV: 50 }],
  [
    { protectionDelayMs: 5000 },
    {
      cellUnderVoltDelayMs: 5000,
      packOverVoltDelayMs: 5000,
      packUnderVoltDelayMs: 5000,
    },
  ],
])('a change to %j also sets %j', (params, dependentValues) => {
  expect(resolveValues(params)).toEqual({
    ...buildProfile({ params }).params,
    ...dependentValues,
  });
});

test('includes no dependent setting that the board lacks', () => {
  const board = buildAbsentSettings('chargeOverTempReleaseC');

  expect(resolveValues({ chargeOverTempC: 50 }, board)).not.toHaveProperty(
    'chargeOverTempReleaseC',
  );
});

test.each(['chargeOverTempC', 'chargeOverTempReleaseC'])(
  'includes the release of a matching limit after an interrupted write of %s',
  key => {
    expect(resolveValues({}, {}, [key]).chargeOverTempReleaseC).toBe(40);
  },
);

test('keeps a value that the board holds between two steps of its range', () => {
  const board = { ranges: { shortCircuitA: { steps: [440, 670] } } };

  expect(resolveValues({}, board).shortCircuitA).toBe(500);
});

test('omitting a limit omits its dependent settings', () => {
  const { plan } = buildReview({
    profile: { params: { protectionDelayMs: 5000 } },
    omittedKeys: ['protectionDelayMs'],
  });

  expect(plan).toMatchObject({ changes: [], errors: [] });
});

test.each([
  ['cellOverVoltV', 4.02, { min: 0, max: 5, step: 0.001 }, 4.02],
  ['packOverVoltV', 47.954, { min: 0, max: 99, step: 0.01 }, 47.95],
  ['packOverVoltV', 47.956, { min: 0, max: 99, step: 0.01 }, 47.96],
  ['chargeUnderTempC', -0.4, { min: -40, max: 99, step: 1 }, 0],
  [
    'protectionDelayMs',
    2999,
    { min: 1000, max: 9000, step: 1000, roundsDown: true },
    2000,
  ],
  ['shortCircuitA', 669, { steps: [440, 670] }, 440],
  ['shortCircuitA', 670, { steps: [440, 670] }, 670],
])('%s of %p in %j is held as %p', (key, value, range, expected) => {
  expect(quantizeValue(key, value, range)).toBe(expected);
});

test.each([439, 671])('%p A outside the steps is not clamped', value => {
  expect(quantizeValue('shortCircuitA', value, { steps: [440, 670] })).toBe(
    value,
  );
});

test('a restore targets the writable values of the backup', () => {
  const backup = buildDeviceSettings({ values: { powerOffV: 2.5 } });

  expect(resolveRestoreSettings(backup).values).toEqual(
    buildDeviceSettings().values,
  );
});

test.each([
  ['reverts an interrupted change that was written', [[70, 45]], 70],
  ['ignores an interrupted change that was not written', [[70, 50]], 45],
  [
    'reverts consecutive interrupted changes',
    [
      [60, 45],
      [70, 60],
    ],
    70,
  ],
])('a restore %s', (_, valuePairs, expected) => {
  const key = 'chargeOverTempC';
  const changes = valuePairs.map(([oldValue, newValue]) => ({
    key,
    oldValue,
    newValue,
  }));

  const { values } = resolveRestoreSettings(buildDeviceSettings(), changes);

  expect(values[key]).toBe(expected);
});
