import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { ContentColumn } from './ContentColumn';

/** The navy header. It scrolls with the content, so large text leaves room. */
export function BrandHeader({ children }) {
  const { colors } = useTheme();
  return (
    <View>
      <View style={[styles.overscroll, { backgroundColor: colors.header }]} />
      <View style={[styles.header, { backgroundColor: colors.header }]}>
        <View
          style={[styles.circle, { backgroundColor: colors.headerDecoration }]}
        />
        <ContentColumn>{children}</ContentColumn>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Fills the area that the iOS scroll bounce reveals.
  overscroll: {
    position: 'absolute',
    left: 0,
    right: 0,
    top: -1000,
    height: 1000,
  },
  header: {
    borderBottomLeftRadius: 30,
    borderBottomRightRadius: 30,
    marginBottom: 14,
    paddingTop: 8,
    paddingBottom: 22,
    overflow: 'hidden',
  },
  circle: {
    position: 'absolute',
    top: 0,
    right: -110,
    width: 220,
    height: 220,
    borderRadius: 110,
  },
});
