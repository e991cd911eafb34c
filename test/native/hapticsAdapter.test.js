import HapticFeedback from 'react-native-haptic-feedback';
import { createHapticsAdapter } from '../../src/native/hapticsAdapter';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

test.each([
  ['success', 'notificationSuccess'],
  ['error', 'notificationError'],
  ['selection', 'selection'],
])('triggers %s as %s', (type, expected) => {
  createHapticsAdapter().trigger(type);

  expect(HapticFeedback.trigger).toHaveBeenLastCalledWith(expected);
});
