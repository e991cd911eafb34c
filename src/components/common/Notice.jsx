import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { bindUnits } from '../../utils/formatText';
import { ActionButton, TEXT_BUTTON_INSET } from './ActionButton';
import { Panel } from './Panel';
import { ThemedIcon } from './ThemedIcon';
import { Typography } from './Typography';

const ICONS_BY_TONE = {
  primary: 'information',
  success: 'check-circle',
  warning: 'alert',
  error: 'alert-octagon',
};

/** A banner. Each of `actions` holds the props of a text button. */
export function Notice({ tone = 'primary', icon, title, body, actions = [] }) {
  useAnnouncement(['error', 'warning'].includes(tone) && title);
  return (
    <Panel
      color={`${tone}Container`}
      role={tone === 'error' ? 'alert' : undefined}
      style={styles.notice}
    >
      <ThemedIcon icon={icon ?? ICONS_BY_TONE[tone]} color={tone} />
      <View style={styles.content}>
        <Typography variant="titleSmall" color={tone}>
          {title}
        </Typography>
        {body ? (
          <Typography color={tone} style={styles.body}>
            {bindUnits(body)}
          </Typography>
        ) : null}
        {actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map(action => (
              <ActionButton
                key={action.label}
                variant="text"
                color={tone}
                {...action}
              />
            ))}
          </View>
        )}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 12,
    paddingVertical: 13,
  },
  content: { flex: 1 },
  body: { fontSize: 14, lineHeight: 20 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginLeft: -TEXT_BUTTON_INSET,
    marginBottom: -10,
  },
});
