import { pairs } from 'd3-array';
import fc from 'fast-check';
import {
  resolveRestoreSettings,
  resolveTargetSettings,
} from '../../../src/domain/transfer/targetSettings';
import { createTransferPlan } from '../../../src/domain/transfer/transferPlan';
import {
  generateProfile,
  packArbitrary,
  sampleValues,
} from '../../support/arbitraries';
import { buildDeviceSettings } from '../../support/buildDeviceSettings';
import { buildStatus } from '../../support/buildStatus';

const CHAINS = [
  ...[
    ['cell', 'Volt', 'V'],
    ['pack', 'Volt', 'V'],
    ['charge', 'Temp', 'C'],
    ['discharge', 'Temp', 'C'],
  ].map(([subject, quantity, unit]) => [
    `${subject}Under${quantity}${unit}`,
    `${subject}Under${quantity}Release${unit}`,
    `${subject}Over${quantity}Release${unit}`,
    `${subject}Over${quantity}${unit}`,
  ]),
  ['dischargeOverCurrentA', 'shortCircuitA'],
];

function isOrdered(values) {
  return CHAINS.flatMap(chain => pairs(chain)).every(
    ([lowerKey, upperKey]) => values[lowerKey] < values[upperKey],
  );
}

// A valid profile with narrower ranges is refused, because its releases cross.
function hasRoomForReleases({ cellCount, params }) {
  const cellHysteresisV =
    params.cellOverVoltV -
    params.cellOverVoltReleaseV +
    params.cellUnderVoltReleaseV -
    params.cellUnderVoltV;
  return (
    params.packOverVoltV - params.packUnderVoltV >
      cellCount * cellHysteresisV &&
    params.chargeOverTempC - params.chargeUnderTempC > 10 &&
    params.dischargeOverTempC - params.dischargeUnderTempC > 10
  );
}

function planTarget(values, resolveTarget) {
  const deviceSettings = buildDeviceSettings({ values });
  const target = resolveTarget(deviceSettings);
  return createTransferPlan(
    target,
    { ...deviceSettings, cellCount: target.cellCount },
    buildStatus(),
  );
}

/** The board's values before the first write and after each one. */
function listStates(initialValues, { changes }) {
  const states = [initialValues];
  for (const { key, newValue } of changes) {
    states.push({ ...states.at(-1), [key]: newValue });
  }
  return states;
}

function createTransfer([oldProfile, profile]) {
  const { values } = resolveTargetSettings(
    oldProfile,
    buildDeviceSettings(),
    Object.keys(oldProfile.params),
  );
  const plan = planTarget(values, board =>
    resolveTargetSettings(profile, board),
  );
  return { profile, plan, states: listStates(values, plan) };
}

const TRANSFERS = sampleValues(
  packArbitrary.chain(pack => {
    const profileArbitrary = generateProfile(pack).filter(hasRoomForReleases);
    return fc.tuple(profileArbitrary, profileArbitrary);
  }),
  200,
).map(createTransfer);

test('most generated pairs of profiles give a plan', () => {
  const plannedCount = TRANSFERS.filter(({ plan }) => plan.opensWrite).length;

  expect(plannedCount / TRANSFERS.length).toBeGreaterThan(0.8);
});

test('limits and releases are ordered after every write', () => {
  const states = TRANSFERS.flatMap(transfer => transfer.states.slice(1));

  expect(states.find(values => !isOrdered(values))).toBeUndefined();
});

test('limits and releases are ordered after every write of a restore from any interruption', () => {
  const restoreStates = TRANSFERS.flatMap(({ states }) => {
    const target = resolveRestoreSettings(
      buildDeviceSettings({ values: states[0] }),
    );
    return states.slice(1).flatMap(values =>
      listStates(
        values,
        planTarget(values, () => target),
      ),
    );
  });

  expect(restoreStates.find(values => !isOrdered(values))).toBeUndefined();
});

test('a re-send after any interruption reaches the same values', () => {
  for (const { profile, plan, states } of TRANSFERS) {
    const interruptedKeys = plan.changes.map(({ key }) => key);
    for (const values of states) {
      const resendPlan = planTarget(values, board =>
        resolveTargetSettings(profile, board, interruptedKeys),
      );

      expect(listStates(values, resendPlan).at(-1)).toEqual(states.at(-1));
    }
  }
});
