import { useDispatch, useSelector } from 'react-redux';
import { runAndReport } from '../store/slices/messageSlice';
import {
  openSystemSettings,
  selectRadioErrorCode,
} from '../store/slices/radioSlice';
import { startScan, stopScan } from '../store/slices/scanSlice';

export function useScan() {
  const dispatch = useDispatch();
  return {
    ...useSelector(state => state.scan),
    radioErrorCode: useSelector(selectRadioErrorCode),
    startScan: () => dispatch(startScan()),
    stopScan: () => dispatch(stopScan()),
    openSystemSettings: () => dispatch(runAndReport(openSystemSettings())),
  };
}
