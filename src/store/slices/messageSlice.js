import { createSlice } from '@reduxjs/toolkit';
import { getErrorText } from '../../utils/errorMessages';

/** The snackbar's text. `sequenceNumber` restarts its timer for a repeated text. */
export const messageSlice = createSlice({
  name: 'message',
  initialState: { text: null, sequenceNumber: 0 },
  reducers: {
    showMessage(state, { payload: text }) {
      state.text = text;
      state.sequenceNumber += 1;
    },
    dismissMessage(state) {
      state.text = null;
    },
  },
});

export const { showMessage, dismissMessage } = messageSlice.actions;

/**
 * Dispatches `thunk` and shows its error, or else `successText` if given.
 * Resolves `{isSuccess, payload}`.
 */
export const runAndReport =
  (thunk, successText) =>
  async (dispatch, getState, { haptics }) => {
    const { error, payload } = await dispatch(thunk);
    if (error) {
      haptics.trigger('error');
      dispatch(showMessage(getErrorText(error)));
    } else if (successText) {
      haptics.trigger('success');
      dispatch(showMessage(successText));
    }
    return { isSuccess: !error, payload };
  };

export const triggerSelectionHaptic =
  () =>
  (dispatch, getState, { haptics }) =>
    haptics.trigger('selection');
