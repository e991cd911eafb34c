import { createSlice } from '@reduxjs/toolkit';
import { saveAppSetting } from '../../services/appSettings';
import { createThunk } from '../createThunk';
import { startApp } from './appSlice';

export const saveSetting = createThunk(
  'settings/save',
  ({ key, value }, { extra }) =>
    saveAppSetting(extra.settingsStorage, key, value),
);

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: {},
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(startApp.fulfilled, (state, { payload }) => payload.settings)
      .addCase(saveSetting.fulfilled, (state, { meta }) => {
        state[meta.arg.key] = meta.arg.value;
      }),
});
