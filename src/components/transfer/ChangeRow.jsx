import { StyleSheet, View } from 'react-native';
import { formatSetting, formatSettingNumber } from '../../domain/formatValue';
import { getSetting } from '../../domain/parameters';
import { useTempUnit } from '../../hooks/useSettings';
import { ThemedIcon } from '../common/ThemedIcon';
import { Typography } from '../common/Typography';
import { ValueRow } from '../common/ValueRow';

export function ChangeRow({ change, caption }) {
  const { key, oldValue, newValue } = change;
  const tempUnit = useTempUnit();
  const { label } = getSetting(key);
  const newText = formatSetting(key, newValue, tempUnit);
  return (
    <ValueRow label={label} caption={caption}>
      <View
        role="img"
        aria-label={`${label} from ${formatSetting(key, oldValue, tempUnit)} to ${newText}`}
        style={styles.values}
      >
        <Typography color="secondaryText">
          {formatSettingNumber(key, oldValue, tempUnit)}
        </Typography>
        <ThemedIcon icon="arrow-right" color="secondaryText" size={16} />
        <Typography variant="titleSmall" style={styles.newValue}>
          {newText}
        </Typography>
      </View>
    </ValueRow>
  );
}

const styles = StyleSheet.create({
  values: {
    maxWidth: '100%',
    flexDirection: 'row',

    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 6,
  },
  newValue: { minWidth: 60, textAlign: 'right' },
});
