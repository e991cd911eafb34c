import { connectDevice } from '../slices/connectionSlice';
import { readIdentity, saveConnectedDevice } from '../slices/devicesSlice';
import { runAndReport } from '../slices/messageSlice';
import { addReading } from '../slices/readingsSlice';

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
}
