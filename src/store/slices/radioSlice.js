import { createSlice, isRejected } from '@reduxjs/toolkit';
import {
  CodedError,
  ERROR_CODES_BY_RADIO_STATE,
  ErrorCode,
} from '../../domain/errors';
import { createThunk } from '../createThunk';

export const checkPermission = createThunk(
  'radio/checkPermission',
  (_, { extra }) => extra.permissions.checkBluetooth(),
);

export const openSystemSettings = createThunk(
  'radio/openSystemSettings',
  (_, { extra }) => extra.permissions.openSettings(),
);

export const radioSlice = createSlice({
  name: 'radio',
  initialState: { permission: 'undetermined', radioState: 'unknown' },
  reducers: {
    setPermission(state, { payload: permission }) {
      state.permission = permission;
    },
    setRadioState(state, { payload: radioState }) {
      state.radioState = radioState;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(checkPermission.fulfilled, (state, { payload: permission }) => {
        // Android's check cannot tell a refusal from a permission not yet requested.
        if (permission !== 'undetermined' || state.permission !== 'denied') {
          state.permission = permission;
        }
      })
      // The radio can refuse although the permission check passed.
      .addMatcher(isRejected, (state, { error }) => {
        if (error.code === ErrorCode.PERMISSION_DENIED) {
          state.permission = 'denied';
        }
      }),
});

const { setPermission, setRadioState } = radioSlice.actions;

export const subscribeRadioState =
  () =>
  (dispatch, getState, { ble }) =>
    ble.subscribeRadioState(radioState => dispatch(setRadioState(radioState)));

export const requirePermission =
  () =>
  async (dispatch, getState, { permissions }) => {
    const permission = await permissions.requestBluetooth();
    dispatch(setPermission(permission));
    if (permission !== 'granted') {
      throw new CodedError(
        ErrorCode.PERMISSION_DENIED,
        `Bluetooth permission is ${permission}`,
      );
    }
  };

/** The error code of what prevents any use of Bluetooth, or null. */
export function selectRadioErrorCode({ radio }) {
  return radio.permission === 'denied'
    ? ErrorCode.PERMISSION_DENIED
    : (ERROR_CODES_BY_RADIO_STATE[radio.radioState] ?? null);
}
