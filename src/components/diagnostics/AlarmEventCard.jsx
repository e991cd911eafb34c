import { useNavigation } from '@react-navigation/native';
import { getAlarm } from '../../domain/alarms';
import { getAlarmCause } from '../../domain/status/alarmText';
import { useTempUnit } from '../../hooks/useSettings';
import { formatDayAndTime, formatTime } from '../../utils/formatDate';
import { joinDetails } from '../../utils/formatText';
import { IconTile } from '../common/IconTile';
import { ListCard } from '../common/ListCard';

export function AlarmEventCard({ event }) {
  const navigation = useNavigation();
  const {
    alarmKey,
    status,
    snapshotId,
    startedAt,
    lastStartedAt,
    occurrenceCount,
  } = event;
  const { label, severity } = getAlarm(alarmKey);
  const cause = getAlarmCause(alarmKey, status, useTempUnit());
  const details = [
    formatDayAndTime(startedAt),
    cause && `${cause.subject.toLowerCase()} at ${cause.value}`,
    occurrenceCount > 1 &&
      `${occurrenceCount} times until ${formatTime(lastStartedAt)}`,
  ];
  return (
    <ListCard
      leading={
        <IconTile
          icon="battery-alert-variant-outline"
          tone={severity === 'fault' ? 'error' : 'warning'}
        />
      }
      title={label}
      subtitle={joinDetails(details)}
      onPress={() => navigation.navigate('SnapshotDetail', { snapshotId })}
    />
  );
}
