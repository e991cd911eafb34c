import { range } from 'd3-array';
import { validateProfile } from '../../../src/domain/profile/profileSchema';
import {
  createTemplateParams,
  createTemplateProfile,
  suggestMissingParams,
} from '../../../src/domain/profile/templates';
import { buildProfile } from '../../support/buildProfile';

const CHEMISTRY_NAMES = ['LFP', 'NMC', 'LTO'];

test.each([
  ['cellOverVoltV', [3.65, 4.2, 2.7]],
  ['cellOverVoltReleaseV', [3.4, 4.1, 2.4]],
  ['cellUnderVoltV', [2.6, 2.8, 1.8]],
  ['cellUnderVoltReleaseV', [3.1, 3.2, 2]],
  ['packOverVoltV', [47.45, 54.6, 35.1]],
  ['packUnderVoltV', [33.8, 36.4, 23.4]],
  ['chargeUnderTempC', [1, 0, 0]],
  ['chargeOverTempC', [45, 45, 45]],
  ['dischargeUnderTempC', [-20, -20, -20]],
  ['dischargeOverTempC', [55, 60, 60]],
  ['balanceStartV', [3.4, 3.8, 2.5]],
  ['balanceDeltaMv', [15, 10, 10]],
  ['protectionDelayMs', [2000, 2000, 2000]],
])('%s of 13 LFP, NMC and LTO cells is %p', (key, expected) => {
  expect(
    CHEMISTRY_NAMES.map(name => createTemplateParams(name, 13)[key]),
  ).toEqual(expected);
});

test('a new profile lacks only its name, capacity and currents', () => {
  const errors = validateProfile(createTemplateProfile('LFP', 16));

  expect(Object.keys(errors).sort()).toEqual([
    'capacityAh',
    'chargeOverCurrentA',
    'dischargeOverCurrentA',
    'name',
    'shortCircuitA',
  ]);
});

test.each(CHEMISTRY_NAMES)(
  'the completed %s template is valid for every cell count',
  chemistry => {
    const errors = range(1, 33).flatMap(cellCount =>
      Object.values(validateProfile(buildProfile({ chemistry, cellCount }))),
    );

    expect(errors).toEqual([]);
  },
);

test.each([null, NaN, 0, 4.5, 40])(
  'pack limits stay empty for a cellCount of %p',
  cellCount => {
    expect(createTemplateParams('LFP', cellCount)).toMatchObject({
      packOverVoltV: null,
      packUnderVoltV: null,
    });
  },
);

test.each([
  ['nothing for a value of 0', { chargeUnderTempC: 0 }, {}],
  ['the template value', { balanceDeltaMv: null }, { balanceDeltaMv: 15 }],
  ['5 × the discharge limit', { shortCircuitA: null }, { shortCircuitA: 500 }],
  [
    'a pack limit from the profile’s own cell limit',
    { cellOverVoltV: 3.55, packOverVoltV: null },
    { packOverVoltV: 56.8 },
  ],
  [
    'no current without a rating',
    { dischargeOverCurrentA: null, shortCircuitA: null },
    {},
  ],
])('the fill action suggests %s', (_, params, expected) => {
  expect(suggestMissingParams(buildProfile({ params }))).toEqual(expected);
});
