import { StyleSheet, View } from 'react-native';
import { ActionButton, TEXT_BUTTON_INSET } from '../common/ActionButton';
import { Typography } from '../common/Typography';
import { BrandHeader } from './BrandHeader';

/** The header of a tab's first screen. `action` holds a text button's props. */
export function TabHeader({ overline, title, subtitle, action, children }) {
  return (
    <BrandHeader>
      <View style={styles.titles}>
        {overline && (
          <Typography variant="labelLarge" color="headerSecondaryText">
            {overline}
          </Typography>
        )}
        <View style={styles.titleRow}>
          <Typography variant="headlineMedium" color="onHeader" role="heading">
            {title}
          </Typography>
          {action && (
            <ActionButton
              variant="text"
              color="onHeader"
              style={styles.action}
              {...action}
            />
          )}
        </View>
        {subtitle && (
          <Typography color="headerSecondaryText">{subtitle}</Typography>
        )}
      </View>
      {children}
    </BrandHeader>
  );
}

const styles = StyleSheet.create({
  titles: { marginTop: 14, marginBottom: 4 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  action: { marginVertical: -7, marginRight: -TEXT_BUTTON_INSET },
});
