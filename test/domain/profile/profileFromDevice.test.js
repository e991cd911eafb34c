import { createProfileFromDevice } from '../../../src/domain/profile/profileFromDevice';
import { buildDeviceSettings } from '../../support/buildDeviceSettings';
import { buildProfile, getEditableFields } from '../../support/buildProfile';

function readProfile(values) {
  return createProfileFromDevice(
    'House bank',
    'device-1',
    buildDeviceSettings({ values }),
  );
}

test('copies the parameters, without the board’s other settings', () => {
  expect(readProfile()).toEqual({
    ...getEditableFields(buildProfile()),
    sourceDeviceId: 'device-1',
  });
});

test('keeps an invalid value', () => {
  expect(readProfile({ packUnderVoltV: 116 }).params.packUnderVoltV).toBe(116);
});

test('leaves a value that the board lacks empty', () => {
  expect(
    readProfile({ shortCircuitA: undefined }).params.shortCircuitA,
  ).toBeNull();
});

test.each([
  [2.9, 'LTO'],
  [2.901, 'LFP'],
  [3.9, 'LFP'],
  [3.901, 'NMC'],
])(
  'infers from cellOverVoltV %p that the chemistry is %s',
  (cellOverVoltV, expected) => {
    expect(readProfile({ cellOverVoltV }).chemistry).toBe(expected);
  },
);
