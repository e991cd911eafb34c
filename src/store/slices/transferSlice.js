import { createSlice, isAnyOf, original } from '@reduxjs/toolkit';
import { listRequiredConfirmations } from '../../domain/transfer/transferPlan';
import {
  createPendingLog,
  executeTransfer,
} from '../../services/transferExecution';
import {
  omitReviewParams,
  replanForNewTrip,
  reviewProfileTransfer,
  reviewRestore,
} from '../../services/transferReview';
import { createThunk } from '../createThunk';
import { invalidateQueries } from '../queries/queryApi';
import {
  connectDevice,
  disconnectDevice,
  selectCurrentDevice,
  selectIsConnected,
} from './connectionSlice';
import { saveIdentity } from './devicesSlice';
import {
  deleteProfile,
  selectProfile,
  saveProfileChanges,
} from './profilesSlice';
import { addReading } from './readingsSlice';

export function selectTransferProfile(state) {
  return selectProfile(state, state.transfer.request?.profileId);
}

export function selectCanSend(state) {
  const { phase, review, confirmations } = state.transfer;
  return (
    selectIsConnected(state) &&
    phase === 'review' &&
    review.plan.errors.length === 0 &&
    listRequiredConfirmations(review.plan).every(name => confirmations[name])
  );
}

export const reviewTransfer = createThunk(
  'transfer/review',
  async (_, { dispatch, getState, extra }) => {
    const { restoreLogId, isResend } = getState().transfer.request;
    const device = selectCurrentDevice(getState());
    const review = restoreLogId
      ? await reviewRestore(extra, device, restoreLogId, isResend)
      : await reviewProfileTransfer(
          extra,
          device,
          selectTransferProfile(getState()),
        );
    dispatch(
      saveIdentity(device.id, {
        serialNumber: review.deviceSettings?.serialNumber,
      }),
    );
    return review;
  },
);

export const sendTransfer = createThunk(
  'transfer/send',
  async (_, { dispatch, getState, extra }) => {
    const state = getState();
    const pendingLog = createPendingLog({
      device: selectCurrentDevice(state),
      profile: selectTransferProfile(state),
      review: state.transfer.review,
    });
    extra.keepAwake.activate();
    const log = await executeTransfer(extra, pendingLog, progress =>
      dispatch(setTransferLog(progress)),
    ).finally(() => extra.keepAwake.deactivate());
    extra.haptics.trigger(log.state === 'success' ? 'success' : 'error');
    dispatch(invalidateQueries('TransferLogs'));
    return log;
  },
  // The pending action ends the review, so a second tap fails this condition.
  { condition: (_, { getState }) => selectCanSend(getState()) },
);

const initialState = {
  request: null, // { profileId } or { restoreLogId, isResend? }
  phase: 'idle', // 'idle' | 'reading' | 'error' | 'review' | 'running' | 'finished'
  reviewId: null,
  review: null,
  confirmations: {},
  error: null,
  log: null,
};

const isReviewOutdated = isAnyOf(
  connectDevice.pending,
  disconnectDevice.pending,
  saveProfileChanges.fulfilled,
  deleteProfile.fulfilled,
);

export const transferSlice = createSlice({
  name: 'transfer',
  initialState,
  reducers: {
    openTransfer: (state, { payload: request }) => ({
      ...initialState,
      request,
    }),
    omitUnsupportedParams(state, { payload: keys }) {
      const { review } = original(state);
      // A second tap would list the same keys twice.
      if (review.plan.errors.length === 0) {
        return;
      }
      state.review = omitReviewParams(review, keys);
      state.confirmations = {};
    },
    toggleConfirmation(state, { payload: name }) {
      state.confirmations[name] = !state.confirmations[name];
    },
    setTransferLog(state, { payload: log }) {
      state.log = log;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(reviewTransfer.pending, (state, { meta }) => ({
        ...initialState,
        request: state.request,
        phase: 'reading',
        reviewId: meta.requestId,
      }))
      .addCase(reviewTransfer.fulfilled, (state, { meta, payload: review }) => {
        if (state.reviewId === meta.requestId) {
          state.phase = 'review';
          state.review = review;
        }
      })
      .addCase(reviewTransfer.rejected, (state, { meta, error }) => {
        if (state.reviewId === meta.requestId) {
          state.phase = 'error';
          state.error = error;
        }
      })
      .addCase(addReading, (state, { payload: { status } }) => {
        const review =
          state.phase === 'review' &&
          replanForNewTrip(original(state).review, status);
        if (review) {
          state.review = review;
          state.confirmations = {};
        }
      })
      .addCase(sendTransfer.pending, state => {
        state.phase = 'running';
      })
      .addCase(sendTransfer.fulfilled, (state, { payload: log }) => {
        state.phase = 'finished';
        state.log = log;
      })
      .addCase(sendTransfer.rejected, (state, { error }) => {
        state.phase = 'error';
        state.error = error;
      })
      // A diff and its confirmations belong to one connection and one profile.
      .addMatcher(isReviewOutdated, state =>
        ['running', 'finished'].includes(state.phase)
          ? state
          : { ...initialState, request: state.request },
      ),
});

const { setTransferLog } = transferSlice.actions;
export const { openTransfer, omitUnsupportedParams, toggleConfirmation } =
  transferSlice.actions;
