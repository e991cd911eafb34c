import { useDispatch, useSelector } from 'react-redux';
import { useInterruptedLogQuery } from '../store/queries/transferLogQueries';
import { dismissTerminatedLog } from '../store/slices/appSlice';
import { useProfile } from './useProfiles';

export function useInterruptedLog(deviceId) {
  return useInterruptedLogQuery(deviceId).currentData;
}

export function useTerminatedLog() {
  const dispatch = useDispatch();
  return {
    logId: useSelector(state => state.app.terminatedLogId),
    dismiss: () => dispatch(dismissTerminatedLog()),
  };
}

/** What a log transferred: its profile's name at that time, or a restore. */
export function useLogSourceName({ profileId, profileName }) {
  const profile = useProfile(profileId);
  if (profileId === null) {
    return 'Previous settings';
  }
  return profile ? profileName : 'deleted profile';
}
