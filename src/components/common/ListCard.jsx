import { Pressable, StyleSheet } from 'react-native';
import { Pressable as GesturePressable } from 'react-native-gesture-handler';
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
  const PressTarget = onLongPress ? GesturePressable : Pressable;
  return (
    <Panel style={styles.card}>
      <PressTarget
        role={isChecked === undefined ? 'button' : 'checkbox'}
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
      </PressTarget>
      {action}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 0 },
  pressable: { flex: 1 },
});
