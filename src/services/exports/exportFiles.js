import { serializeProfile } from '../../domain/profile/profileFile';
import { countPacks } from '../../domain/transfer/transferLog';
import { createFileName } from '../../utils/fileName';
import { formatFileTime, formatIsoTime } from '../../utils/formatDate';
import { renderRecord } from '../record/recordDocument';
import { createReadingsCsv } from './readingsCsv';

// Each function writes one file and resolves its `{path, mimeType}`.

const MIME_TYPES = {
  csv: 'text/csv',
  json: 'application/json',
  pdf: 'application/pdf',
};

async function writeTextFile(files, nameParts, extension, text) {
  const path = await files.writeExport(
    createFileName(nameParts, extension),
    text,
  );
  return { path, mimeType: MIME_TYPES[extension] };
}

export function writeProfileFile(files, profile) {
  return writeTextFile(
    files,
    ['profile', profile.name],
    'json',
    serializeProfile(profile),
  );
}

function createSnapshotJson(deviceName, snapshot) {
  const file = {
    type: 'bms-snapshot',
    deviceName,
    ...snapshot,
    takenAt: formatIsoTime(snapshot.takenAt),
  };
  return `${JSON.stringify(file, null, 2)}\n`;
}

export function writeSnapshotFile(files, { deviceName, snapshot, format }) {
  const { takenAt, note } = snapshot;
  const text =
    format === 'csv'
      ? createReadingsCsv(deviceName, [
          { time: takenAt, status: snapshot, note },
        ])
      : createSnapshotJson(deviceName, snapshot);
  return writeTextFile(
    files,
    ['snapshot', deviceName, formatFileTime(takenAt)],
    format,
    text,
  );
}

export function writeReadingsFile(files, { deviceName, readings }) {
  const rows = readings.map(({ timeMs, status }) => ({ time: timeMs, status }));
  const nameParts = ['readings', deviceName, formatFileTime(rows.at(-1).time)];
  return writeTextFile(
    files,
    nameParts,
    'csv',
    createReadingsCsv(deviceName, rows),
  );
}

export async function writeRecordFile(files, { logs, recordDetails }) {
  const { device, startedAt } = logs.at(-1);
  const packCount = countPacks(logs);
  const subject = packCount === 1 ? device.name : `${packCount} packs`;
  const fileName = createFileName(
    ['commissioning', subject, formatFileTime(startedAt)],
    'pdf',
  );
  const path = await files.writePdfExport(
    fileName,
    renderRecord(logs, recordDetails),
  );
  return { path, mimeType: MIME_TYPES.pdf };
}
