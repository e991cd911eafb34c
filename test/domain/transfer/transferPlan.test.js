import { resolveRestoreSettings } from '../../../src/domain/transfer/targetSettings';
import {
  createTransferPlan,
  findMismatches,
  listRequiredConfirmations,
} from '../../../src/domain/transfer/transferPlan';
import {
  buildDeviceSettings,
  buildAbsentSettings,
} from '../../support/buildDeviceSettings';
import { buildProfile } from '../../support/buildProfile';
import { buildReview } from '../../support/buildReview';
import { buildStatus } from '../../support/buildStatus';

function planParams(params, board) {
  return buildReview({ profile: { params }, board }).plan;
}

function createSoc100Board(soc100V, allowEqual) {
  return {
    values: { soc100V },
    orderRules: [
      { lowerKey: 'soc100V', upperKey: 'cellOverVoltV', allowEqual },
    ],
  };
}

test('opens no write on a board that matches', () => {
  expect(planParams()).toEqual({
    changes: [],
    matchingKeys: expect.arrayContaining(Object.keys(buildProfile().params)),
    opensWrite: false,
    errors: [],
    warnings: [],
  });
});

test('lowers the release from 60 to 40 °C before the limit from 70 to 45 °C', () => {
  const values = { chargeOverTempC: 70, chargeOverTempReleaseC: 60 };

  expect(planParams({}, { values }).changes).toEqual([
    { key: 'chargeOverTempReleaseC', oldValue: 60, newValue: 40 },
    { key: 'chargeOverTempC', oldValue: 70, newValue: 45 },
  ]);
});

test('lists the value that the board will hold', () => {
  expect(planParams({ chargeOverCurrentA: 40.126 }).changes).toEqual([
    { key: 'chargeOverCurrentA', oldValue: 50, newValue: 40.13 },
  ]);
});

test.each([true, false])(
  'after a failure, an empty diff opens a write if requiresCommit (%p)',
  requiresCommit => {
    const { plan } = buildReview({
      board: { requiresCommit },
      hasPartialSettings: true,
    });

    expect(plan.opensWrite).toBe(requiresCommit);
  },
);

describe('errors', () => {
  test('a read-only board', () => {
    expect(planParams({}, { isWritable: false }).errors).toEqual([
      { type: 'readOnly' },
    ]);
  });

  test('a different cell count', () => {
    expect(planParams({}, { cellCount: 15 }).errors).toEqual([
      { type: 'cellCount', targetCellCount: 16, deviceCellCount: 15 },
    ]);
  });

  test.each([
    ['NMC', 'LFP', 'cellOverVoltV', 4.2],
    ['LTO', 'LFP', 'cellUnderVoltV', 1.8],
    ['LFP', 'LTO', 'cellOverVoltV', 3.65],
    ['NMC', 'LTO', 'cellOverVoltV', 4.2],
    ['LTO', 'NMC', 'cellUnderVoltV', 1.8],
  ])(
    'an %s profile on an %s board',
    (chemistry, deviceChemistry, key, value) => {
      const { plan } = buildReview({
        profile: { chemistry },
        board: { values: buildProfile({ chemistry: deviceChemistry }).params },
      });

      expect(plan.errors).toMatchObject([
        { type: 'unsafeForChemistry', deviceChemistry, key, value },
      ]);
    },
  );

  test('400 A for a register that ends at 327.67 A', () => {
    const key = 'chargeOverCurrentA';
    const ranges = { [key]: { min: 0.01, max: 327.67, step: 0.01 } };

    expect(planParams({ [key]: 400 }, { ranges }).errors).toEqual([
      { type: 'outOfRange', key, value: 400, min: 0.01, max: 327.67 },
    ]);
  });

  test('a dependent setting outside its range', () => {
    const key = 'chargeOverTempReleaseC';
    const ranges = { [key]: { min: 30, max: 80, step: 0.1 } };

    expect(
      planParams({ chargeOverTempC: 32 }, { ranges }).errors,
    ).toMatchObject([{ type: 'outOfRange', key, value: 27 }]);
  });

  test('two releases that cross', () => {
    expect(
      planParams({ chargeUnderTempC: 20, chargeOverTempC: 28 }).errors,
    ).toMatchObject([
      {
        type: 'orderConflict',
        lower: { key: 'chargeUnderTempReleaseC', value: 25 },
        upper: { key: 'chargeOverTempReleaseC', value: 23 },
      },
    ]);
  });

  test.each([
    [false, 1],
    [true, 0],
  ])(
    'equal values under a board rule with allowEqual %p: %p',
    (allowEqual, errorCount) => {
      const board = createSoc100Board(3.6, allowEqual);

      expect(planParams({ cellOverVoltV: 3.6 }, board).errors).toHaveLength(
        errorCount,
      );
    },
  );

  test('none for a violated board rule that no write touches', () => {
    const board = createSoc100Board(3.7, false);

    expect(planParams({ balanceDeltaMv: 20 }, board).errors).toEqual([]);
  });

  test('a parameter that the board lacks', () => {
    expect(planParams({}, buildAbsentSettings('shortCircuitA')).errors).toEqual(
      [{ type: 'unsupported', keys: ['shortCircuitA'] }],
    );
  });

  test.each([
    [600, [{ type: 'unsupported', keys: ['shortCircuitA'] }]],
    [500, []],
  ])(
    '%p A for a read-only parameter of 500 A: %j',
    (shortCircuitA, expected) => {
      const ranges = { shortCircuitA: undefined };

      expect(planParams({ shortCircuitA }, { ranges }).errors).toEqual(
        expected,
      );
    },
  );

  test('a refused plan has no changes to execute', () => {
    const plan = planParams(
      { balanceDeltaMv: 20 },
      buildAbsentSettings('shortCircuitA'),
    );

    expect(plan).toMatchObject({ changes: [], opensWrite: false });
  });

  test('none for a restore of values that break the rules', () => {
    const values = { cellOverVoltV: 4.25, protectionDelayMs: 0 };
    const target = resolveRestoreSettings(buildDeviceSettings({ values }));

    const plan = createTransferPlan(
      target,
      buildDeviceSettings(),
      buildStatus(),
    );

    expect(plan.changes).toMatchObject([{ newValue: 4.25 }, { newValue: 0 }]);
  });
});

test.each([
  ['a match', {}, []],
  ['a change', { balanceDeltaMv: 30 }, ['changes']],
  ['another chemistry', { cellOverVoltV: 4.2 }, ['chemistry', 'changes']],
])('the confirmations for %s', (_, values, expected) => {
  expect(listRequiredConfirmations(planParams({}, { values }))).toEqual(
    expected,
  );
});

test('a value that was not read back mismatches an expected 0', () => {
  expect(findMismatches({ chargeUnderTempC: 0 }, {})).toEqual([
    { key: 'chargeUnderTempC', expected: 0, actual: null },
  ]);
});

test('a floating-point error is no mismatch', () => {
  expect(
    findMismatches({ packOverVoltV: 47.45 }, { packOverVoltV: 13 * 3.65 }),
  ).toEqual([]);
});
