import { createBleAdapter } from '../../../src/native/ble/bleAdapter';
import { BleManager, installFakeManager, State } from './fakeBlePlx';

jest.mock('react-native-ble-plx', () => require('./fakeBlePlx'));
jest.useFakeTimers();

let manager;

beforeEach(() => {
  manager = installFakeManager();
});

test('does not construct BleManager before the first use', () => {
  createBleAdapter();

  expect(BleManager).not.toHaveBeenCalled();
});

test.each(['stopScan', 'disconnect'])(
  'does not construct BleManager for an idle %s',
  async method => {
    await createBleAdapter()[method]();

    expect(BleManager).not.toHaveBeenCalled();
  },
);

test.each([
  [State.PoweredOn, 'on'],
  [State.PoweredOff, 'off'],
  [State.Unauthorized, 'unauthorized'],
  [State.Unsupported, 'unsupported'],
  [State.Resetting, 'unknown'],
  [State.Unknown, 'unknown'],
])('reports the present state %s as %s', async (state, expected) => {
  const listener = jest.fn();
  manager.emitState(state);

  createBleAdapter().subscribeRadioState(listener);
  await jest.advanceTimersByTimeAsync(0);

  expect(listener.mock.calls).toEqual([[expected]]);
});

test('reports changes until unsubscribed', () => {
  const listener = jest.fn();
  const unsubscribe = createBleAdapter().subscribeRadioState(listener);

  manager.emitState(State.PoweredOff);
  unsubscribe();
  manager.emitState(State.PoweredOn);

  expect(listener.mock.calls).toEqual([['off']]);
});
