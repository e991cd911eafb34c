import { createFakeFiles } from '../../../dev/adapters/fakeFiles';
import { createSnapshot } from '../../../src/domain/status/snapshot';
import {
  writeProfileFile,
  writeReadingsFile,
  writeRecordFile,
  writeSnapshotFile,
} from '../../../src/services/exports/exportFiles';
import { buildLog } from '../../support/buildLog';
import { buildProfile } from '../../support/buildProfile';
import { buildReading } from '../../support/buildStatus';

const deviceName = 'Van 1/2';
const snapshot = createSnapshot('device-1', buildReading(0), '=1+1');
const readings = [buildReading(0), buildReading(1)];

async function exportText(writeFile, content) {
  const files = createFakeFiles();
  const { path } = await writeFile(files, content);
  return files.exportedFiles.get(path);
}

test.each([
  [
    'profile-16S-280Ah-1-2-3.json',
    'application/json',
    writeProfileFile,
    buildProfile({ name: '16S 280Ah 1/2 #3' }),
  ],
  [
    'snapshot-Van-1-2-2026-03-14-103000.csv',
    'text/csv',
    writeSnapshotFile,
    { deviceName, snapshot, format: 'csv' },
  ],
  [
    'readings-Van-1-2-2026-03-14-103001.csv',
    'text/csv',
    writeReadingsFile,
    { deviceName, readings },
  ],
  [
    'commissioning-Garage-pack-2026-03-14-103000.pdf',
    'application/pdf',
    writeRecordFile,
    { logs: [buildLog()], recordDetails: {} },
  ],
  [
    'commissioning-2-packs-2026-03-14-103000.pdf',
    'application/pdf',
    writeRecordFile,
    {
      logs: [buildLog(), buildLog(), buildLog({ deviceId: 'other' })],
      recordDetails: {},
    },
  ],
])('writes %s as %s', async (fileName, mimeType, writeFile, content) => {
  expect(await writeFile(createFakeFiles(), content)).toEqual({
    path: `/documents/exports/${fileName}`,
    mimeType,
  });
});

test('a JSON snapshot holds every stored value, with the time’s offset', async () => {
  const text = await exportText(writeSnapshotFile, {
    deviceName,
    snapshot,
    format: 'json',
  });

  expect(JSON.parse(text)).toEqual({
    ...snapshot,
    type: 'bms-snapshot',
    deviceName,
    takenAt: '2026-03-14T10:30:00+01:00',
  });
});

test('a CSV snapshot ends with its note', async () => {
  expect(
    await exportText(writeSnapshotFile, {
      deviceName,
      snapshot,
      format: 'csv',
    }),
  ).toMatch(/,"'=1\+1"$/);
});

test('a readings file has a row per reading', async () => {
  const text = await exportText(writeReadingsFile, { deviceName, readings });

  expect(text.match(/^2026[^,]+/gm)).toEqual([
    '2026-03-14T10:30:00+01:00',
    '2026-03-14T10:30:01+01:00',
  ]);
});
