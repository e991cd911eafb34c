import { CodedError, ErrorCode } from '../../domain/errors';
import { createSnapshot } from '../../domain/status/snapshot';
import { createThunk } from '../createThunk';
import { invalidateQueries } from '../queries/queryApi';
import { selectLatestReading } from '../slices/readingsSlice';

export const saveSnapshot = createThunk(
  'snapshots/save',
  async (_, { dispatch, getState, extra }) => {
    const { deviceId, freshness } = getState().readings;
    if (freshness !== 'live') {
      throw new CodedError(
        ErrorCode.STALE_READING,
        `Cannot save a reading with freshness ${freshness}`,
      );
    }
    await extra.snapshotRepository.save(
      createSnapshot(deviceId, selectLatestReading(getState())),
    );
    dispatch(invalidateQueries('Snapshots'));
  },
);

export const saveSnapshotNote = createThunk(
  'snapshots/saveNote',
  async ({ id, note }, { dispatch, extra }) => {
    await extra.snapshotRepository.saveNote(id, note);
    dispatch(invalidateQueries('Snapshots'));
  },
);

export const deleteSnapshot = createThunk(
  'snapshots/delete',
  async (id, { dispatch, extra }) => {
    await extra.snapshotRepository.deleteById(id);
    dispatch(invalidateQueries('Snapshots'));
  },
);
