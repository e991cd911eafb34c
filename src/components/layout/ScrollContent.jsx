import { ScrollView, StyleSheet } from 'react-native';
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
      <ContentColumn style={!header && styles.belowTitleBar}>
        {children}
      </ContentColumn>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  belowTitleBar: { paddingTop: 8 },
});
