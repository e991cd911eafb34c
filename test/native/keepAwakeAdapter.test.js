import * as KeepAwake from '@sayem314/react-native-keep-awake';
import { createKeepAwakeAdapter } from '../../src/native/keepAwakeAdapter';

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

test.each([
  ['activate', 'activateKeepAwake'],
  ['deactivate', 'deactivateKeepAwake'],
])('%s calls %s', (method, libraryFunction) => {
  createKeepAwakeAdapter()[method]();

  expect(KeepAwake[libraryFunction]).toHaveBeenCalledTimes(1);
});
