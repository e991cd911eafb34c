import { useStore } from 'react-redux';
import { shareReadings } from '../store/thunks/shareThunks';
import { useAction } from './useAction';
import { useFocusedSelector } from './useFocusedSelector';

export function useShareReadings(deviceName) {
  const store = useStore();
  const [runAction] = useAction();
  return {
    hasReadings: useFocusedSelector(state => state.readings.history.length > 0),
    shareReadings: () =>
      runAction(
        shareReadings({
          deviceName,
          readings: store.getState().readings.history,
        }),
      ),
  };
}
