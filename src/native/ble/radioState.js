import { State } from 'react-native-ble-plx';
import { CodedError, ERROR_CODES_BY_RADIO_STATE } from '../../domain/errors';

const RADIO_STATE_TIMEOUT_MS = 5000;

const RADIO_STATES = {
  [State.PoweredOn]: 'on',
  [State.PoweredOff]: 'off',
  [State.Unauthorized]: 'unauthorized',
  [State.Unsupported]: 'unsupported',
  [State.Resetting]: 'unknown',
  [State.Unknown]: 'unknown',
};

/** Reports the present state asynchronously, then each change. Returns an unsubscribe function. */
export function subscribeRadioState(manager, listener) {
  const subscription = manager.onStateChange(
    state => listener(RADIO_STATES[state]),
    true,
  );
  return () => subscription.remove();
}

/** Resolves once the radio is on. A new manager on iOS starts in the unknown state. */
export async function waitForRadio(manager) {
  const radioState = await new Promise(resolve => {
    const timer = setTimeout(
      () => settleState('unknown'),
      RADIO_STATE_TIMEOUT_MS,
    );
    const unsubscribe = subscribeRadioState(manager, state => {
      if (state !== 'unknown') {
        settleState(state);
      }
    });

    function settleState(state) {
      clearTimeout(timer);
      unsubscribe();
      resolve(state);
    }
  });

  if (radioState === 'unknown') {
    throw new Error(
      `Radio state is unknown after ${RADIO_STATE_TIMEOUT_MS} ms`,
    );
  }
  if (radioState !== 'on') {
    throw new CodedError(
      ERROR_CODES_BY_RADIO_STATE[radioState],
      `Radio state is ${radioState}`,
    );
  }
}
