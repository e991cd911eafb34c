import { useClock } from '../../hooks/useClock';
import { ProgressTrack } from '../common/ProgressTrack';

const UPDATE_INTERVAL_MS = 200;

export function ScanProgress({ endsAtMs, durationMs }) {
  const nowMs = useClock(UPDATE_INTERVAL_MS);
  const progress = Math.min(1, 1 - (endsAtMs - nowMs) / durationMs);
  return (
    <ProgressTrack
      label="Scan progress"
      progress={progress}
      color="headerAccent"
      trackColor="headerTile"
    />
  );
}
