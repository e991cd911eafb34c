import {
  createUnknownAlarmKey,
  listStartedAlarms,
} from '../../../src/domain/alarms';
import { describeAlarms } from '../../../src/domain/status/alarmText';
import { buildCellVoltages, buildStatus } from '../../support/buildStatus';

function listDetails(overrides, tempUnit = 'C') {
  return describeAlarms(buildStatus(overrides), tempUnit).map(
    ({ detail }) => detail,
  );
}

test.each([
  ['cellUnderVoltage', 'Cell 7 is at 2.480 V.'],
  ['cellOverVoltage', 'Cell 12 is at 3.700 V.'],
  ['cellVoltageDifference', 'The gap between cells 7 and 12 is at 1220 mV.'],
  ['packUnderVoltage', 'The pack is at 52.8 V.'],
  ['dischargeOverCurrent', 'The current is at −12.4 A.'],
  ['socLow', 'The charge is at 82 %.'],
  ['chargeOverTemperature', 'The hottest probe is at 25.0 °C.'],
  ['chargeUnderTemperature', 'The coldest probe is at 23.0 °C.'],
  ['fetOverTemperature', 'The switch probe is at 91.0 °C.'],
  ['temperatureDifference', 'The pack is at 23.0 °C to 25.0 °C.'],
  ['shortCircuit', ''],
])('describes %s as %p', (alarmKey, expected) => {
  const details = listDetails({
    alarms: [alarmKey],
    cellVoltagesV: buildCellVoltages({ 7: 2.48, 12: 3.7 }),
    mosfetTemperatureC: 91,
  });

  expect(details).toEqual([expected]);
});

test('gives a temperature in the display unit', () => {
  expect(listDetails({ alarms: ['chargeOverTemperature'] }, 'F')).toEqual([
    'The hottest probe is at 77.0 °F.',
  ]);
});

test.each([
  'chargeOverTemperature',
  'chargeUnderTemperature',
  'fetOverTemperature',
  'temperatureDifference',
])('gives no value for %s without a probe', alarmKey => {
  expect(listDetails({ alarms: [alarmKey], temperaturesC: [] })).toEqual(['']);
});

test.each([
  [false, true, 'Charge is off.'],
  [true, false, 'Discharge is off.'],
  [false, false, 'Charge and discharge are off.'],
])(
  'adds the switch states %p, %p to the first fault only',
  (chargeFetOn, dischargeFetOn, expected) => {
    const alarms = ['shortCircuit', 'frontEndError'];

    expect(listDetails({ alarms, chargeFetOn, dischargeFetOn })).toEqual([
      expected,
      '',
    ]);
  },
);

test('does not attribute an open switch to a notice', () => {
  expect(
    listDetails({ alarms: ['factoryPasscode'], chargeFetOn: false }),
  ).toEqual(['']);
});

test('orders alarms by severity', () => {
  const status = buildStatus({
    alarms: ['factoryPasscode', 'socLowWarning', 'shortCircuit'],
  });

  expect(describeAlarms(status, 'C').map(({ severity }) => severity)).toEqual([
    'fault',
    'warning',
    'notice',
  ]);
});

test('shows an unknown alarm bit as a fault', () => {
  const status = buildStatus({ alarms: [createUnknownAlarmKey(14)] });

  expect(describeAlarms(status, 'C')).toMatchObject([
    { label: 'Unknown alarm (flag 14)', severity: 'fault' },
  ]);
});

test('neither a continuing alarm nor a notice counts as started', () => {
  expect(
    listStartedAlarms(
      ['socLow'],
      ['socLow', 'factoryPasscode', 'shortCircuit'],
    ),
  ).toEqual(['shortCircuit']);
});
