import {
  writeProfileFile,
  writeReadingsFile,
  writeRecordFile,
  writeSnapshotFile,
} from '../../services/exports/exportFiles';
import { createThunk } from '../createThunk';
import { invalidateQueries } from '../queries/queryApi';
import { runAndReport } from '../slices/messageSlice';

const openShareSheet = createThunk(
  'share/openSheet',
  async (file, { extra }) => {
    await extra.share.shareFile(file);
  },
);

/** The thunk settles once the file is written: the share sheet may never settle. */
function createShareThunk(type, writeFile) {
  return createThunk(type, async (content, { dispatch, extra }) => {
    const file = await writeFile(extra.files, content);
    dispatch(runAndReport(openShareSheet(file)));
  });
}

export const shareProfile = createShareThunk('share/profile', writeProfileFile);
export const shareSnapshot = createShareThunk(
  'share/snapshot',
  writeSnapshotFile,
);
export const shareReadings = createShareThunk(
  'share/readings',
  writeReadingsFile,
);
export const shareRecord = createShareThunk('share/record', writeRecordFile);

export const saveRecordDetails = createThunk(
  'share/saveRecordDetails',
  async ({ logIds, recordDetails }, { dispatch, extra }) => {
    await extra.transferLogRepository.saveRecordDetails(logIds, recordDetails);
    dispatch(invalidateQueries('TransferLogs'));
  },
);
