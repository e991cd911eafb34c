import { createSlice } from '@reduxjs/toolkit';
import { SCAN_DURATION_MS } from '../../bms/bmsLink';
import { ErrorCode } from '../../domain/errors';
import { scanForDevices } from '../../services/deviceScan';
import { createThunk } from '../createThunk';
import { setForeground } from './appSlice';
import { selectKnownDevice, updateDevice } from './devicesSlice';
import { checkPermission, requirePermission } from './radioSlice';

// `selectRadioErrorCode` reports these while the cause lasts, so `error` omits them.
const RADIO_ERROR_CODES = [
  ErrorCode.BLUETOOTH_OFF,
  ErrorCode.PERMISSION_DENIED,
];

export const startScan = createThunk(
  'scan/start',
  async (_, { dispatch, getState, extra }) => {
    await dispatch(requirePermission());
    dispatch(setScanEnd(Date.now() + SCAN_DURATION_MS));
    const results = await scanForDevices(extra.link, found =>
      dispatch(setScanResults(found)),
    );
    for (const { id, lastSeenAt } of results) {
      if (selectKnownDevice(getState(), id)) {
        dispatch(updateDevice({ id, changes: { lastSeenAt } }));
      }
    }
  },
  { condition: (_, { getState }) => getState().scan.phase !== 'scanning' },
);

export const stopScan =
  () =>
  (dispatch, getState, { link }) =>
    link.stopScan();

const initialState = {
  phase: 'idle', // 'idle' | 'scanning' | 'finished'
  durationMs: SCAN_DURATION_MS,
  endsAtMs: null,
  results: [],
  error: null,
  wasInterrupted: false,
};

export const scanSlice = createSlice({
  name: 'scan',
  initialState,
  reducers: {
    setScanEnd(state, { payload: endsAtMs }) {
      state.endsAtMs = endsAtMs;
    },
    setScanResults(state, { payload: results }) {
      state.results = results;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(startScan.pending, () => ({
        ...initialState,
        phase: 'scanning',
      }))
      .addCase(startScan.fulfilled, state => {
        state.phase = 'finished';
        state.endsAtMs = null;
      })
      .addCase(startScan.rejected, (state, { error }) => ({
        ...initialState,
        error: RADIO_ERROR_CODES.includes(error.code) ? null : error,
      }))
      .addCase(setForeground, (state, { payload: isForeground }) => {
        if (!isForeground) {
          state.wasInterrupted = state.endsAtMs !== null;
        }
      }),
});

const { setScanEnd, setScanResults } = scanSlice.actions;

/** Stops a scan in the background, and repeats it in the foreground. */
export const subscribeAppState =
  () =>
  (dispatch, getState, { appState }) =>
    appState.subscribe(async isForeground => {
      dispatch(setForeground(isForeground));
      if (!isForeground) {
        dispatch(stopScan());
        return;
      }
      const { payload: permission } = await dispatch(checkPermission());
      if (permission === 'granted' && getState().scan.wasInterrupted) {
        dispatch(startScan());
      }
    });
