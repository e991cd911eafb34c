import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { ActionButton } from './ActionButton';
import { IconTile } from './IconTile';
import { Typography } from './Typography';

/** An empty or failed state; without an `icon`, a loading state. */
export function StateMessage({ icon, tone, title, body, action }) {
  return (
    <View style={styles.container}>
      <View style={styles.illustration}>
        {icon ? (
          <IconTile icon={icon} tone={tone} size={80} />
        ) : (
          <ActivityIndicator size={40} accessibilityLabel="Loading" />
        )}
      </View>
      {title && (
        <Typography variant="titleMedium" style={styles.text}>
          {title}
        </Typography>
      )}
      {body && (
        <Typography
          variant="bodyLarge"
          color="secondaryText"
          style={styles.text}
        >
          {body}
        </Typography>
      )}
      {action && <ActionButton style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 16,
    paddingVertical: 48,
  },
  illustration: { marginBottom: 12 },
  text: { maxWidth: 300, textAlign: 'center' },
  action: { minWidth: 180, marginTop: 14 },
});
