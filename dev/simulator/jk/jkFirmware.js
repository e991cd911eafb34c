import { encodeText } from '../bytes';
import {
  decodeCommand,
  encodeAcknowledgement,
  encodeDeviceInfo,
} from './jkFrames';
import {
  encodeSettings,
  getField,
  hasOrderViolation,
  Register,
} from './jkSettings';
import { encodeStatus } from './jkStatusFrame';

const READ_SETTINGS = 0x96;
const READ_DEVICE_INFO = 0x97;
const READ_COMMANDS = [READ_SETTINGS, READ_DEVICE_INFO];
const STATUS_INTERVAL_MS = 540;
const WRITE_LOSS_WINDOW_MS = 1000;
const FIRST_VERSION_REPEATING_DEVICE_INFO = 14;

export function createJkFirmware(hardware, options) {
  const { peripheral, registers, replyLatencyMs } = hardware;
  const { variant } = options;
  const repeatsDeviceInfo =
    parseFloat(options.softwareVersion) >= FIRST_VERSION_REPEATING_DEVICE_INFO;
  const receivedReadCommands = new Set();
  let frameCounter = 0;
  let isBusy = false;
  let settingsReadTimeMs = -Infinity;

  function pushStatus() {
    frameCounter = (frameCounter + 1) % 0x100;
    peripheral.schedule(pushStatus, STATUS_INTERVAL_MS);
    hardware.pushFrame(
      encodeStatus(hardware.takeReading(), variant, frameCounter),
    );
  }

  // The status stream starts once both read commands have been received.
  function recordReadCommand(register) {
    if (receivedReadCommands.has(register)) {
      return;
    }
    receivedReadCommands.add(register);
    if (receivedReadCommands.size === READ_COMMANDS.length) {
      peripheral.schedule(pushStatus, replyLatencyMs + STATUS_INTERVAL_MS);
    }
  }

  function executeRead({ register }) {
    recordReadCommand(register);
    const deviceInfo = encodeDeviceInfo(options, frameCounter);
    if (register === READ_DEVICE_INFO) {
      return [deviceInfo];
    }
    settingsReadTimeMs = Date.now();
    const settings = encodeSettings(registers.getAll(), variant, frameCounter);
    return repeatsDeviceInfo ? [settings, deviceInfo] : [settings];
  }

  /** Returns the acknowledgement status, which does not prove storage. */
  function executeWrite({ register, valueBytes, value }, storeParameter) {
    const isLost = Date.now() - settingsReadTimeMs < WRITE_LOSS_WINDOW_MS;
    if (isLost || !registers.has(register)) {
      return true;
    }
    if (valueBytes !== getField(register).valueBytes) {
      return false;
    }
    const nextValues = { ...registers.getAll(), [register]: value };
    if (hasOrderViolation(nextValues, register)) {
      return false;
    }
    storeParameter(register, value);
    return true;
  }

  peripheral.onConnect(() => {
    receivedReadCommands.clear();
    isBusy = false;
  });

  return {
    underVoltageAlarmBit: 11,
    // Its 4 bytes also move the frame boundaries into the middle of notifications.
    junkPrefix: encodeText('AT\r\n'),
    getLimits: () => ({
      underVoltageMv: registers.get(Register.UNDER_VOLTAGE),
      balanceStartMv:
        registers.get(Register.BALANCE_START_32S) ??
        registers.get(Register.BALANCE_START_24S),
      balanceDeltaMv: registers.get(Register.BALANCE_DELTA),
    }),
    parseRequest(bytes) {
      const command = decodeCommand(bytes);
      if (command === null) {
        return null;
      }
      const isParameterWrite = !READ_COMMANDS.includes(command.register);
      const kind = isParameterWrite ? 'write' : 'read';
      return { ...command, kind, isParameterWrite };
    },
    acceptRequest() {
      if (isBusy) {
        return false;
      }
      isBusy = true;
      peripheral.schedule(() => {
        isBusy = false;
      }, replyLatencyMs);
      return true;
    },
    executeRequest: (request, storeParameter) =>
      request.kind === 'read'
        ? [...executeRead(request), encodeAcknowledgement(true)]
        : [encodeAcknowledgement(executeWrite(request, storeParameter))],
    refuseRequest: () => [encodeAcknowledgement(false)],
  };
}
