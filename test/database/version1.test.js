import { readFileSync } from 'node:fs';
import initSqlJs from 'sql.js';
import { createFakeAdapters } from '../../dev/adapters/fakeAdapters';
import { createSqlDatabase } from '../../dev/adapters/sqlDatabase';
import { resolveRestoreSettings } from '../../src/domain/transfer/targetSettings';
import { listLogRows } from '../../src/domain/transfer/transferLog';
import { createServices } from '../../src/services/createServices';
import { renderRecord } from '../../src/services/record/recordDocument';
import { loadStoredData } from '../../src/services/startup';
import { buildProfile } from '../support/buildProfile';
import { buildStatus } from '../support/buildStatus';
import { FIRST_PAGE } from '../support/createDatabase';

const STATUS = buildStatus({
  packVoltageV: 12.38,
  cellVoltagesV: [3.3, 2.48, 3.3, 3.3],
  alarms: ['cellUnderVoltage'],
});

let services;
let storedData;
let log;

beforeAll(async () => {
  const SQL = await initSqlJs();
  const fixture = new SQL.Database();
  fixture.run(readFileSync(require.resolve('./version1Fixture.sql'), 'utf8'));
  services = createServices({
    ...createFakeAdapters({ SQL }),
    database: createSqlDatabase(SQL, { data: fixture.export() }),
  });
  storedData = await loadStoredData(services);
  [log] = await services.transferLogRepository.listByIds(['log-1']);
});

test('loads the device', () => {
  expect(storedData.devices).toEqual([
    {
      id: 'device-1',
      name: 'JBD-SP04S',
      maker: 'JBD',
      model: 'SP04S034',
      firmwareVersion: '2.5',
      serialNumber: 'JB1234',
      lastSeenAt: '2026-03-14T09:00:00.000Z',
      lastConnectedAt: '2026-03-14T09:01:00.000Z',
      nickname: 'Van',
    },
  ]);
});

test('loads the profile', () => {
  expect(storedData.profiles).toEqual([
    buildProfile({
      cellCount: 4,
      notes: 'Hütte',
      sourceDeviceId: 'device-1',
      params: { shortCircuitA: null },
    }),
  ]);
});

test('loads the snapshot', async () => {
  expect(
    await services.snapshotRepository.listByDevice('device-1', FIRST_PAGE),
  ).toEqual([
    {
      id: 'snapshot-1',
      deviceId: 'device-1',
      takenAt: '2026-03-14T09:10:00.000Z',
      note: 'Under load',
      ...STATUS,
    },
  ]);
});

test('counts the snapshot', async () => {
  expect(
    await services.snapshotRepository.countByDevice(FIRST_PAGE),
  ).toMatchObject([{ deviceId: 'device-1', snapshotCount: 1 }]);
});

test('loads the alarm event', async () => {
  expect(
    await services.alarmEventRepository.listByDevice('device-1', FIRST_PAGE),
  ).toMatchObject([
    { alarmKey: 'cellUnderVoltage', occurrenceCount: 3, status: STATUS },
  ]);
});

test('finds the interrupted transfer', async () => {
  expect(
    await services.transferLogRepository.findInterrupted('device-1'),
  ).toMatchObject({ id: 'log-1', changedParams: ['cellOverVoltV'] });
});

test('lists the values of the log', () => {
  expect(listLogRows(log)).toMatchObject([
    { key: 'cellOverVoltV', before: 3.75, requested: 3.65, readBack: 3.7 },
    { key: 'shortCircuitA', requested: 500, outcome: 'omitted' },
  ]);
});

test('keeps the counters of the log', () => {
  expect(log.counters).toEqual({ cellUnderVoltage: 14, restart: 5 });
});

test('restores from the log', () => {
  expect(resolveRestoreSettings(log.previousSettings).values).toEqual({
    cellOverVoltV: 3.75,
  });
});

test('renders the record of the log', () => {
  expect(renderRecord([log], log.recordDetails)).toMatch(
    /15:25:08 UTC\+05:45.*JB1234.*Barn.*3\.700 V instead of 3\.650 V/s,
  );
});
