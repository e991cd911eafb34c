import { createSlice } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { deleteProfile, saveProfileChanges } from './profilesSlice';
import { sendTransfer } from './transferSlice';

const initialState = {
  profileId: null,
  params: null,
  verifiedLogIdsByDevice: {},
};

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
            params: log.targetSettings.requestedValues,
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
      // A pack that holds the earlier values no longer matches the profile.
      .addCase(
        saveProfileChanges.fulfilled,
        (state, { payload: { id, params } }) => {
          if (id === state.profileId && !shallowEqual(params, state.params)) {
            state.params = params;
            state.verifiedLogIdsByDevice = {};
          }
        },
      )
      .addCase(deleteProfile.fulfilled, (state, { payload: profileId }) =>
        profileId === state.profileId ? initialState : state,
      ),
});

export const { continueBatch, finishBatch } = batchSlice.actions;
