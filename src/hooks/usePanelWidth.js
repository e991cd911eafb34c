import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  CARD_PADDING,
  MAX_CONTENT_WIDTH,
  SCREEN_PADDING,
} from '../config/theme';

/** The inner width of a panel in the content column, known before layout. */
export function usePanelWidth() {
  const { width } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  return (
    Math.min(width, MAX_CONTENT_WIDTH) -
    left -
    right -
    2 * (SCREEN_PADDING + CARD_PADDING)
  );
}
