import { validateProfile } from '../../../src/domain/profile/profileSchema';
import { getProfileWarnings } from '../../../src/domain/profile/profileWarnings';
import { buildProfile } from '../../support/buildProfile';

describe.each([
  ['LFP', 'cellOverVoltV', 3.65, 3.651, 'Above 3.65 V, LFP cells'],
  ['NMC', 'cellOverVoltV', 4.25, 4.251, 'Above 4.25 V, NMC cells'],
  ['LTO', 'cellOverVoltV', 2.85, 2.851, 'Above 2.85 V, LTO cells'],
  ['LFP', 'chargeUnderTempC', 0, -0.1, 'below 0 °C damages LFP cells'],
  ['NMC', 'chargeUnderTempC', 0, -0.1, 'below 0 °C damages NMC cells'],
])('warning for %s %s', (chemistry, key, safeValue, riskyValue, message) => {
  const buildProfileWith = value =>
    buildProfile({ chemistry, params: { [key]: value } });

  test(`is absent at ${safeValue}`, () => {
    expect(getProfileWarnings(buildProfileWith(safeValue))).toEqual({});
  });

  test(`appears at ${riskyValue}`, () => {
    expect(getProfileWarnings(buildProfileWith(riskyValue))[key]).toContain(
      message,
    );
  });

  test('is not an error', () => {
    expect(validateProfile(buildProfileWith(riskyValue))[key]).toBeUndefined();
  });
});

test('does not warn about charging LTO cells below 0 °C', () => {
  const params = { chargeUnderTempC: -30 };

  expect(
    getProfileWarnings(buildProfile({ chemistry: 'LTO', params })),
  ).toEqual({});
});
