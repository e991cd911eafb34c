import {
  getDeviceName,
  listIdentityFields,
} from '../../src/utils/formatDevice';
import { buildDevice } from '../support/buildDevice';

test.each([
  [{ nickname: 'Van', name: 'JBD' }, 'Van'],
  [{ nickname: '', name: 'JBD' }, 'JBD'],
  [{ nickname: null, name: '' }, 'Unnamed device'],
  [undefined, 'Unnamed device'],
])('the name of %j is %s', (device, expected) => {
  expect(getDeviceName(device)).toBe(expected);
});

test('lists only the identity fields that the board reported', () => {
  const fields = listIdentityFields(
    buildDevice({ model: null, serialNumber: null }),
  );

  expect(fields.map(([label]) => label)).toEqual([
    'Maker',
    'Firmware',
    'Bluetooth ID',
  ]);
});
