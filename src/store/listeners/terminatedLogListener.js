import { dismissTerminatedLog } from '../slices/appSlice';
import { sendTransfer } from '../slices/transferSlice';

/** A verified transfer to its device ends the notice of a terminated transfer. */
export function addTerminatedLogListener(listeners) {
  listeners.startListening({
    actionCreator: sendTransfer.fulfilled,
    async effect({ payload: log }, { dispatch, getState, extra }) {
      const { terminatedLogId } = getState().app;
      if (terminatedLogId === null || log.state !== 'success') {
        return;
      }
      const [terminatedLog] = await extra.transferLogRepository.listByIds([
        terminatedLogId,
      ]);
      if (terminatedLog.deviceId === log.deviceId) {
        dispatch(dismissTerminatedLog());
      }
    },
  });
}
