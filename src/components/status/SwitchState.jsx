import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { formatOnOff } from '../../domain/formatValue';
import { Panel } from '../common/Panel';
import { ThemedIcon } from '../common/ThemedIcon';
import { Typography } from '../common/Typography';

export const SwitchState = memo(function SwitchStateView({ label, isOn }) {
  return (
    <Panel color="headerTile" style={styles.chip}>
      <ThemedIcon
        icon={isOn ? 'check-circle' : 'close-circle'}
        color={isOn ? 'headerAccent' : 'headerError'}
        size={18}
      />
      <Typography color="onHeader">
        {`${label} `}
        <Typography color="onHeader" style={styles.state}>
          {formatOnOff(isOn)}
        </Typography>
      </Typography>
    </Panel>
  );
});

const styles = StyleSheet.create({
  chip: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    borderRadius: 12,
    paddingLeft: 10,
    paddingRight: 6,
    paddingVertical: 8,
    minWidth: '44%',
  },
  state: { fontWeight: '700' },
});
