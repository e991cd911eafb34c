import { corruptFrame } from './bytes';
import { createEmitter } from './emitter';
import { createFaultInjector } from './faultInjector';
import { createNoiseSource } from './noise';
import { createPackModel } from './packModel';
import { createPeripheral } from './peripheral';
import { createRegisterStore } from './registerStore';

const LATE_REPLY_DELAY_MS = 3500;
const MAX_LOG_LENGTH = 1000;
// A malformed frame or one of another family, which changes nothing.
const UNPARSED_REQUEST = { kind: 'read', register: null };

function appendToLog(log, entry) {
  log.push(entry);
  if (log.length > MAX_LOG_LENGTH) {
    log.shift();
  }
}

/**
 * The behaviour that all families share: request log, faults, registers and pack.
 *
 * `createFirmware(hardware)` supplies the protocol:
 * - `parseRequest(bytes)`: `{kind, register, isParameterWrite, ...}` or null
 * - `acceptRequest(request)`: false if the board ignores the request
 * - `executeRequest(request, storeParameter)` and `refuseRequest(request)`: reply frames
 * - `getLimits()`: see `createPackModel`
 * - `underVoltageAlarmBit`
 * - optional: `junkPrefix`, `requiresSave`, `resetPower()`, `controls`
 */
export function createBoard(options, createFirmware) {
  const { id, name, replyLatencyMs = 70 } = options;
  const peripheral = createPeripheral(options);
  const registers = createRegisterStore(options.registers);
  const faults = createFaultInjector();
  const pack = createPackModel(options.pack, {
    getLimits: () => firmware.getLimits(),
    getNoise: createNoiseSource(id),
  });
  const requests = [];
  const parameterWrites = [];
  const requestEvents = createEmitter();
  const parameterWriteEvents = createEmitter();
  let alarmBits = [];

  const firmware = createFirmware({
    peripheral,
    registers,
    replyLatencyMs,
    takeReading,
    pushFrame,
  });

  function takeReading() {
    const reading = pack.takeReading();
    const tripBits = reading.hasUnderVoltageAlarm
      ? [firmware.underVoltageAlarmBit]
      : [];
    return { ...reading, alarmBits: [...alarmBits, ...tripBits] };
  }

  function sendFrames(frames, faultType) {
    const sentFrames =
      faultType === 'corruptFrame' ? frames.map(corruptFrame) : frames;
    peripheral.notify((firmware.junkPrefix ?? []).concat(...sentFrames));
  }

  function pushFrame(frame) {
    const faultType = faults.getStreamFault();
    if (faultType !== 'noReply') {
      sendFrames([frame], faultType);
    }
  }

  function storeParameter(register, rawValue) {
    if (firmware.requiresSave) {
      registers.setVolatile(register, rawValue);
    } else {
      registers.setPersistent(register, rawValue);
    }
    appendToLog(parameterWrites, { register, rawValue });
    parameterWriteEvents.emit({ register, rawValue });
  }

  function answerRequest(request, faultType) {
    const frames =
      faultType === 'refusal'
        ? firmware.refuseRequest(request)
        : firmware.executeRequest(
            request,
            faultType === 'notStored' ? () => {} : storeParameter,
          );
    if (frames.length > 0 && faultType !== 'lostReply') {
      peripheral.schedule(
        () => sendFrames(frames, faultType),
        faultType === 'lateReply' ? LATE_REPLY_DELAY_MS : replyLatencyMs,
      );
    }
  }

  function receiveRequest(bytes) {
    const request = firmware.parseRequest([...bytes]) ?? UNPARSED_REQUEST;
    const { kind, register } = request;
    const entry = { bytes, timeMs: Date.now(), kind, register };
    appendToLog(requests, entry);
    faults.countRequest();
    // A listener can set a fault for this request, or drop the link before it.
    requestEvents.emit(entry);

    const faultType = faults.getRequestFault(request);
    const isDelivered =
      peripheral.isConnected() &&
      faultType !== 'noReply' &&
      request !== UNPARSED_REQUEST;
    if (faultType === 'disconnect') {
      peripheral.schedule(peripheral.dropLink, replyLatencyMs);
    } else if (isDelivered && firmware.acceptRequest(request)) {
      answerRequest(request, faultType);
    }
  }

  peripheral.onConnect(pack.restartLoad);
  peripheral.onWrite(receiveRequest);

  return {
    id,
    name,
    peripheral,
    pack: { update: pack.update },
    requests,
    parameterWrites,
    clearRequests() {
      requests.length = 0;
      parameterWrites.length = 0;
    },
    onRequest: requestEvents.subscribe,
    onParameterWrite: parameterWriteEvents.subscribe,
    setAlarmBits(bitIndices) {
      alarmBits = bitIndices;
    },
    getRegisters: registers.getAll,
    getSavedRegisters: registers.getAllSaved,
    setRegister: registers.setPersistent,
    powerCycle() {
      registers.restoreSaved();
      firmware.resetPower?.();
      peripheral.dropLink();
    },
    dropLink: peripheral.dropLink,
    setConnectable: peripheral.setConnectable,
    setFault: faults.setFault,
    scheduleFault: faults.scheduleFault,
    ...firmware.controls,
  };
}
