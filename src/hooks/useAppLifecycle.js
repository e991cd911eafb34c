import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { startApp } from '../store/slices/appSlice';
import { disconnectDevice } from '../store/slices/connectionSlice';
import {
  checkPermission,
  subscribeRadioState,
} from '../store/slices/radioSlice';
import { stopScan, subscribeAppState } from '../store/slices/scanSlice';

export function useAppLifecycle() {
  const dispatch = useDispatch();
  const isReady = useSelector(state => state.app.isReady);
  const error = useSelector(state => state.app.error);
  const isPermissionGranted = useSelector(
    state => state.radio.permission === 'granted',
  );

  useEffect(() => {
    dispatch(startApp());
    dispatch(checkPermission());
    const unsubscribe = dispatch(subscribeAppState());
    return () => {
      unsubscribe();
      dispatch(stopScan());
      dispatch(disconnectDevice());
    };
  }, [dispatch]);

  // On iOS, subscribing earlier would show the permission prompt at launch.
  useEffect(
    () => (isPermissionGranted ? dispatch(subscribeRadioState()) : undefined),
    [dispatch, isPermissionGranted],
  );

  return { isReady, error, retryStart: () => dispatch(startApp()) };
}
