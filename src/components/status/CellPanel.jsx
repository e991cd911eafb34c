import { StyleSheet, View } from 'react-native';
import { formatNumber } from '../../domain/formatValue';
import { rateCells } from '../../domain/status/cellChart';
import { summarizeCells } from '../../domain/status/statusSummary';
import { Caption } from '../common/Caption';
import { Measurement } from '../common/Measurement';
import { Panel } from '../common/Panel';
import { Typography } from '../common/Typography';
import { CellChart } from './CellChart';
import { CellTable } from './CellTable';

function formatCell({ cellNumber, voltageV }) {
  return `${formatNumber(voltageV, 3)}\u00a0V\u00a0(${cellNumber})`;
}

export function CellPanel({ status }) {
  const { cellVoltagesV } = status;
  const { lowest, highest, deltaMv } = summarizeCells(cellVoltagesV);
  const ratings = rateCells(status);
  const deltaColor = ['error', 'warning'].find(rating =>
    ratings.includes(rating),
  );

  return (
    <Panel style={styles.panel}>
      <View style={styles.summary}>
        <View style={styles.titles}>
          <Typography variant="labelLarge" role="heading">
            Cells
          </Typography>
          <Caption>{`Min\u00a0${formatCell(lowest)} · Max\u00a0${formatCell(highest)}`}</Caption>
        </View>
        <View accessible style={styles.delta}>
          <Measurement value={deltaMv} unit="mV" color={deltaColor} />
          <Caption>delta</Caption>
        </View>
      </View>
      <CellChart cellVoltagesV={cellVoltagesV} ratings={ratings} />
      <CellTable cellVoltagesV={cellVoltagesV} ratings={ratings} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 6, paddingBottom: 8 },
  summary: { flexDirection: 'row', alignItems: 'flex-end', gap: 12 },
  titles: { flex: 1, gap: 2 },
  delta: { alignItems: 'flex-end' },
});
