import { BleManager } from 'react-native-ble-plx';
import { createConnection } from './connection';
import { subscribeRadioState } from './radioState';
import { createScanner } from './scanner';

export function createBleAdapter() {
  const latestConnections = new Map();
  let manager = null;

  // On iOS, constructing the manager shows the permission prompt.
  function getManager() {
    manager ??= new BleManager();
    return manager;
  }

  async function disconnect(deviceId) {
    await latestConnections.get(deviceId)?.close();
  }

  async function connect(deviceId, { timeoutMs, onDisconnect }) {
    // Not awaited: the new attempt must be cancellable as soon as this call returns.
    disconnect(deviceId);
    const connection = createConnection(getManager(), deviceId, {
      timeoutMs,
      onDisconnect,
      isSuperseded: () => !latestConnections.get(deviceId).isClosed(),
    });
    latestConnections.set(deviceId, connection);
    return connection.open();
  }

  return {
    ...createScanner(getManager),
    subscribeRadioState: listener =>
      subscribeRadioState(getManager(), listener),
    connect,
    disconnect,
  };
}
