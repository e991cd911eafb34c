import { createSimulatedRadio } from '../../dev/simulator';
import { parseHex } from '../support/frames';

const REPLY_WAIT_MS = 100;

export function createChannelUuids(service, notify, write) {
  const [serviceUuid, notifyUuid, writeUuid] = [service, notify, write].map(
    uuid => `0000${uuid}-0000-1000-8000-00805f9b34fb`,
  );
  return { serviceUuid, notifyUuid, writeUuid };
}

const JBD_CHANNEL = createChannelUuids('ff00', 'ff01', 'ff02');

export const JbdRequest = {
  BASIC_INFO: 'DD A5 03 00 FF FD 77',
  CELL_VOLTAGES: 'DD A5 04 00 FF FC 77',
  CHIP_TYPE: 'DD A5 00 00 00 00 77',
  COUNTERS: 'DD A5 AA 00 FF 56 77',
  ENTER_FACTORY_MODE: 'DD 5A 00 02 56 78 FF 30 77',
  EXIT: 'DD 5A 01 02 00 00 FF FD 77',
  SAVE: 'DD 5A 01 02 28 28 FF AD 77',
  READ_OVER_VOLTAGE: 'DD A5 24 00 FF DC 77',
  WRITE_OVER_VOLTAGE_3650: 'DD 5A 24 02 0E 42 FF 8A 77',
};

/** Connects to `board` without a driver. Requires fake timers. */
export async function connectClient(board, channelUuids = JBD_CHANNEL) {
  const radio = createSimulatedRadio([board]);
  const onDisconnect = jest.fn();
  const notifications = [];
  const attempt = radio.connect(board.id, { timeoutMs: 5000, onDisconnect });
  jest.advanceTimersToNextTimer();
  const channel = (await attempt).openChannel(channelUuids, bytes =>
    notifications.push(bytes),
  );

  function receiveBytes(durationMs) {
    notifications.length = 0;
    jest.advanceTimersByTime(durationMs);
    return Buffer.concat(notifications);
  }

  async function sendRequest(hex, waitMs = REPLY_WAIT_MS) {
    await channel.write(parseHex(hex));
    return receiveBytes(waitMs);
  }

  return {
    board,
    radio,
    channel,
    onDisconnect,
    notifications,
    receiveBytes,
    sendRequest,
  };
}
