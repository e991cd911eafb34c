import { startStatusPolling } from '../../services/statusPolling';
import { selectIsConnected } from '../slices/connectionSlice';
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
    predicate: (action, state, previousState) =>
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
