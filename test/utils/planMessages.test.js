import { describePlanIssue } from '../../src/utils/planMessages';
import { buildAbsentSettings } from '../support/buildDeviceSettings';
import { buildReview } from '../support/buildReview';

function describeFirstIssue(options, tempUnit = 'C') {
  const { errors, warnings } = buildReview(options).plan;
  const { title, body } = describePlanIssue(errors[0] ?? warnings[0], tempUnit);
  return `${title}. ${body}`;
}

test.each([
  [{ isWritable: false }, /read-only.*maker’s app/],
  [{ cellCount: 15 }, /for 16 cells, but the device has 15.*check the sense/],
  [
    { values: { cellOverVoltV: 2.7 } },
    /LTO.*3\.650 V is outside.*1\.500 V to 2\.900 V.*set wrongly/,
  ],
  [
    buildAbsentSettings('packOverVoltV', 'shortCircuitA'),
    /2 parameters.*Pack over-voltage, Short circuit/,
  ],
  [{ values: { cellOverVoltV: 4.2 } }, /set up for NMC.*are for LFP/],
  [{ capacityAh: 280 }, /for 100 Ah.*set to 280 Ah/],
  [{ isBalancingEnabled: false }, /Balancing is switched off/],
  [
    {
      values: { balanceDeltaMv: 30 },
      commitEffects: ['clearsCounters', 'shiftsSoc'],
    },
    /protection counters.*state of charge/,
  ],
])('a board with %j gives %s', (board, expected) => {
  expect(describeFirstIssue({ board })).toMatch(expected);
});

test.each([
  [{ shortCircuitA: 2500 }, /Short circuit.*0\.01 A to 2000 A, not 2500 A/],
  [
    { chargeUnderTempC: 20, chargeOverTempC: 28 },
    /25 °C, must stay below.*23 °C.*moves with Charge under-temperature/,
  ],
  [{ packOverVoltV: 52 }, /stop charging.*52\.0 V trips.*52\.8 V/],
  [{ cellOverVoltV: 3.7 }, /3\.700 V is risky.*Above 3\.65 V/],
  [{ dischargeOverCurrentA: 150 }, /discharge limit goes up.*rated for 150 A/],
])('a profile with %j gives %s', (params, expected) => {
  expect(describeFirstIssue({ profile: { params } })).toMatch(expected);
});

test('temperatures are in the display unit', () => {
  const profile = { params: { chargeOverTempC: 20 } };

  expect(describeFirstIssue({ profile }, 'F')).toMatch(/68 °F trips.*77 °F/);
});

test.each([
  [{ type: 'invalidProfile' }, 'in the editor'],
  [{ type: 'otherDevice', deviceName: 'Van' }, 'Connect to Van'],
])('%j says what to do', (issue, expected) => {
  expect(describePlanIssue(issue, 'C').body).toContain(expected);
});
