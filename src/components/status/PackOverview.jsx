import { StyleSheet, View } from 'react-native';
import { formatNumber } from '../../domain/formatValue';
import {
  getCurrentDirection,
  getPowerW,
} from '../../domain/status/statusSummary';
import { usePanelWidth } from '../../hooks/usePanelWidth';
import { Caption } from '../common/Caption';
import { Measurement } from '../common/Measurement';
import { SocGauge } from './SocGauge';
import { SwitchState } from './SwitchState';

const MAX_GAUGE_SIZE = 154;
const GAUGE_WIDTH_FRACTION = 0.5;
const NUMERAL_PROPS = {
  variant: 'displaySmall',
  color: 'onHeader',
  unitColor: 'headerSecondaryText',
};

function describeCurrent(status) {
  const direction = getCurrentDirection(status.currentA);
  return direction === 'Idle'
    ? direction
    : `${direction} · ${formatNumber(getPowerW(status))}\u00a0W`;
}

/** Gauge, voltage, current and switch states, on the navy header. */
export function PackOverview({ status }) {
  const width = usePanelWidth();
  return (
    <View style={styles.overview}>
      <View style={styles.readings}>
        <SocGauge
          socPct={status.socPct}
          size={Math.min(MAX_GAUGE_SIZE, width * GAUGE_WIDTH_FRACTION)}
        />
        <View style={styles.numerals}>
          <View accessible>
            <Caption color="headerSecondaryText">Pack voltage</Caption>
            <Measurement
              value={formatNumber(status.packVoltageV, 1)}
              unit="V"
              {...NUMERAL_PROPS}
            />
          </View>
          <View accessible>
            <Caption color="headerSecondaryText">
              {describeCurrent(status)}
            </Caption>
            <Measurement
              value={formatNumber(status.currentA, 1)}
              unit="A"
              {...NUMERAL_PROPS}
            />
          </View>
        </View>
      </View>
      <View style={styles.switches}>
        <SwitchState label="Charge" isOn={status.chargeFetOn} />
        <SwitchState label="Discharge" isOn={status.dischargeFetOn} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: 18 },
  readings: { flexDirection: 'row', alignItems: 'center' },
  numerals: { flex: 1, gap: 10, marginLeft: '6%' },
  switches: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
});
