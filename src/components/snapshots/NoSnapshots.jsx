import { StateMessage } from '../common/StateMessage';

export function NoSnapshots() {
  return (
    <StateMessage
      icon="camera-outline"
      title="No snapshots yet"
      body="Connect to a battery and tap Save Snapshot to keep its readings."
    />
  );
}
