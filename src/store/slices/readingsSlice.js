import { createSlice, freeze, original } from '@reduxjs/toolkit';
import { appendReading } from '../../domain/diagnostics/readingHistory';
import { connectDevice, disconnectDevice } from './connectionSlice';

const initialState = {
  deviceId: null,
  // Up to an hour of readings, oldest first. It continues after Reconnect.
  history: [],
  freshness: 'paused', // 'paused' | 'live' | 'stale'
};

export const readingsSlice = createSlice({
  name: 'readings',
  initialState,
  reducers: {
    addReading(state, { payload: reading }) {
      // Immer would otherwise create a draft of each reading and walk the result.
      state.history = freeze(appendReading(original(state).history, reading));
      state.freshness = 'live';
    },
    setFreshness(state, { payload: freshness }) {
      state.freshness = freshness;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(connectDevice.pending, (state, { meta }) =>
        state.deviceId === meta.arg.id
          ? state
          : { ...initialState, deviceId: meta.arg.id },
      )
      .addCase(disconnectDevice.pending, () => initialState),
});

export const { addReading, setFreshness } = readingsSlice.actions;

export function selectLatestReading({ readings }) {
  return readings.history.at(-1) ?? null;
}
