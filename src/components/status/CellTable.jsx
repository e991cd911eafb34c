import { range } from 'd3-array';
import { Fragment } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { formatNumber } from '../../domain/formatValue';
import { usePanelWidth } from '../../hooks/usePanelWidth';
import { Typography } from '../common/Typography';
import { RowDividers } from './RowDividers';

const COLUMN_COUNTS = [8, 4, 2];
const MIN_COLUMN_WIDTH = 60;
const ROW_HEIGHT = 34;

/** Each column is one multi-line text, so a reading updates a few elements. */
export function CellTable({ cellVoltagesV, ratings }) {
  const { fontScale } = useWindowDimensions();
  const maxColumnCount = usePanelWidth() / (MIN_COLUMN_WIDTH * fontScale);
  const columnCount = COLUMN_COUNTS.find(count => count <= maxColumnCount) ?? 1;
  const texts = cellVoltagesV.map(voltageV => formatNumber(voltageV, 3));

  function renderVoltage(index) {
    const line = index < columnCount ? texts[index] : `\n${texts[index]}`;
    return ratings[index] ? (
      <Typography
        key={index}
        variant="labelMedium"
        color={ratings[index]}
        style={styles.line}
      >
        {line}
      </Typography>
    ) : (
      line
    );
  }

  return (
    <View
      accessible
      role="img"
      aria-label={texts
        .map((text, index) => `Cell ${index + 1}, ${text} V`)
        .join('. ')}
      style={styles.table}
    >
      <RowDividers rowCount={Math.ceil(texts.length / columnCount)} />
      {range(columnCount).map(columnIndex => {
        const indices = range(columnIndex, texts.length, columnCount);
        return (
          <Fragment key={columnIndex}>
            <Typography
              variant="labelSmall"
              color="secondaryText"
              style={styles.numbers}
            >
              {indices.map(index => index + 1).join('\n')}
            </Typography>
            <Typography variant="labelMedium" style={styles.voltages}>
              {indices.map(renderVoltage)}
            </Typography>
          </Fragment>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { flexDirection: 'row', alignItems: 'flex-start' },
  line: { lineHeight: ROW_HEIGHT },
  numbers: { flex: 2, lineHeight: ROW_HEIGHT },
  voltages: { flex: 5, lineHeight: ROW_HEIGHT },
});
