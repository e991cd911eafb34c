import { useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { runAndReport } from '../store/slices/messageSlice';

/**
 * Returns `[runAction, isBusy]`. `runAction(thunk, successText)` reports the
 * outcome in the snackbar, and ignores a second tap while the first is running.
 */
export function useAction() {
  const dispatch = useDispatch();
  const [isBusy, setIsBusy] = useState(false);
  const isRunning = useRef(false);

  async function runAction(thunk, successText) {
    if (isRunning.current) {
      return { isSuccess: false };
    }
    isRunning.current = true;
    setIsBusy(true);
    const result = await dispatch(runAndReport(thunk, successText));
    isRunning.current = false;
    setIsBusy(false);
    return result;
  }

  return [runAction, isBusy];
}
