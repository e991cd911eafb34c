import { getAddressBytes } from '../address';
import { appendByteSum, encodeText, hasValidByteSum } from '../bytes';
import { createNoiseSource } from '../noise';

const HEADER = [0xff, 0xaa];
const FRAME_OVERHEAD_BYTES = 5;
const APP_KEY = '000000';
const Command = { APP_KEY: 0x15, RANDOM_BYTE: 0x17, PASSWORD: 0x18 };
const ACCEPTED = 0x00;
const REJECTED = 0x01;

function parseModuleRequest(bytes) {
  const [, , moduleCommand, length] = bytes;
  const isValid =
    HEADER.every((byte, index) => bytes[index] === byte) &&
    bytes.length === length + FRAME_OVERHEAD_BYTES &&
    hasValidByteSum(bytes.slice(HEADER.length));
  return isValid
    ? { kind: 'read', register: null, moduleCommand, data: bytes.slice(4, -1) }
    : null;
}

function isModuleRequest(request) {
  return 'moduleCommand' in request;
}

function encodeModuleReply({ moduleCommand }, value) {
  return [...HEADER, ...appendByteSum([moduleCommand, 1, value])];
}

/** Puts `firmware` behind a BLE module that needs `modulePassword` on each link. */
export function addModuleLock(firmware, peripheral, { id, modulePassword }) {
  const address = getAddressBytes(id);
  const getNoise = createNoiseSource(id);
  let hasAppKey = false;
  let randomByte = null;
  let isUnlocked = false;

  function isCorrectPassword(data) {
    const expected = encodeText(modulePassword).map(
      // eslint-disable-next-line no-bitwise -- The encoding is defined with XOR.
      (byte, index) => ((byte ^ address[index]) + randomByte) % 0x100,
    );
    return data.join() === expected.join();
  }

  function executeCommand({ moduleCommand, data }) {
    switch (moduleCommand) {
      case Command.APP_KEY:
        hasAppKey = data.join() === encodeText(APP_KEY).join();
        return hasAppKey ? ACCEPTED : REJECTED;
      case Command.RANDOM_BYTE:
        randomByte = Math.floor(Math.abs(getNoise(0xff)));
        return randomByte;
      case Command.PASSWORD:
        isUnlocked =
          hasAppKey && randomByte !== null && isCorrectPassword(data);
        return isUnlocked ? ACCEPTED : REJECTED;
      default:
        return REJECTED;
    }
  }

  peripheral.onConnect(() => {
    hasAppKey = false;
    randomByte = null;
    isUnlocked = false;
  });

  return {
    ...firmware,
    parseRequest: bytes =>
      parseModuleRequest(bytes) ?? firmware.parseRequest(bytes),
    acceptRequest: request =>
      isModuleRequest(request) ||
      (isUnlocked && firmware.acceptRequest(request)),
    executeRequest: (request, storeParameter) =>
      isModuleRequest(request)
        ? [encodeModuleReply(request, executeCommand(request))]
        : firmware.executeRequest(request, storeParameter),
    refuseRequest: request =>
      isModuleRequest(request)
        ? [encodeModuleReply(request, REJECTED)]
        : firmware.refuseRequest(request),
  };
}
