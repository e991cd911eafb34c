import {
  createDalyBoard,
  createJbdBoard,
  createJkBoard,
} from '../../dev/simulator';
import { createProfileFromDevice } from '../../src/domain/profile/profileFromDevice';
import { suggestMissingParams } from '../../src/domain/profile/templates';
import { describePlanIssue } from '../../src/utils/planMessages';
import {
  createSecondBoard,
  injectFaultAt,
  JbdRegister,
  listWriteRequests,
} from '../support/boards';
import { buildProfile } from '../support/buildProfile';
import { installFakeClock } from '../support/fakeClock';
import { SIMULATORS } from '../support/simulators';
import { createTransferHarness } from '../support/transferHarness';

installFakeClock();

describe.each([
  ['cellCount', () => createJbdBoard({ pack: { cellCount: 15 } }), {}],
  ['readOnly', () => createJkBoard({ variant: 'JK02_24S' }), {}],
  ['readOnly', () => createDalyBoard(), {}],
  ['invalidProfile', () => createJbdBoard(), { capacityAh: null }],
])('a %s refusal (%#)', (type, createBoard, overrides) => {
  let harness;
  let review;

  beforeEach(async () => {
    harness = await createTransferHarness(createBoard());
    review = await harness.reviewProfile(buildProfile(overrides));
  });

  test('is the only error', () => {
    expect(review.plan.errors).toMatchObject([{ type }]);
  });

  test('sends no write frame', () => {
    expect(listWriteRequests(harness.board)).toEqual([]);
  });
});

test.each([
  [
    'JBD',
    createJbdBoard,
    { dischargeOverCurrentA: 400, shortCircuitA: 900 },
    '0.01 A to 327.68 A, not 400 A',
  ],
  [
    'JBD',
    createJbdBoard,
    { chargeOverCurrentA: 400 },
    '0.01 A to 327.67 A, not 400 A',
  ],
  [
    'JBD',
    createJbdBoard,
    { protectionDelayMs: 500 },
    '1000 ms to 255000 ms, not 500 ms',
  ],
  [
    'JK',
    createJkBoard,
    { cellOverVoltReleaseV: 3.55 },
    'release, 3.550 V, must not exceed Full-charge voltage (SOC100), 3.520 V',
  ],
  [
    'JK',
    createJkBoard,
    { cellUnderVoltV: 2.7 },
    'under-voltage, 2.700 V, must stay below Empty voltage (SOC0), 2.650 V',
  ],
  [
    'JK',
    createJkBoard,
    { cellOverVoltV: 3.525 },
    '(RCV), 3.530 V, must stay below Cell over-voltage, 3.525 V',
  ],
  [
    'JK',
    createJkBoard,
    { cellUnderVoltV: 2.45 },
    'Power-off voltage, 2.500 V, must stay below Cell under-voltage, 2.450 V',
  ],
])(
  'a %s board refuses a value with one error that names both sides (%#)',
  async (_, createBoard, params, expected) => {
    const harness = await createTransferHarness(createBoard());

    const { plan } = await harness.reviewSupportedParams(
      buildProfile({
        params: { packUnderVoltV: 44, packOverVoltV: 56.5, ...params },
      }),
    );

    expect(
      plan.errors.map(error => describePlanIssue(error, 'C').body),
    ).toEqual([expect.stringContaining(expected)]);
  },
);

test.each(SIMULATORS.filter(({ isWritable }) => isWritable))(
  'a profile read from $name and sent back changes nothing',
  async ({ createBoard }) => {
    const harness = await createTransferHarness(createBoard());
    const profile = createProfileFromDevice(
      'Read',
      harness.board.id,
      await harness.readParams(),
    );
    const params = { ...profile.params, ...suggestMissingParams(profile) };

    const { plan } = await harness.reviewSupportedParams({
      ...profile,
      params,
    });

    expect(plan).toMatchObject({
      errors: [],
      warnings: [],
      changes: [],
      opensWrite: false,
    });
  },
);

test('fails if the board refuses the limit that implies its chemistry', async () => {
  const harness = await createTransferHarness(createJbdBoard());
  injectFaultAt(harness.board, JbdRegister.CELL_OVER_VOLTAGE, 'refusal', 2);

  await expect(harness.reviewProfile(buildProfile())).rejects.toMatchObject({
    code: 'REQUEST_REJECTED',
  });
});

test('refuses to restore the log of another device', async () => {
  const { database, transferProfile } = await createTransferHarness(
    createJbdBoard({ name: 'Van' }),
  );
  const log = await transferProfile(buildProfile());
  const harness = await createTransferHarness(createSecondBoard(), {
    database,
  });

  const { plan } = await harness.reviewRestoreFromLog(log.id);

  expect(plan.errors).toEqual([{ type: 'otherDevice', deviceName: 'Van' }]);
});
