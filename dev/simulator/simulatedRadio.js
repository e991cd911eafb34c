import {
  CodedError,
  ERROR_CODES_BY_RADIO_STATE,
  ErrorCode,
} from '../../src/domain/errors';
import { createEmitter } from './emitter';
import { createSimulatedConnection } from './simulatedConnection';

const FIRST_ADVERTISEMENT_MS = 100;
const ADVERTISEMENT_SPREAD_MS = 200;
const ADVERTISING_INTERVAL_MS = 1000;
const RADIO_ERROR_CODES = {
  ...ERROR_CODES_BY_RADIO_STATE,
  unknown: ErrorCode.BLUETOOTH_OFF,
};

/** The `ble` adapter of docs/interfaces.md, with `boards` in range. */
export function createSimulatedRadio(boards) {
  const radioStateChanges = createEmitter();
  const connectionsById = new Map();
  let radioState = 'on';
  let scanErrorCode = null;
  let scan = null;

  function scheduleAdvertisement(board, delayMs) {
    const timer = setTimeout(() => {
      scheduleAdvertisement(board, ADVERTISING_INTERVAL_MS);
      // A BLE module stops advertising while it is connected.
      if (!connectionsById.has(board.id)) {
        scan.onAdvertisement(board.peripheral.createAdvertisement());
      }
    }, delayMs);
    scan.timersById.set(board.id, timer);
  }

  function endScan() {
    scan?.timersById.forEach(timer => clearTimeout(timer));
    scan = null;
  }

  function failScan(errorCode) {
    const onError = scan?.onError;
    endScan();
    onError?.(new CodedError(errorCode, `Scan failed: ${errorCode}`));
  }

  async function startScan({ onAdvertisement, onError }) {
    endScan();
    scan = { onAdvertisement, onError, timersById: new Map() };
    const errorCode = RADIO_ERROR_CODES[radioState] ?? scanErrorCode;
    if (errorCode) {
      failScan(errorCode);
      return;
    }
    boards.forEach((board, index) => {
      const offsetMs = (ADVERTISEMENT_SPREAD_MS * index) / boards.length;
      scheduleAdvertisement(
        board,
        FIRST_ADVERTISEMENT_MS + Math.floor(offsetMs),
      );
    });
  }

  async function connect(deviceId, { timeoutMs, onDisconnect }) {
    if (radioState !== 'on') {
      throw new CodedError(
        RADIO_ERROR_CODES[radioState],
        `Radio state is ${radioState}`,
      );
    }
    if (connectionsById.has(deviceId)) {
      throw new CodedError(
        ErrorCode.CONNECTION_FAILED,
        `Device ${deviceId} is already connected or connecting`,
      );
    }
    const board = boards.find(({ id }) => id === deviceId);
    const connection = createSimulatedConnection(board?.peripheral, {
      timeoutMs,
      onDisconnect,
      onEnd: () => connectionsById.delete(deviceId),
    });
    connectionsById.set(deviceId, connection);
    return connection.established;
  }

  function setRadioState(state) {
    if (state === radioState) {
      return;
    }
    radioState = state;
    radioStateChanges.emit(state);
    if (state !== 'on') {
      const errorCode = RADIO_ERROR_CODES[state];
      failScan(errorCode);
      connectionsById.forEach(connection => connection.drop(errorCode));
    }
  }

  return {
    subscribeRadioState(listener) {
      listener(radioState);
      return radioStateChanges.subscribe(listener);
    },
    startScan,
    stopScan: async () => endScan(),
    connect,
    async disconnect(deviceId) {
      connectionsById.get(deviceId)?.close(ErrorCode.CONNECTION_CANCELLED);
    },
    /** Ends the scan and every link without a callback, as for a killed process. */
    releaseAll() {
      endScan();
      connectionsById.forEach(connection =>
        connection.close(ErrorCode.CONNECTION_CANCELLED),
      );
    },
    setRadioState,
    /** Makes each later scan fail with `errorCode`, until it is set to null. */
    setScanErrorCode(errorCode) {
      scanErrorCode = errorCode;
    },
  };
}
