import { useFreshness } from '../../hooks/useReadings';
import { Notice } from '../common/Notice';

export function StaleNotice() {
  return (
    useFreshness() === 'stale' && (
      <Notice
        tone="warning"
        icon="clock-alert-outline"
        title="Readings are stale"
        body="The BMS has not replied for over 5 seconds. Move closer; Cellwright keeps trying."
      />
    )
  );
}
