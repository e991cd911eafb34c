import { getAlarm } from '../alarms';
import { formatNumber, formatTemperature } from '../formatValue';
import { summarizeCells, summarizeTemperatures } from './statusSummary';

const SEVERITY_ORDER = ['fault', 'warning', 'notice'];

function describeCell({ cellNumber, voltageV }) {
  return {
    subject: `Cell ${cellNumber}`,
    value: `${formatNumber(voltageV, 3)} V`,
  };
}

function describeTemperature(subject, temperatureC, tempUnit) {
  return Number.isFinite(temperatureC)
    ? { subject, value: formatTemperature(temperatureC, tempUnit) }
    : null;
}

/** The cell or value behind an alarm, as `{subject, value}`; null if it has none. */
export function getAlarmCause(alarmKey, status, tempUnit) {
  const cells = summarizeCells(status.cellVoltagesV);
  const temperatures = summarizeTemperatures(status.temperaturesC);
  switch (getAlarm(alarmKey).measurement) {
    case 'highestCell':
      return describeCell(cells.highest);
    case 'lowestCell':
      return describeCell(cells.lowest);
    case 'cellDelta':
      return {
        subject: `The gap between cells ${cells.lowest.cellNumber} and ${cells.highest.cellNumber}`,
        value: `${cells.deltaMv} mV`,
      };
    case 'packVoltage':
      return {
        subject: 'The pack',
        value: `${formatNumber(status.packVoltageV, 1)} V`,
      };
    case 'current':
      return {
        subject: 'The current',
        value: `${formatNumber(status.currentA, 1)} A`,
      };
    case 'soc':
      return {
        subject: 'The charge',
        value: `${formatNumber(status.socPct)} %`,
      };
    case 'highestTemperature':
      return describeTemperature(
        'The hottest probe',
        temperatures?.maxC,
        tempUnit,
      );
    case 'lowestTemperature':
      return describeTemperature(
        'The coldest probe',
        temperatures?.minC,
        tempUnit,
      );
    case 'mosfetTemperature':
      return describeTemperature(
        'The switch probe',
        status.mosfetTemperatureC,
        tempUnit,
      );
    case 'temperatureRange':
      return (
        temperatures && {
          subject: 'The pack',
          value: `${formatTemperature(temperatures.minC, tempUnit)} to ${formatTemperature(temperatures.maxC, tempUnit)}`,
        }
      );
    default:
      return null;
  }
}

function describeOpenSwitches({ chargeFetOn, dischargeFetOn }) {
  if (chargeFetOn) {
    return dischargeFetOn ? '' : 'Discharge is off.';
  }
  return dischargeFetOn ? 'Charge is off.' : 'Charge and discharge are off.';
}

/** The alarms of `status`, the most severe first, each with a `detail` sentence. */
export function describeAlarms(status, tempUnit) {
  return status.alarms
    .map(getAlarm)
    .sort(
      (left, right) =>
        SEVERITY_ORDER.indexOf(left.severity) -
        SEVERITY_ORDER.indexOf(right.severity),
    )
    .map((alarm, index) => {
      const cause = getAlarmCause(alarm.key, status, tempUnit);
      const isPrimaryAlarm = index === 0 && alarm.severity !== 'notice';
      const sentences = [
        cause && `${cause.subject} is at ${cause.value}.`,
        isPrimaryAlarm && describeOpenSwitches(status),
      ];
      return { ...alarm, detail: sentences.filter(Boolean).join(' ') };
    });
}
