import { useIsFocused } from '@react-navigation/native';
import { useSelector } from 'react-redux';

/** `useSelector` that keeps its last value while the screen is covered. */
export function useFocusedSelector(selector) {
  const isFocused = useIsFocused();
  return useSelector(
    selector,
    (previous, next) => !isFocused || previous === next,
  );
}
