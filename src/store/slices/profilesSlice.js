import {
  createEntityAdapter,
  createSelector,
  createSlice,
  isFulfilled,
} from '@reduxjs/toolkit';
import { descending, sort } from 'd3-array';
import { v4 as createUuid } from 'uuid';
import { PROFILE_SCHEMA_VERSION } from '../../domain/profile/profileFields';
import {
  MAX_PROFILE_FILE_BYTES,
  parseProfileFile,
} from '../../domain/profile/profileFile';
import { createProfileFromDevice } from '../../domain/profile/profileFromDevice';
import { createUniqueName, getNameKey } from '../../domain/profile/profileName';
import { getDeviceName } from '../../utils/formatDevice';
import { createThunk } from '../createThunk';
import { startApp } from './appSlice';
import { readDeviceSettings, selectCurrentDevice } from './connectionSlice';

const NAME_COLLATOR = new Intl.Collator(undefined, { numeric: true });
const COMPARATORS = {
  name: (left, right) => NAME_COLLATOR.compare(left.name, right.name),
  date: (left, right) => descending(left.updatedAt, right.updatedAt),
};

const adapter = createEntityAdapter();

const selectors = adapter.getSelectors(state => state.profiles);

export const selectProfile = selectors.selectById;

/** `{profile, nameKey}` for each profile, by `sortOrder`: 'name' or 'date'. */
export const selectProfileIndex = createSelector(
  [selectors.selectAll, (state, sortOrder) => sortOrder],
  (profiles, sortOrder) =>
    sort(profiles, COMPARATORS[sortOrder]).map(profile => ({
      profile,
      nameKey: getNameKey(profile.name),
    })),
);

async function insertProfile(fields, { getState, extra }) {
  const existingNames = selectors.selectAll(getState()).map(({ name }) => name);
  const now = new Date().toISOString();
  const profile = {
    sourceDeviceId: null,
    ...fields,
    id: createUuid(),
    name: createUniqueName(fields.name, existingNames),
    schemaVersion: PROFILE_SCHEMA_VERSION,
    createdAt: now,
    updatedAt: now,
  };
  await extra.profileRepository.save(profile);
  return profile;
}

/** Saves its argument as a new profile, with a suffix if the name is taken. */
export const addProfile = createThunk('profiles/add', insertProfile);

export const addProfileFromDevice = createThunk(
  'profiles/addFromDevice',
  async (_, thunkApi) => {
    const device = selectCurrentDevice(thunkApi.getState());
    const deviceSettings = await thunkApi.dispatch(readDeviceSettings());
    return insertProfile(
      createProfileFromDevice(getDeviceName(device), device.id, deviceSettings),
      thunkApi,
    );
  },
);

export const saveProfileChanges = createThunk(
  'profiles/update',
  async (fields, { extra }) => {
    const profile = { ...fields, updatedAt: new Date().toISOString() };
    await extra.profileRepository.save(profile);
    return profile;
  },
);

/** Resolves the file's name and parse result, or null if the user cancels. */
export const pickProfileFile = createThunk(
  'profiles/pickFile',
  async (_, { extra }) => {
    const file = await extra.files.pickTextFile({
      maxBytes: MAX_PROFILE_FILE_BYTES,
    });
    return file && { fileName: file.name, ...parseProfileFile(file.text) };
  },
);

export const deleteProfile = createThunk(
  'profiles/delete',
  async (id, { extra }) => {
    await extra.profileRepository.deleteById(id);
    return id;
  },
);

export const profilesSlice = createSlice({
  name: 'profiles',
  initialState: adapter.getInitialState(),
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(startApp.fulfilled, (state, { payload }) =>
        adapter.setAll(state, payload.profiles),
      )
      .addCase(deleteProfile.fulfilled, adapter.removeOne)
      .addMatcher(
        isFulfilled(addProfile, addProfileFromDevice, saveProfileChanges),
        adapter.setOne,
      ),
});
