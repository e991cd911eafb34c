import { createSlice } from '@reduxjs/toolkit';
import { loadStoredData } from '../../services/startup';
import { createThunk } from '../createThunk';

export const startApp = createThunk('app/start', (_, { extra }) =>
  loadStoredData(extra),
);

export const appSlice = createSlice({
  name: 'app',
  initialState: {
    isReady: false,
    error: null,
    isForeground: true,
    // The transfer that the previous run of the app left unfinished.
    terminatedLogId: null,
  },
  reducers: {
    setForeground(state, { payload: isForeground }) {
      state.isForeground = isForeground;
    },
    dismissTerminatedLog(state) {
      state.terminatedLogId = null;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(startApp.pending, state => {
        state.error = null;
      })
      .addCase(startApp.fulfilled, (state, { payload }) => {
        state.isReady = true;
        state.terminatedLogId = payload.terminatedLogId;
      })
      .addCase(startApp.rejected, (state, { error }) => {
        state.error = error;
      }),
});

export const { setForeground, dismissTerminatedLog } = appSlice.actions;
