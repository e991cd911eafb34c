import { StyleSheet } from 'react-native';
import { FAB, useTheme } from 'react-native-paper';
import { ContentColumn } from './ContentColumn';

export function FloatingAction({ icon, label, onPress }) {
  const { colors } = useTheme();
  return (
    <ContentColumn style={styles.column}>
      <FAB
        icon={icon}
        label={label}
        color={colors.onPrimary}
        onPress={() => onPress()}
        style={{ backgroundColor: colors.primary }}
      />
    </ContentColumn>
  );
}

const styles = StyleSheet.create({
  column: {
    alignItems: 'flex-end',
    paddingBottom: 16,
    pointerEvents: 'box-none',
  },
});
