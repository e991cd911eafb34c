import { createSlice } from '@reduxjs/toolkit';
import { deleteProfile } from './profilesSlice';
import { sendTransfer } from './transferSlice';

const initialState = { profileId: null, verifiedLogIdsByDevice: {} };

/** One profile going onto several packs, from the first "Next pack" to "Finish". */
export const batchSlice = createSlice({
  name: 'batch',
  initialState,
  reducers: {
    continueBatch(state, { payload: log }) {
      return state.profileId === log.profileId
        ? state
        : {
            profileId: log.profileId,
            verifiedLogIdsByDevice: { [log.deviceId]: log.id },
          };
    },
    finishBatch: () => initialState,
  },
  extraReducers: builder =>
    builder
      .addCase(sendTransfer.fulfilled, (state, { payload: log }) => {
        const isBatchProfile =
          log.profileId !== null && log.profileId === state.profileId;
        if (isBatchProfile && log.state === 'success') {
          state.verifiedLogIdsByDevice[log.deviceId] = log.id;
        } else {
          delete state.verifiedLogIdsByDevice[log.deviceId];
        }
      })
      .addCase(deleteProfile.fulfilled, (state, { payload: profileId }) =>
        profileId === state.profileId ? initialState : state,
      ),
});

export const { continueBatch, finishBatch } = batchSlice.actions;
