/** Passes a passcode from the dialog to the driver without a Redux action. */
export function createPasscodePrompt() {
  let resolvePasscode = null;
  return {
    waitForPasscode() {
      return new Promise(resolve => {
        resolvePasscode = resolve;
      });
    },

    submitPasscode(passcode) {
      resolvePasscode?.(passcode);
      resolvePasscode = null;
    },
  };
}
