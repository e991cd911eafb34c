import { toByteArray } from 'base64-js';
import { fullUUID, ScanMode } from 'react-native-ble-plx';
import { runIgnoringErrors } from '../nativeErrors';
import { toScanError } from './bleErrors';
import { waitForRadio } from './radioState';

// By default, iOS reports each device once and Android scans in low-power mode.
const SCAN_OPTIONS = { allowDuplicates: true, scanMode: ScanMode.LowLatency };
const RSSI_UNAVAILABLE = 127;

function toAdvertisement(device) {
  return {
    id: device.id,
    // iOS caches `name`, which is then outdated for a renamed board.
    name: device.localName || device.name || null,
    rssi: device.rssi === RSSI_UNAVAILABLE ? null : (device.rssi ?? null),
    serviceUuids: (device.serviceUUIDs ?? []).map(fullUUID),
    manufacturerData: device.manufacturerData
      ? toByteArray(device.manufacturerData)
      : null,
  };
}

export function createScanner(getManager) {
  let activeScan = null;

  async function stopScan() {
    if (activeScan !== null) {
      activeScan = null;
      await runIgnoringErrors(() => getManager().stopDeviceScan());
    }
  }

  async function startScan({ onAdvertisement, onError }) {
    // The library leaks the previous listener unless its scan is stopped first.
    const previousScanStopped = stopScan();
    const scan = Symbol('scan');
    activeScan = scan;

    function handleResult(error, device) {
      if (activeScan !== scan) {
        return;
      }
      if (error) {
        stopScan();
        onError(toScanError(error));
      } else {
        onAdvertisement(toAdvertisement(device));
      }
    }

    try {
      await previousScanStopped;
      await waitForRadio(getManager());
      if (activeScan === scan) {
        await getManager().startDeviceScan(null, SCAN_OPTIONS, handleResult);
      }
    } catch (error) {
      handleResult(error);
    }
  }

  return { startScan, stopScan };
}
