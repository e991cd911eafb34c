import { lightColors as colors } from '../../config/colors';
import {
  formatNumber,
  formatOnOff,
  formatTemperature,
} from '../../domain/formatValue';
import { describeAlarms } from '../../domain/status/alarmText';
import { layOutCellBars, rateCells } from '../../domain/status/cellChart';
import { summarizeCells } from '../../domain/status/statusSummary';
import { markup } from './markup';
import { renderFields } from './recordParts';

const AXIS_WIDTH = 40;
const PLOT_WIDTH = 660;
const PLOT_HEIGHT = 70;
const PLOT_TOP = 6;
const LABELS_HEIGHT = 26;
const MAX_CELLS_AT_FULL_FONT_SIZE = 24;

function renderCellChart(status) {
  const { cellVoltagesV } = status;
  const { extentMv, bars } = layOutCellBars(
    cellVoltagesV,
    PLOT_WIDTH,
    PLOT_HEIGHT,
  );
  const ratings = rateCells(status);
  const fontSize = bars.length > MAX_CELLS_AT_FULL_FONT_SIZE ? 7 : 9;
  const columns = bars.map(
    ({ cellNumber, x, y, width, height }, index) => markup`
      <rect x="${x}" y="${y}" width="${width}" height="${height}" rx="1.5" fill="${colors[ratings[index] ?? 'chartSeries']}" />
      <text x="${x + width / 2}" y="${PLOT_HEIGHT + 11}" text-anchor="middle">${cellNumber}</text>
      <text x="${x + width / 2}" y="${PLOT_HEIGHT + 22}" text-anchor="middle" style="font-size: ${fontSize}px; fill: ${colors.text}">${formatNumber(cellVoltagesV[index], 3)}</text>`,
  );
  return markup`
    <svg role="img" aria-label="Cell voltages" viewBox="${-AXIS_WIDTH} ${-PLOT_TOP} ${AXIS_WIDTH + PLOT_WIDTH} ${PLOT_TOP + PLOT_HEIGHT + LABELS_HEIGHT}">
      <g transform="translate(${-AXIS_WIDTH} 3)">
        <text>+${extentMv} mV</text>
        <text y="${PLOT_HEIGHT / 2}">average</text>
        <text y="${PLOT_HEIGHT - 3}">−${extentMv} mV</text>
        <text y="${PLOT_HEIGHT + 8}">Cell</text>
        <text y="${PLOT_HEIGHT + 19}">Volts</text>
      </g>
      <line x2="${PLOT_WIDTH}" y1="${PLOT_HEIGHT / 2}" y2="${PLOT_HEIGHT / 2}" stroke="${colors.divider}" />
      ${columns}
    </svg>`;
}

function listReadingFields(status) {
  const alarms = describeAlarms(status, 'C').filter(
    ({ severity }) => severity !== 'notice',
  );
  return [
    ['State of charge', `${formatNumber(status.socPct)} %`],
    ['Pack voltage', `${formatNumber(status.packVoltageV, 2)} V`],
    ['Current', `${formatNumber(status.currentA, 1)} A`],
    ['Cell delta', `${summarizeCells(status.cellVoltagesV).deltaMv} mV`],
    [
      'Temperatures',
      status.temperaturesC
        .map(valueC => formatTemperature(valueC, 'C'))
        .join(', ') || 'No probe',
    ],
    [
      'Charge / discharge',
      `${formatOnOff(status.chargeFetOn)} / ${formatOnOff(status.dischargeFetOn)}`,
    ],
    ['Alarms', alarms.map(({ label }) => label).join(', ') || 'None'],
  ];
}

export function renderReadings(status) {
  const content = status
    ? [renderFields(listReadingFields(status)), renderCellChart(status)]
    : markup`<p>No reading was taken.</p>`;
  return markup`<div class="readings"><h2>Readings after the transfer</h2>${content}</div>`;
}
