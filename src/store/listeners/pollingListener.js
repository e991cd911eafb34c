import { startStatusPolling } from '../../services/statusPolling';
import {
  announceSettingsRead,
  selectIsConnected,
} from '../slices/connectionSlice';
import { addReading, setFreshness } from '../slices/readingsSlice';

// Leaves a healthy board 500 ms to reply before its last reading goes stale.
const MAX_POLL_PERIOD_MS = 4500;

/** Null while polling is paused. */
function selectPollPeriodMs(state) {
  const isPolling =
    selectIsConnected(state) &&
    state.app.isForeground &&
    state.transfer.phase !== 'running';
  return isPolling
    ? Math.min(state.settings.pollIntervalS * 1000, MAX_POLL_PERIOD_MS)
    : null;
}

export function addPollingListener(listeners) {
  let stopPolling = null;

  listeners.startListening({
    // A settings read can delay a poll by over 500 ms, so a poll goes ahead of it.
    predicate: (action, state, previousState) =>
      announceSettingsRead.match(action) ||
      selectPollPeriodMs(state) !== selectPollPeriodMs(previousState),
    effect(action, { dispatch, getState, extra }) {
      stopPolling?.();
      const pollPeriodMs = selectPollPeriodMs(getState());
      if (pollPeriodMs === null) {
        dispatch(setFreshness('paused'));
        return;
      }
      stopPolling = startStatusPolling(extra.link, {
        pollPeriodMs,
        onReading: reading => dispatch(addReading(reading)),
        onStale: () => dispatch(setFreshness('stale')),
      });
    },
  });
}
