import {
  findRecordDetails,
  isRestorable,
  listLogRows,
} from '../../../src/domain/transfer/transferLog';
import { buildAbsentSettings } from '../../support/buildDeviceSettings';
import { buildInterruptedLog, buildLog } from '../../support/buildLog';
import { buildReview } from '../../support/buildReview';

function findRow(log, key) {
  return listLogRows(log).find(row => row.key === key);
}

test('a written value has its before, requested and read-back values', () => {
  expect(findRow(buildLog(), 'cellOverVoltV')).toEqual({
    key: 'cellOverVoltV',
    before: 3.75,
    requested: 3.65,
    target: 3.65,
    readBack: 3.65,
    outcome: 'changed',
  });
});

test('the other 15 parameters are unchanged', () => {
  const outcomes = listLogRows(buildLog()).map(({ outcome }) => outcome);

  expect(outcomes).toEqual(['changed', ...Array(15).fill('unchanged')]);
});

test('a quantized value keeps the requested value beside its target', () => {
  const review = buildReview({
    profile: { params: { protectionDelayMs: 3500 } },
  });

  expect(findRow(buildLog({ review }), 'protectionDelayMs')).toMatchObject({
    requested: 3500,
    target: 3000,
    outcome: 'changed',
  });
});

test('a dependent setting has a row when it is written', () => {
  const review = buildReview({ profile: { params: { chargeOverTempC: 50 } } });

  expect(findRow(buildLog({ review }), 'chargeOverTempReleaseC')).toMatchObject(
    { before: 35, requested: 45, outcome: 'changed' },
  );
});

test('a parameter that was left out is omitted', () => {
  const review = buildReview({
    board: buildAbsentSettings('shortCircuitA'),
    omittedKeys: ['shortCircuitA'],
  });

  expect(findRow(buildLog({ review }), 'shortCircuitA')).toMatchObject({
    requested: 500,
    readBack: null,
    outcome: 'omitted',
  });
});

test('a value without a read-back is unverified', () => {
  expect(findRow(buildInterruptedLog(), 'cellOverVoltV').outcome).toBe(
    'unverified',
  );
});

test.each([
  ['in the plan', 'cellOverVoltV'],
  ['outside the plan', 'packOverVoltReleaseV'],
])('a different read-back of a setting %s is a mismatch', (_, key) => {
  expect(findRow(buildLog({ readBackValues: { [key]: 0 } }), key).outcome).toBe(
    'mismatch',
  );
});

test.each([
  ['a success', buildLog(), true],
  ['a success without changes', buildLog({ changedParams: [] }), false],
  ['a failure during the writes', buildInterruptedLog(), true],
  [
    'a failure before them',
    buildInterruptedLog({ mayBePartial: false }),
    false,
  ],
])('isRestorable of %s', (_, log, expected) => {
  expect(isRestorable(log)).toBe(expected);
});

test('the record details come from the last log that has any', () => {
  const logs = [{ site: 'A' }, { site: 'B' }, null].map(recordDetails =>
    buildLog({ recordDetails }),
  );

  expect(findRecordDetails(logs)).toEqual({ site: 'B' });
});
