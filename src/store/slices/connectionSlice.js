import {
  createAction,
  createSelector,
  createSlice,
  nanoid,
} from '@reduxjs/toolkit';
import { CodedError, ErrorCode } from '../../domain/errors';
import { createThunk } from '../createThunk';
import { saveIdentity, selectKnownDevice } from './devicesSlice';
import { requirePermission } from './radioSlice';

export const connectDevice = createThunk(
  'connection/connect',
  async ({ id, maker }, { dispatch, getState, extra, requestId }) => {
    const { link, passcodePrompt, transferLogRepository } = extra;
    await dispatch(requirePermission());
    const interruptedLog = await transferLogRepository.findInterrupted(id);
    if (getState().connection.connectionId !== requestId) {
      throw new CodedError(
        ErrorCode.CONNECTION_CANCELLED,
        `Connection to ${id} was cancelled before it started`,
      );
    }
    return link.connect(
      { id, maker },
      {
        hasUnfinishedWrite: interruptedLog !== null,
        onDisconnect() {
          dispatch(markConnectionLost());
          dispatch(submitPasscode(null));
        },
        requestPasscode(request) {
          dispatch(setPasscodeRequest({ ...request, id: nanoid() }));
          return passcodePrompt.waitForPasscode();
        },
      },
    );
  },
);

export const disconnectDevice = createThunk(
  'connection/disconnect',
  (_, { dispatch, extra }) => {
    const disconnection = extra.link.disconnect();
    dispatch(submitPasscode(null));
    return disconnection;
  },
);

/** A plain thunk, so that no action carries `passcode`. Null cancels. */
export const submitPasscode =
  passcode =>
  (dispatch, getState, { passcodePrompt }) => {
    dispatch(setPasscodeRequest(null));
    passcodePrompt.submitPasscode(passcode);
  };

/** Makes the polling listener poll before the read occupies the request queue. */
export const announceSettingsRead = createAction(
  'connection/announceSettingsRead',
);

/** Some boards disclose their serial number only with their settings. */
export const readDeviceSettings =
  () =>
  async (dispatch, getState, { link }) => {
    dispatch(announceSettingsRead());
    const deviceSettings = await link.readParams();
    const { serialNumber } = deviceSettings;
    dispatch(saveIdentity(getState().connection.device.id, { serialNumber }));
    return deviceSettings;
  };

const initialState = {
  phase: 'disconnected', // 'disconnected' | 'connecting' | 'connected'
  connectionId: null,
  // Remains after the connection ends, for Reconnect and for closing screens.
  device: null,
  error: null,
  passcodeRequest: null,
};

function isPendingAttempt(state, { meta }) {
  return state.phase === 'connecting' && state.connectionId === meta.requestId;
}

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    markConnectionLost(state) {
      state.phase = 'disconnected';
      state.error = { code: ErrorCode.CONNECTION_LOST };
    },
    setPasscodeRequest(state, { payload: request }) {
      state.passcodeRequest = request;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(connectDevice.pending, (state, { meta }) => {
        const { id, name, maker } = meta.arg;
        return {
          ...initialState,
          phase: 'connecting',
          connectionId: meta.requestId,
          device: { id, name, maker },
        };
      })
      .addCase(connectDevice.fulfilled, (state, action) => {
        if (isPendingAttempt(state, action)) {
          state.phase = 'connected';
          state.device = { ...state.device, ...action.payload };
        }
      })
      .addCase(connectDevice.rejected, (state, action) => {
        if (isPendingAttempt(state, action)) {
          state.phase = 'disconnected';
          state.error = action.error;
          state.passcodeRequest = null;
        }
      })
      .addCase(disconnectDevice.pending, ({ device }) => ({
        ...initialState,
        device,
      })),
});

const { markConnectionLost, setPasscodeRequest } = connectionSlice.actions;

export function selectIsConnected({ connection }) {
  return connection.phase === 'connected';
}

/** The device of the connection with its stored nickname and identity, or null. */
export const selectCurrentDevice = createSelector(
  [
    state => state.connection.device,
    state => selectKnownDevice(state, state.connection.device?.id),
  ],
  (device, knownDevice) =>
    device && {
      ...knownDevice,
      ...device,
      name: device.name ?? knownDevice?.name,
    },
);
