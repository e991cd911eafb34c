import { useDispatch, useSelector } from 'react-redux';
import { runAndReport } from '../store/slices/messageSlice';
import { saveSetting } from '../store/slices/settingsSlice';

export function useTempUnit() {
  return useSelector(state => state.settings.tempUnit);
}

export function useSettings() {
  const dispatch = useDispatch();
  return {
    settings: useSelector(state => state.settings),
    changeSetting: (key, value) =>
      dispatch(runAndReport(saveSetting({ key, value }))),
  };
}
