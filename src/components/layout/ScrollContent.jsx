import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_PADDING } from '../../config/theme';
import { ContentColumn } from './ContentColumn';

export function ScrollContent({ header, children, ...scrollProps }) {
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: SCREEN_PADDING + insets.bottom }}
      {...scrollProps}
    >
      {header}
      <View style={styles.row}>
        <ContentColumn style={!header && styles.belowTitleBar}>
          {children}
        </ContentColumn>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Inside a row, Chromium does not measure the column twice on each change.
  row: { flexDirection: 'row', justifyContent: 'center' },
  belowTitleBar: { paddingTop: 8 },
});
