import { max, range } from 'd3-array';
import Papa from 'papaparse';
import { getAlarm } from '../../domain/alarms';
import { formatOnOff } from '../../domain/formatValue';
import { formatIsoTime } from '../../utils/formatDate';

// Excel reads a file as UTF-8 only if it starts with a BOM.
const BOM = '\ufeff';

// Papa's default pattern does not match text that spans several lines.
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

const STATUS_COLUMNS = [
  ['State of charge (%)', status => status.socPct],
  ['Pack voltage (V)', status => status.packVoltageV],
  ['Current (A)', status => status.currentA],
  ['Charge switch', status => formatOnOff(status.chargeFetOn)],
  ['Discharge switch', status => formatOnOff(status.dischargeFetOn)],
  [
    'Alarms',
    status => status.alarms.map(key => getAlarm(key).label).join('; '),
  ],
  ['Cycles', status => status.cycleCount],
  ['Remaining capacity (Ah)', status => status.remainingCapacityAh],
  ['Balancing', status => formatOnOff(status.isBalancing)],
  ['Switch temperature (°C)', status => status.mosfetTemperatureC],
];

function createArrayColumns(rows, field, createTitle) {
  const columnCount = max(rows, ({ status }) => status[field].length);
  return range(columnCount).map(index => [
    createTitle(index + 1),
    status => status[field][index],
  ]);
}

/** A row is `{time, status, note?}`. The longest row sets the column count. */
export function createReadingsCsv(deviceName, rows) {
  const columns = [
    ...STATUS_COLUMNS,
    ...createArrayColumns(
      rows,
      'cellVoltagesV',
      number => `Cell ${number} (V)`,
    ),
    ...createArrayColumns(
      rows,
      'temperaturesC',
      number => `Probe ${number} (°C)`,
    ),
  ];
  const table = {
    fields: ['Time', 'Device', ...columns.map(([title]) => title), 'Note'],
    data: rows.map(({ time, status, note }) => [
      formatIsoTime(time),
      deviceName,
      ...columns.map(([, getValue]) => getValue(status)),
      note,
    ]),
  };
  return BOM + Papa.unparse(table, { escapeFormulae: FORMULA_PATTERN });
}
