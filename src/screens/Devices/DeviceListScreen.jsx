import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { ActionButton } from '../../components/common/ActionButton';
import { SectionHeading } from '../../components/common/SectionHeading';
import { BatchNotice } from '../../components/devices/BatchNotice';
import { ConnectionDialog } from '../../components/devices/ConnectionDialog';
import { DeviceCard } from '../../components/devices/DeviceCard';
import { RenameDialog } from '../../components/devices/RenameDialog';
import { ScanHeader } from '../../components/devices/ScanHeader';
import { ScanNotice } from '../../components/devices/ScanNotice';
import { TerminatedTransferNotice } from '../../components/devices/TerminatedTransferNotice';
import { CardList } from '../../components/layout/CardList';
import { ContentColumn } from '../../components/layout/ContentColumn';
import { Page } from '../../components/layout/Page';
import { useBatch } from '../../hooks/useBatch';
import { useClock } from '../../hooks/useClock';
import { useConnectionAttempt } from '../../hooks/useConnectionAttempt';
import { useDeviceGroups } from '../../hooks/useDevices';
import { useScan } from '../../hooks/useScan';
import { useOpenTransfer } from '../../hooks/useTransfer';

const AGE_UPDATE_INTERVAL_MS = 1000;
const SHOW_UNRECOGNIZED_ROW = { id: 'showUnrecognized' };

function listSectionRows(title, devices, rowFields) {
  const deviceRows = devices.map(device => ({
    id: device.id,
    device,
    ...rowFields,
  }));
  return deviceRows.length > 0 ? [{ id: title, title }, ...deviceRows] : [];
}

function listRows(groups, showsUnrecognized) {
  const unrecognizedRows = listSectionRows(
    'Other Bluetooth devices',
    groups.unrecognized,
  );
  return [
    ...listSectionRows('Connected', groups.connected, {
      isConnected: true,
      canRename: true,
    }),
    ...listSectionRows('Nearby', groups.nearby),
    ...(showsUnrecognized || unrecognizedRows.length === 0
      ? unrecognizedRows
      : [SHOW_UNRECOGNIZED_ROW]),
    ...listSectionRows('Connected before', groups.previous, {
      canRename: true,
    }),
  ];
}

export function DeviceListScreen({ navigation }) {
  const scan = useScan();
  const groups = useDeviceGroups();
  const batch = useBatch();
  const openTransfer = useOpenTransfer();
  const attempt = useConnectionAttempt(openDevice);
  const nowMs = useClock(AGE_UPDATE_INTERVAL_MS);
  const [showsUnrecognized, setShowsUnrecognized] = useState(false);
  const [renamedDevice, setRenamedDevice] = useState(null);
  const batteryCount = groups.connected.length + groups.nearby.length;

  function openDevice(device) {
    if (batch.profile && !batch.isVerified(device.id)) {
      openTransfer({ profileId: batch.profile.id });
    } else {
      navigation.navigate('LiveStatus');
    }
  }

  function renderRow(row) {
    const { title, device, isConnected, canRename } = row;
    if (row === SHOW_UNRECOGNIZED_ROW) {
      return (
        <ActionButton
          variant="text"
          label="BMS not listed? Show other devices"
          onPress={() => setShowsUnrecognized(true)}
        />
      );
    }
    if (title) {
      return <SectionHeading title={title} />;
    }
    return (
      <DeviceCard
        device={device}
        isConnected={isConnected}
        isVerified={batch.isVerified(device.id)}
        nowMs={nowMs}
        onPress={() =>
          isConnected
            ? navigation.navigate('LiveStatus')
            : attempt.connect(device)
        }
        onRename={canRename && (() => setRenamedDevice(device))}
      />
    );
  }

  return (
    <Page isBranded>
      <CardList
        items={listRows(groups, showsUnrecognized)}
        renderCard={renderRow}
        header={
          <>
            <ScanHeader scan={scan} batteryCount={batteryCount} />
            <ContentColumn style={styles.notices}>
              <TerminatedTransferNotice />
              {batch.profile && <BatchNotice batch={batch} />}
              <ScanNotice
                scan={scan}
                hasResults={batteryCount > 0}
                hasKnownDevices={batteryCount + groups.previous.length > 0}
              />
            </ContentColumn>
          </>
        }
      />
      <ConnectionDialog attempt={attempt} />
      {renamedDevice && (
        <RenameDialog
          device={renamedDevice}
          onClose={() => setRenamedDevice(null)}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  notices: { marginBottom: 6 },
});
