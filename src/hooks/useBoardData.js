import { useIsFocused } from '@react-navigation/native';
import {
  useCountersQuery,
  useDeviceSettingsQuery,
} from '../store/queries/boardQueries';
import { useConnection } from './useConnection';

/** Reads the board whenever the screen gains focus, since a transfer changes it. */
function useBoardQuery(useQuery) {
  const { connectionId, isConnected } = useConnection();
  const isFocused = useIsFocused();
  return useQuery(connectionId, {
    skip: !isConnected || !isFocused,
    refetchOnMountOrArgChange: true,
  });
}

export function useDeviceSettings() {
  return useBoardQuery(useDeviceSettingsQuery);
}

export function useCounters() {
  return useBoardQuery(useCountersQuery);
}
