import { Panel } from '../common/Panel';
import { AlarmList } from './AlarmList';
import { PackOverview } from './PackOverview';
import { ReadingPanels } from './ReadingPanels';

/** Every value of a stored status, laid out as on Live Status. */
export function StoredReading({ status }) {
  return (
    <>
      <Panel color="header">
        <PackOverview status={status} />
      </Panel>
      <AlarmList status={status} />
      <ReadingPanels status={status} />
    </>
  );
}
