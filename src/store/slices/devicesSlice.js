import { createEntityAdapter, createSlice } from '@reduxjs/toolkit';
import { descending } from 'd3-array';
import { createThunk } from '../createThunk';
import { startApp } from './appSlice';

const adapter = createEntityAdapter({
  sortComparer: (left, right) =>
    descending(left.lastConnectedAt, right.lastConnectedAt),
});

export const { selectAll: selectKnownDevices, selectById: selectKnownDevice } =
  adapter.getSelectors(state => state.devices);

export const saveConnectedDevice = createThunk(
  'devices/saveConnected',
  async ({ id, name, maker }, { getState, extra }) => {
    const knownDevice = selectKnownDevice(getState(), id);
    const now = new Date().toISOString();
    const device = {
      model: null,
      firmwareVersion: null,
      serialNumber: null,
      nickname: null,
      ...knownDevice,
      id,
      name: name ?? knownDevice?.name ?? '',
      maker,
      lastSeenAt: now,
      lastConnectedAt: now,
    };
    await extra.deviceRepository.save(device);
    return device;
  },
);

export const updateDevice = createThunk(
  'devices/update',
  async ({ id, changes }, { dispatch, getState, extra }) => {
    const { device } = getState().connection;
    // The row is missing if the write at connection time failed.
    if (device?.id === id && !selectKnownDevice(getState(), id)) {
      await dispatch(saveConnectedDevice(device));
    }
    await extra.deviceRepository.update(id, changes);
    return { id, changes };
  },
);

/** Stores the identity fields that the board reported, and keeps the others. */
export const saveIdentity = (id, identity) => async dispatch => {
  const entries = Object.entries(identity).filter(([, value]) => value);
  if (entries.length > 0) {
    await dispatch(updateDevice({ id, changes: Object.fromEntries(entries) }));
  }
};

export const readIdentity = createThunk(
  'devices/readIdentity',
  async (id, { dispatch, extra }) =>
    dispatch(saveIdentity(id, await extra.link.readIdentity())),
);

export const devicesSlice = createSlice({
  name: 'devices',
  initialState: adapter.getInitialState(),
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(startApp.fulfilled, (state, { payload }) =>
        adapter.setAll(state, payload.devices),
      )
      .addCase(saveConnectedDevice.fulfilled, adapter.setOne)
      .addCase(updateDevice.fulfilled, adapter.updateOne),
});
