import {
  combineSlices,
  configureStore,
  createListenerMiddleware,
} from '@reduxjs/toolkit';
import { addAlarmListener } from './listeners/alarmListener';
import { addDeviceListener } from './listeners/deviceListener';
import { addPollingListener } from './listeners/pollingListener';
import { addTerminatedLogListener } from './listeners/terminatedLogListener';
import { queryApi } from './queries/queryApi';
import { appSlice } from './slices/appSlice';
import { batchSlice } from './slices/batchSlice';
import { connectionSlice } from './slices/connectionSlice';
import { devicesSlice } from './slices/devicesSlice';
import { messageSlice } from './slices/messageSlice';
import { profilesSlice } from './slices/profilesSlice';
import { radioSlice } from './slices/radioSlice';
import { readingsSlice } from './slices/readingsSlice';
import { scanSlice } from './slices/scanSlice';
import { settingsSlice } from './slices/settingsSlice';
import { transferSlice } from './slices/transferSlice';

const reducer = combineSlices(
  appSlice,
  batchSlice,
  connectionSlice,
  devicesSlice,
  messageSlice,
  profilesSlice,
  radioSlice,
  readingsSlice,
  scanSlice,
  settingsSlice,
  transferSlice,
  queryApi,
);

export function createStore(services) {
  const listeners = createListenerMiddleware({ extra: services });
  addAlarmListener(listeners);
  addDeviceListener(listeners);
  addPollingListener(listeners);
  addTerminatedLogListener(listeners);

  return configureStore({
    reducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both development checks would walk an hour of readings on each action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(queryApi.middleware),
  });
}
