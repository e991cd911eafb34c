import { createEmitter } from './emitter';
import { createNoiseSource } from './noise';

const RSSI_NOISE_DB = 4;

function expandUuid(uuid) {
  return uuid.length === 4 ? `0000${uuid}-0000-1000-8000-00805f9b34fb` : uuid;
}

/** The UART service of JBD and Daly modules: xxx1 notifies, xxx2 takes writes. */
export function createUartService(uuid) {
  const prefix = uuid.slice(0, 3);
  return {
    uuid,
    characteristics: [
      { uuid: `${prefix}1`, properties: ['notify'] },
      { uuid: `${prefix}2`, properties: ['write'] },
    ],
  };
}

/** The BLE module of a device: its advertisement, GATT service and one link. */
export function createPeripheral({
  id,
  name,
  rssi = -60,
  serviceUuids = [],
  manufacturerData = null,
  service = null,
}) {
  const getNoise = createNoiseSource(id);
  const connections = createEmitter();
  const writes = createEmitter();
  const timers = new Set();
  let link = null;
  let acceptsConnections = true;

  function hasCharacteristic(uuid, property) {
    return service.characteristics.some(
      characteristic =>
        expandUuid(characteristic.uuid) === uuid &&
        characteristic.properties.includes(property),
    );
  }

  return {
    // Called by the radio.
    createAdvertisement: () => ({
      id,
      name,
      rssi: Math.round(rssi + getNoise(RSSI_NOISE_DB)),
      serviceUuids: serviceUuids.map(expandUuid),
      manufacturerData: manufacturerData && Uint8Array.from(manufacturerData),
    }),
    isConnectable: () => acceptsConnections && link === null,
    hasChannel: ({ serviceUuid, notifyUuid, writeUuid }) =>
      service !== null &&
      expandUuid(service.uuid) === serviceUuid &&
      hasCharacteristic(notifyUuid, 'notify') &&
      hasCharacteristic(writeUuid, 'write'),
    attach(nextLink) {
      link = nextLink;
      connections.emit();
    },
    detach() {
      link = null;
      timers.forEach(timer => clearTimeout(timer));
      timers.clear();
    },
    receive: writes.emit,

    // Called by the board.
    onConnect: connections.subscribe,
    onWrite: writes.subscribe,
    isConnected: () => link !== null,
    notify: bytes => link?.notify(bytes),
    dropLink: () => link?.drop(),
    setConnectable(isConnectable) {
      acceptsConnections = isConnectable;
    },
    /** A `setTimeout` that is cancelled when the link ends. */
    schedule(callback, delayMs) {
      if (link === null) {
        return;
      }
      const timer = setTimeout(() => {
        timers.delete(timer);
        callback();
      }, delayMs);
      timers.add(timer);
    },
  };
}
