import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { addProfile, saveProfileChanges } from '../store/slices/profilesSlice';
import { useAction } from './useAction';
import { useProfileForm } from './useProfileForm';
import { useProfile } from './useProfiles';
import { useOpenTransfer } from './useTransfer';

/** Edits the profile `profileId`, or a new one if it is undefined. */
export function useProfileEditor(profileId) {
  const navigation = useNavigation();
  const profile = useProfile(profileId);
  const form = useProfileForm(profile);
  const openTransfer = useOpenTransfer();
  const [runAction] = useAction();
  const [isClosing, setIsClosing] = useState(false);

  // Leaving from an effect lets the unsaved-changes guard release first.
  useEffect(() => {
    if (isClosing && !form.isDirty) {
      navigation.goBack();
    }
  }, [isClosing, form.isDirty, navigation]);

  /** Resolves the stored profile, or undefined if saving fails. */
  async function saveFields(fields, successText) {
    Keyboard.dismiss();
    if (profile && !form.isDirty) {
      return profile;
    }
    const thunk = profile
      ? saveProfileChanges({ ...profile, ...fields })
      : addProfile(fields);
    const { payload: savedProfile } = await runAction(thunk, successText);
    if (savedProfile) {
      navigation.setParams({ profileId: savedProfile.id });
      form.markSaved();
    }
    return savedProfile;
  }

  return {
    profile,
    form,
    saveAndClose: form.handleSubmit(async fields => {
      if (await saveFields(fields, 'Profile saved')) {
        setIsClosing(true);
      }
    }),
    saveAndTransfer: form.handleSubmit(async fields => {
      const savedProfile = await saveFields(fields);
      if (savedProfile) {
        openTransfer({ profileId: savedProfile.id });
      }
    }),
  };
}
