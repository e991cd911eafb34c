import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { getNameKey } from '../domain/profile/profileName';
import {
  selectProfile,
  selectProfileIndex,
} from '../store/slices/profilesSlice';

export function useProfile(profileId) {
  return useSelector(state => selectProfile(state, profileId));
}

/** The profiles whose name contains `searchText`, and the count of all. */
export function useProfiles(sortOrder, searchText = '') {
  const index = useSelector(state => selectProfileIndex(state, sortOrder));
  const profiles = useMemo(() => {
    const searchKey = getNameKey(searchText);
    return index
      .filter(({ nameKey }) => nameKey.includes(searchKey))
      .map(({ profile }) => profile);
  }, [index, searchText]);
  return { profiles, totalCount: index.length };
}

export function useTakenNameKeys(ownProfileId) {
  const index = useSelector(state => selectProfileIndex(state, 'date'));
  return useMemo(
    () =>
      new Set(
        index
          .filter(({ profile }) => profile.id !== ownProfileId)
          .map(({ nameKey }) => nameKey),
      ),
    [index, ownProfileId],
  );
}
