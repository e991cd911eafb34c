import { selectLatestReading } from '../store/slices/readingsSlice';
import { useFocusedSelector } from './useFocusedSelector';

export function useLatestStatus() {
  return useFocusedSelector(selectLatestReading)?.status;
}

export function useFreshness() {
  return useFocusedSelector(state => state.readings.freshness);
}

export function useReadingHistory() {
  return useFocusedSelector(state => state.readings.history);
}

export function useCellCount() {
  return useFocusedSelector(
    state => selectLatestReading(state)?.status.cellVoltagesV.length,
  );
}
