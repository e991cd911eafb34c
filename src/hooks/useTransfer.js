import {
  useIsFocused,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import {
  connectDevice,
  selectCurrentDevice,
  selectIsConnected,
} from '../store/slices/connectionSlice';
import { showMessage } from '../store/slices/messageSlice';
import {
  omitUnsupportedParams,
  openTransfer,
  reviewTransfer,
  selectCanSend,
  selectTransferProfile,
  sendTransfer,
  toggleConfirmation,
} from '../store/slices/transferSlice';

/** Returns a function that opens Transfer for a `request` of the transfer slice. */
export function useOpenTransfer() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  return request => {
    dispatch(openTransfer(request));
    navigation.navigate('Transfer');
  };
}

export function useTransfer() {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const transfer = useSelector(state => state.transfer);
  const device = useSelector(selectCurrentDevice);
  const isConnected = useSelector(selectIsConnected);
  const needsReview = isFocused && isConnected && transfer.phase === 'idle';

  useEffect(() => {
    if (needsReview) {
      dispatch(reviewTransfer());
    }
  }, [dispatch, needsReview]);

  usePreventRemove(transfer.phase === 'running', () =>
    dispatch(showMessage('Wait until the transfer has finished')),
  );

  function restartWith(request) {
    dispatch(openTransfer(request));
    if (!isConnected) {
      dispatch(connectDevice(device));
    }
  }

  return {
    ...transfer,
    device,
    isConnected,
    profile: useSelector(selectTransferProfile),
    canSend: useSelector(selectCanSend),
    toggleConfirmation: name => dispatch(toggleConfirmation(name)),
    omitParams: keys => dispatch(omitUnsupportedParams(keys)),
    send: () => dispatch(sendTransfer()),
    reviewAgain: () => restartWith(transfer.request),
    reviewRestore: () => restartWith({ restoreLogId: transfer.log.id }),
  };
}
