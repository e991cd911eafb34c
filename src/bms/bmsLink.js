import { CodedError, ErrorCode } from '../domain/errors';
import { identifyMaker } from './advertisement';
import { createConnection } from './connection';
import { createScanner } from './scanner';

export { SCAN_DURATION_MS } from './scanner';

/** The app's interface to every BMS. docs/interfaces.md has the contract. */
export function createBmsLink(ble) {
  const scanner = createScanner(ble);
  const deviceRecords = new Map();
  let connection = null;
  let teardownPromise = null;

  /** What is known of a device between its connections. */
  function getDeviceRecord(id) {
    if (!deviceRecords.has(id)) {
      deviceRecords.set(id, {
        id,
        maker: null,
        manufacturerData: null,
        hasUnfinishedWrite: false,
      });
    }
    return deviceRecords.get(id);
  }

  // An advertisement without its scan response can lack `maker` or
  // `manufacturerData`, so the record keeps the earlier values.
  function recordAdvertisement(advertisement) {
    const maker = identifyMaker(advertisement);
    if (maker) {
      const record = getDeviceRecord(advertisement.id);
      record.maker = maker;
      record.manufacturerData =
        advertisement.manufacturerData ?? record.manufacturerData;
    }
  }

  function scan(onDevice) {
    return scanner.scan(advertisement => {
      recordAdvertisement(advertisement);
      const { id, name, rssi } = advertisement;
      onDevice({
        id,
        // Daly pads names with NUL.
        name: name?.split('\0')[0].trim() || null,
        rssi,
        maker: deviceRecords.get(id)?.maker ?? null,
      });
    });
  }

  async function closeConnection() {
    await Promise.all([teardownPromise, connection?.close()]);
  }

  function disconnect() {
    teardownPromise = closeConnection();
    return teardownPromise;
  }

  async function connect({ id, maker }, { hasUnfinishedWrite, ...callbacks }) {
    const deviceRecord = getDeviceRecord(id);
    deviceRecord.hasUnfinishedWrite ||= Boolean(hasUnfinishedWrite);

    const radioIdlePromise = Promise.all([scanner.stopScan(), disconnect()]);
    // Registered before any wait, so that `disconnect` can cancel it.
    const newConnection = createConnection(ble, deviceRecord, callbacks);
    connection = newConnection;
    await radioIdlePromise;
    return newConnection.open(maker ?? deviceRecord.maker);
  }

  function requireSession() {
    const session = connection?.getActiveSession();
    if (!session) {
      throw new CodedError(ErrorCode.CONNECTION_LOST, 'No device is connected');
    }
    return session;
  }

  async function abortWrite() {
    // Callers are handling another error, which a rejection here would replace.
    await Promise.allSettled([connection?.getActiveSession()?.abortWrite()]);
  }

  return {
    scan,
    stopScan: scanner.stopScan,
    connect,
    disconnect,
    readStatus: async () => requireSession().readStatus(),
    readIdentity: async () => requireSession().readIdentity(),
    readCounters: async () => requireSession().readCounters(),
    readParams: async () => requireSession().readParams(),
    readValues: async keys => requireSession().readValues(keys),
    beginWrite: async () => requireSession().beginWrite(),
    writeParam: async (key, value) => requireSession().writeParam(key, value),
    commitWrite: async () => requireSession().commitWrite(),
    abortWrite,
  };
}
