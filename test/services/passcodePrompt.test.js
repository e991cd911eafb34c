import { createPasscodePrompt } from '../../src/services/passcodePrompt';

test('resolves only a passcode that is submitted after the prompt', async () => {
  const { waitForPasscode, submitPasscode } = createPasscodePrompt();
  submitPasscode('before');
  const passcodePromise = waitForPasscode();

  submitPasscode('after');

  expect(await passcodePromise).toBe('after');
});
