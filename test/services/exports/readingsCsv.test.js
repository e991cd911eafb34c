import Papa from 'papaparse';
import { createReadingsCsv } from '../../../src/services/exports/readingsCsv';
import { buildStatus, START_TIME_MS } from '../../support/buildStatus';

function createRow(overrides, note) {
  return { time: START_TIME_MS, status: buildStatus(overrides), note };
}

function exportAndParse(rows, deviceName = 'Van') {
  return Papa.parse(createReadingsCsv(deviceName, rows), { header: true }).data;
}

test('holds every value of a reading under its column', () => {
  const row = createRow(
    {
      cellVoltagesV: [3.301, 2.48],
      temperaturesC: [-1.5],
      dischargeFetOn: false,
      alarms: ['cellUnderVoltage', 'shortCircuit'],
    },
    'Under load',
  );

  expect(exportAndParse([row])).toEqual([
    {
      Time: '2026-03-14T10:30:00+01:00',
      Device: 'Van',
      'State of charge (%)': '82',
      'Pack voltage (V)': '52.8',
      'Current (A)': '-12.4',
      'Charge switch': 'on',
      'Discharge switch': 'off',
      Alarms: 'Cell under-voltage; Short circuit',
      Cycles: '37',
      'Remaining capacity (Ah)': '82',
      Balancing: 'off',
      'Switch temperature (°C)': '',
      'Cell 1 (V)': '3.301',
      'Cell 2 (V)': '2.48',
      'Probe 1 (°C)': '-1.5',
      Note: 'Under load',
    },
  ]);
});

test.each([4, 16, 32])(
  'header and row have equal column counts for %p cells',
  cellCount => {
    const csv = createReadingsCsv('Van', [
      createRow({ cellVoltagesV: Array(cellCount).fill(3.3) }),
    ]);

    const columnCounts = Papa.parse(csv).data.map(fields => fields.length);

    expect(columnCounts).toEqual([15 + cellCount, 15 + cellCount]);
  },
);

test('pads a row that has fewer probes than another', () => {
  const [record] = exportAndParse([
    createRow({ temperaturesC: [] }, 'First'),
    createRow(),
  ]);

  expect(record).toMatchObject({ 'Probe 2 (°C)': '', Note: 'First' });
});

test('writes a negative current as a bare number', () => {
  expect(createReadingsCsv('Van', [createRow()])).toContain(',-12.4,');
});

test.each(['=1+1', '+1', '-1+1', '@SUM(A1)', '\t=1', '=1+1\n=2+2'])(
  'marks the formula %j as text',
  text => {
    expect(exportAndParse([createRow({}, text)], text)).toMatchObject([
      { Device: `'${text}`, Note: `'${text}` },
    ]);
  },
);

test('keeps separators, quotes and line breaks in a note', () => {
  const note = 'a,"b";\r\n=储能';

  expect(exportAndParse([createRow({}, note)])).toMatchObject([{ Note: note }]);
});

test('starts with a BOM', () => {
  expect(createReadingsCsv('Van', [createRow()])).toMatch(/^\ufeffTime,/);
});
