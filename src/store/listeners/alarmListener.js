import { listStartedAlarms } from '../../domain/alarms';
import { recordAlarmEvents } from '../../services/alarmRecording';
import { createThunk } from '../createThunk';
import { invalidateQueries } from '../queries/queryApi';
import { runAndReport } from '../slices/messageSlice';
import { addReading, selectLatestReading } from '../slices/readingsSlice';

const saveAlarmEvents = createThunk(
  'alarmEvents/save',
  async (alarmStart, { dispatch, extra }) => {
    await recordAlarmEvents(extra.alarmEventRepository, alarmStart);
    dispatch(invalidateQueries('Snapshots', 'Counters'));
  },
);

export function addAlarmListener(listeners) {
  listeners.startListening({
    actionCreator: addReading,
    effect({ payload: reading }, { dispatch, getState, getOriginalState }) {
      const previousAlarms =
        selectLatestReading(getOriginalState())?.status.alarms ?? [];
      const alarmKeys = listStartedAlarms(
        previousAlarms,
        reading.status.alarms,
      );
      if (alarmKeys.length > 0) {
        const { deviceId } = getState().readings;
        dispatch(
          runAndReport(saveAlarmEvents({ deviceId, reading, alarmKeys })),
        );
      }
    },
  });
}
