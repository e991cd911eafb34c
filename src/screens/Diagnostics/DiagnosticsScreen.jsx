import { IconAction } from '../../components/common/IconAction';
import { SectionHeading } from '../../components/common/SectionHeading';
import { AlarmEventList } from '../../components/diagnostics/AlarmEventList';
import { CounterTable } from '../../components/diagnostics/CounterTable';
import { TrendPanel } from '../../components/diagnostics/TrendPanel';
import { WeakCellNotice } from '../../components/diagnostics/WeakCellNotice';
import { DetailPage } from '../../components/layout/DetailPage';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { ReconnectNotice } from '../../components/status/ReconnectNotice';
import { StaleNotice } from '../../components/status/StaleNotice';
import { useCounters, useDeviceSettings } from '../../hooks/useBoardData';
import { useConnection } from '../../hooks/useConnection';
import { useShareReadings } from '../../hooks/useShareReadings';
import { getDeviceName } from '../../utils/formatDevice';

export function DiagnosticsScreen() {
  const { device } = useConnection();
  const deviceName = getDeviceName(device);
  const { data: counters } = useCounters();
  const { data: deviceSettings } = useDeviceSettings();
  const { hasReadings, shareReadings } = useShareReadings(deviceName);
  return (
    <DetailPage
      title="Diagnostics"
      subtitle={deviceName}
      actions={
        <IconAction
          icon="share-variant-outline"
          label="Share readings as CSV"
          disabled={!hasReadings}
          onPress={shareReadings}
        />
      }
    >
      <ScrollContent>
        <ReconnectNotice />
        <StaleNotice />
        <WeakCellNotice />
        <TrendPanel deviceValues={deviceSettings?.values} />
        <SectionHeading title="Alarm events" />
        <AlarmEventList deviceId={device.id} />
        {counters && (
          <CounterTable counters={counters} detail="Since the last save" />
        )}
      </ScrollContent>
    </DetailPage>
  );
}
