import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { dismissMessage } from '../store/slices/messageSlice';

export function useMessage() {
  const dispatch = useDispatch();
  const message = useSelector(state => state.message);
  const dismiss = useCallback(() => dispatch(dismissMessage()), [dispatch]);
  return { ...message, dismiss };
}
