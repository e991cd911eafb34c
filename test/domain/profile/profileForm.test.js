import {
  createFieldText,
  createFormValues,
} from '../../../src/domain/profile/profileForm';
import { castProfile } from '../../../src/domain/profile/profileSchema';
import { assertProperty, profileArbitrary } from '../../support/arbitraries';
import { getEditableFields } from '../../support/buildProfile';

test.each([
  ['cellOverVoltV', 3.4, '3.40'],
  ['cellOverVoltV', 3.655, '3.655'],
  ['packOverVoltV', 58, '58.0'],
  ['dischargeUnderTempC', -20, '-20'],
  ['chargeOverCurrentA', 1.234, '1.2340'],
  ['capacityAh', null, ''],
])('shows %s of %p as %p', (key, value, expected) => {
  expect(createFieldText(key, value)).toBe(expected);
});

test('casts the form values of any valid profile back to it', () => {
  assertProperty(profileArbitrary, profile => {
    expect(castProfile(createFormValues(profile))).toEqual(
      getEditableFields(profile),
    );
  });
});
