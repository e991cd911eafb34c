import { extent, max, min } from 'd3-array';
import { convertTemperature } from '../formatValue';

// Each new reading redraws an hour of them, so a status is scanned only once.
const cellExtentsByStatus = new WeakMap();

function getCellExtentV(status) {
  if (!cellExtentsByStatus.has(status)) {
    const [lowestV, highestV] = extent(status.cellVoltagesV);
    cellExtentsByStatus.set(status, { lowestV, highestV });
  }
  return cellExtentsByStatus.get(status);
}

/**
 * The charts of Diagnostics, in display units. `values` are the board's
 * settings; a limit that they lack is left out.
 */
export function listTrends(values, tempUnit) {
  const convertToDisplayUnit = valueC =>
    valueC === undefined ? undefined : convertTemperature(valueC, tempUnit);
  const trends = [
    {
      title: 'Cell voltage',
      unit: 'V',
      decimals: 3,
      minSpan: 0.1,
      series: [
        {
          label: 'Highest',
          color: 'primary',
          getValue: status => getCellExtentV(status).highestV,
        },
        {
          label: 'Lowest',
          color: 'warning',
          getValue: status => getCellExtentV(status).lowestV,
        },
      ],
      limits: [values.cellUnderVoltV, values.cellOverVoltV],
    },
    {
      title: 'Current',
      unit: 'A',
      decimals: 1,
      minSpan: 10,
      series: [{ color: 'chartSeries', getValue: status => status.currentA }],
      limits: [-values.dischargeOverCurrentA, values.chargeOverCurrentA],
    },
    {
      title: 'Pack voltage',
      unit: 'V',
      decimals: 2,
      minSpan: 1,
      series: [
        { color: 'chartSeries', getValue: status => status.packVoltageV },
      ],
      limits: [values.packUnderVoltV, values.packOverVoltV],
    },
    {
      title: 'Temperature',
      unit: `°${tempUnit}`,
      decimals: 1,
      minSpan: 10,
      series: [
        {
          label: 'Highest',
          color: 'primary',
          getValue: status => convertToDisplayUnit(max(status.temperaturesC)),
        },
        {
          label: 'Lowest',
          color: 'warning',
          getValue: status => convertToDisplayUnit(min(status.temperaturesC)),
        },
      ],
      limits: [
        values.dischargeUnderTempC,
        values.chargeUnderTempC,
        values.chargeOverTempC,
        values.dischargeOverTempC,
      ].map(convertToDisplayUnit),
    },
  ];
  return trends.map(trend => ({
    ...trend,
    limits: [...new Set(trend.limits.filter(Number.isFinite))],
  }));
}
