import { useDispatch, useSelector } from 'react-redux';
import {
  connectDevice,
  disconnectDevice,
  selectCurrentDevice,
  submitPasscode,
} from '../store/slices/connectionSlice';
import { useFocusedSelector } from './useFocusedSelector';

export function useConnection() {
  const dispatch = useDispatch();
  const { phase, connectionId, error } = useFocusedSelector(
    state => state.connection,
  );
  const device = useFocusedSelector(selectCurrentDevice);
  return {
    phase,
    isConnected: phase === 'connected',
    connectionId,
    error,
    device,
    reconnect: () => dispatch(connectDevice(device)),
    disconnect: () => dispatch(disconnectDevice()),
  };
}

export function usePasscodeRequest() {
  const dispatch = useDispatch();
  return {
    request: useSelector(state => state.connection.passcodeRequest),
    device: useSelector(selectCurrentDevice),
    submitPasscode: passcode => dispatch(submitPasscode(passcode)),
  };
}
