import { connectDevice, selectIsConnected } from '../slices/connectionSlice';
import {
  readIdentity,
  saveConnectedDevice,
  updateDevice,
} from '../slices/devicesSlice';
import { runAndReport } from '../slices/messageSlice';
import { addReading, selectLatestReading } from '../slices/readingsSlice';

export function addDeviceListener(listeners) {
  listeners.startListening({
    actionCreator: connectDevice.fulfilled,
    async effect({ meta, payload }, { dispatch, take, cancelActiveListeners }) {
      cancelActiveListeners();
      const { id, name } = meta.arg;
      dispatch(
        runAndReport(saveConnectedDevice({ id, name, maker: payload.maker })),
      );

      // The identity requests would otherwise delay the first reading.
      await take(addReading.match);
      dispatch(readIdentity(id));
    },
  });

  listeners.startListening({
    predicate: (action, state, previousState) =>
      selectIsConnected(previousState) && !selectIsConnected(state),
    effect(action, { dispatch, getOriginalState }) {
      const state = getOriginalState();
      const reading = selectLatestReading(state);
      if (reading) {
        const changes = { lastSeenAt: new Date(reading.timeMs).toISOString() };
        dispatch(updateDevice({ id: state.readings.deviceId, changes }));
      }
    },
  });
}
