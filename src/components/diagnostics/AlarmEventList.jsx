import { useAlarmEventsInfiniteQuery } from '../../store/queries/snapshotQueries';
import { ActionButton } from '../common/ActionButton';
import { Footnote } from '../common/Footnote';
import { PendingQuery } from '../common/PendingQuery';
import { AlarmEventCard } from './AlarmEventCard';

export function AlarmEventList({ deviceId }) {
  const query = useAlarmEventsInfiniteQuery(deviceId);
  if (!query.data || query.error) {
    return <PendingQuery query={query} />;
  }
  const events = query.data.pages.flat();
  if (events.length === 0) {
    return (
      <Footnote
        icon="bell-check-outline"
        text="None so far. While you are connected, each alarm is saved here with its readings."
      />
    );
  }
  return (
    <>
      {events.map(event => (
        <AlarmEventCard key={event.id} event={event} />
      ))}
      {query.hasNextPage && (
        <ActionButton
          variant="text"
          label="Show earlier events"
          onPress={query.fetchNextPage}
        />
      )}
    </>
  );
}
