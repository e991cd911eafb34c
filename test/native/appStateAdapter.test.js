import { AppState } from 'react-native';
import { createAppStateAdapter } from '../../src/native/appStateAdapter';

let listener;
let unsubscribe;

beforeEach(() => {
  AppState.addEventListener.mockClear();
  AppState.currentState = 'active';
  listener = jest.fn();
  unsubscribe = createAppStateAdapter().subscribe(listener);
});

function emitStates(states) {
  const [, handleChange] = AppState.addEventListener.mock.lastCall;
  states.forEach(state => handleChange(state));
}

test('reports leaving and returning once each', () => {
  emitStates(['inactive', 'background', 'inactive', 'active']);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('treats the iOS state inactive as foreground', () => {
  emitStates(['inactive', 'active']);

  expect(listener).not.toHaveBeenCalled();
});

test('removes its subscription on unsubscribe', () => {
  const [{ value: subscription }] = AppState.addEventListener.mock.results;

  unsubscribe();

  expect(subscription.remove).toHaveBeenCalledTimes(1);
});
