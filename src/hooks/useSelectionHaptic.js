import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { triggerSelectionHaptic } from '../store/slices/messageSlice';

export function useSelectionHaptic() {
  const dispatch = useDispatch();
  return useCallback(() => dispatch(triggerSelectionHaptic()), [dispatch]);
}
