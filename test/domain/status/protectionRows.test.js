import {
  listBoardOnlyKeys,
  listProtectionRows,
} from '../../../src/domain/status/protectionRows';
import {
  buildDeviceSettings,
  buildAbsentSettings,
} from '../../support/buildDeviceSettings';
import { buildProfile } from '../../support/buildProfile';

const BOARD = buildDeviceSettings(buildAbsentSettings('shortCircuitA'));

function listDifferentKeys(profile) {
  return listProtectionRows(BOARD, profile)
    .filter(({ isDifferent }) => isDifferent)
    .map(({ key }) => key);
}

test('lists a parameter that the board lacks without a value', () => {
  expect(listProtectionRows(BOARD)).toContainEqual(
    expect.objectContaining({ key: 'shortCircuitA', value: null }),
  );
});

test('marks only the row that differs from the profile', () => {
  expect(
    listDifferentKeys(buildProfile({ params: { chargeOverTempC: 50 } })),
  ).toEqual(['chargeOverTempC']);
});

test.each([
  ['no profile', undefined],
  ['an empty value', buildProfile({ params: { packOverVoltV: null } })],
  [
    'a difference below the board’s resolution',
    buildProfile({ params: { protectionDelayMs: 2500 } }),
  ],
])('marks no row for %s', (_, profile) => {
  expect(listDifferentKeys(profile)).toEqual([]);
});

test('lists the board’s settings that a profile lacks', () => {
  expect(
    listBoardOnlyKeys({ values: { cellOverVoltV: 3.65, soc0V: 2.6 } }),
  ).toEqual(['soc0V']);
});
