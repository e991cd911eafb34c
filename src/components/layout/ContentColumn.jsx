import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  CARD_GAP,
  MAX_CONTENT_WIDTH,
  SCREEN_PADDING,
} from '../../config/theme';

/** The padded column that all content sits in; centred on a tablet. */
export function ContentColumn({ style, ...viewProps }) {
  const { left, right } = useSafeAreaInsets();
  const padding = {
    paddingLeft: SCREEN_PADDING + left,
    paddingRight: SCREEN_PADDING + right,
  };
  return <View style={[styles.column, padding, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: CARD_GAP,
  },
});
