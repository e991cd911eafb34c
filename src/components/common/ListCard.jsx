import { StyleSheet } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';
import { useTheme } from 'react-native-paper';
import { CardContent } from './CardContent';
import { Panel } from './Panel';
import { ThemedIcon } from './ThemedIcon';

const CHEVRON = <ThemedIcon icon="chevron-right" color="secondaryText" />;

/** A pressable row of a list. `action` is a second button at its end. */
export function ListCard({
  onPress,
  onLongPress,
  isChecked,
  action,
  trailing = CHEVRON,
  ...contentProps
}) {
  const { colors } = useTheme();
  return (
    <Panel style={styles.card}>
      <Pressable
        accessibilityRole={isChecked === undefined ? 'button' : 'checkbox'}
        aria-checked={isChecked}
        onPress={onPress}
        onLongPress={onLongPress}
        style={({ pressed }) => [
          styles.pressable,
          pressed && { backgroundColor: colors.divider },
        ]}
      >
        <CardContent
          trailing={trailing}
          hasAction={Boolean(action)}
          {...contentProps}
        />
      </Pressable>
      {action}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 0 },
  pressable: { flex: 1 },
});
