import { useState } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import {
  connectDevice,
  disconnectDevice,
  selectIsConnected,
} from '../store/slices/connectionSlice';

/** Connects unless already connected to that device, then calls `onConnected`. */
export function useConnectionAttempt(onConnected) {
  const dispatch = useDispatch();
  const store = useStore();
  const connection = useSelector(state => state.connection);
  const [attempt, setAttempt] = useState(null);

  function isConnectedTo(device) {
    const state = store.getState();
    return selectIsConnected(state) && state.connection.device.id === device.id;
  }

  async function connect(device) {
    if (!isConnectedTo(device)) {
      const request = dispatch(connectDevice(device));
      setAttempt({ device, connectionId: request.requestId });
      await request;
    }
    if (isConnectedTo(device)) {
      setAttempt(null);
      onConnected(device);
    }
  }

  const isCurrent = attempt?.connectionId === connection.connectionId;
  return {
    connect,
    cancel: () => dispatch(disconnectDevice()),
    // The device whose progress or failure to show; the passcode dialog replaces it.
    device: isCurrent && !connection.passcodeRequest ? attempt.device : null,
    error: connection.error,
  };
}
