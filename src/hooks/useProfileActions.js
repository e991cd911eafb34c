import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import {
  addProfile,
  addProfileFromDevice,
  deleteProfile,
  pickProfileFile,
} from '../store/slices/profilesSlice';
import { shareProfile } from '../store/thunks/shareThunks';
import { useAction } from './useAction';

export function useProfileActions() {
  const [runAction] = useAction();
  return {
    duplicateProfile: profile =>
      runAction(addProfile(profile), 'Profile duplicated'),
    exportProfile: profile =>
      runAction(shareProfile(profile), 'Profile exported as a file'),
    shareProfile: profile => runAction(shareProfile(profile)),
    deleteProfile: profile =>
      runAction(deleteProfile(profile.id), 'Profile deleted'),
  };
}

export function useReadConfig() {
  const navigation = useNavigation();
  const [runAction, isReading] = useAction();

  async function readConfig() {
    const { isSuccess, payload } = await runAction(
      addProfileFromDevice(),
      'Saved as a new profile',
    );
    if (isSuccess && navigation.isFocused()) {
      navigation.navigate('ProfileEditor', { profileId: payload.id });
    }
  }

  return { readConfig, isReading };
}

export function useProfileImport() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [runAction, isSaving] = useAction();
  const [isPicking, setIsPicking] = useState(false);

  async function pickFile() {
    setIsPicking(true);
    const { error, payload: result } = await dispatch(pickProfileFile());
    setIsPicking(false);
    if (error || result) {
      navigation.navigate('Import', { error, result });
    }
  }

  async function saveImport(profile) {
    const { isSuccess } = await runAction(
      addProfile(profile),
      'Profile imported',
    );
    if (isSuccess) {
      navigation.goBack();
    }
  }

  return { pickFile, isPicking, saveImport, isSaving };
}
