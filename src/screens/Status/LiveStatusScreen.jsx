import { ActionButton } from '../../components/common/ActionButton';
import { StateMessage } from '../../components/common/StateMessage';
import { BrandHeader } from '../../components/layout/BrandHeader';
import { Page } from '../../components/layout/Page';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { TitleBar } from '../../components/layout/TitleBar';
import { AlarmList } from '../../components/status/AlarmList';
import { DeviceDetails } from '../../components/status/DeviceDetails';
import { LiveReading } from '../../components/status/LiveReading';
import { PackOverview } from '../../components/status/PackOverview';
import { PartialSettingsNotice } from '../../components/status/PartialSettingsNotice';
import { ReadingPanels } from '../../components/status/ReadingPanels';
import { ReconnectNotice } from '../../components/status/ReconnectNotice';
import { StaleNotice } from '../../components/status/StaleNotice';
import { StatusShortcuts } from '../../components/status/StatusShortcuts';
import { formatCount } from '../../domain/formatValue';
import { useConnection } from '../../hooks/useConnection';
import { useCellCount, useFreshness } from '../../hooks/useReadings';
import { getDeviceName } from '../../utils/formatDevice';
import { joinDetails } from '../../utils/formatText';

export function LiveStatusScreen({ navigation }) {
  const { device, isConnected, disconnect } = useConnection();
  const freshness = useFreshness();
  const cellCount = useCellCount();
  const details = [
    device.maker,
    cellCount && formatCount(cellCount, 'cell'),
    freshness !== 'paused' && freshness,
  ];

  function disconnectAndLeave() {
    navigation.goBack();
    disconnect();
  }

  const header = (
    <BrandHeader>
      <TitleBar
        isBranded
        title={getDeviceName(device)}
        subtitle={joinDetails(details)}
      >
        <ActionButton
          variant="text"
          color="onHeader"
          label="Disconnect"
          onPress={disconnectAndLeave}
        />
      </TitleBar>
      <LiveReading renderStatus={status => <PackOverview status={status} />} />
    </BrandHeader>
  );

  return (
    <Page isBranded>
      <ScrollContent header={header}>
        <ReconnectNotice />
        <StaleNotice />
        <LiveReading renderStatus={status => <AlarmList status={status} />} />
        <PartialSettingsNotice deviceId={device.id} />
        <StatusShortcuts
          deviceId={device.id}
          isConnected={isConnected}
          isLive={freshness === 'live'}
        />
        <LiveReading
          placeholder={
            isConnected && <StateMessage body="Waiting for the first reading" />
          }
          renderStatus={status => <ReadingPanels status={status} />}
        />
        <DeviceDetails device={device} />
      </ScrollContent>
    </Page>
  );
}
