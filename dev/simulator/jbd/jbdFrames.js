import { createMaskWord, encodeWords, readWord, sumValues } from '../bytes';

const START = 0xdd;
const END = 0x77;
const KINDS_BY_OPERATION = { 0xa5: 'read', 0x5a: 'write' };
const FRAME_OVERHEAD_BYTES = 7;
const UNIT_FLAG_BYTE = 0x88;

export const Status = {
  OK: 0x00,
  UNKNOWN_COMMAND: 0x80,
  NOT_PERMITTED: 0x81,
  UNSUPPORTED_INDEX: 0x82,
  WRONG_PASSWORD: 0x83,
};

function computeChecksum(bytes) {
  return (0x10000 - sumValues(bytes)) % 0x10000;
}

/** Returns `{kind, register, data}`, or null for a malformed frame. */
export function decodeRequest(bytes) {
  const [start, operation, register, length] = bytes;
  const kind = KINDS_BY_OPERATION[operation];
  const isValid =
    start === START &&
    kind !== undefined &&
    bytes.length === length + FRAME_OVERHEAD_BYTES &&
    readWord(bytes, bytes.length - 3) === computeChecksum(bytes.slice(2, -3)) &&
    bytes[bytes.length - 1] === END;
  return isValid ? { kind, register, data: bytes.slice(4, -3) } : null;
}

export function encodeReply(register, { status = Status.OK, data = [] }) {
  const body = [status, data.length, ...data];
  const checksum = encodeWords([computeChecksum(body)]);
  return [START, register, ...body, ...checksum, END];
}

export function convertToDecikelvin(temperatureC) {
  return 2731 + Math.round(temperatureC * 10);
}

/** The data of register 0x03. */
export function encodeBasicInfo(
  reading,
  { manufactureDate, firmwareVersion, hasUnitFlag, isExtended },
) {
  const countsPerUnit = hasUnitFlag ? 10 : 100;
  const remainingCapacity = reading.remainingCapacityAh * countsPerUnit;
  const capacity = reading.capacityAh * countsPerUnit;
  const warningBits = 0;
  const balanceCurrentMa = 0;
  const extension = [
    hasUnitFlag ? UNIT_FLAG_BYTE : 0,
    ...encodeWords([
      warningBits,
      capacity,
      remainingCapacity,
      balanceCurrentMa,
    ]),
  ];
  return [
    ...encodeWords([
      reading.packVoltageMv / 10,
      reading.currentA * countsPerUnit,
      remainingCapacity,
      capacity,
      reading.cycleCount,
      manufactureDate,
      createMaskWord(reading.balancingIndices, 0),
      createMaskWord(reading.balancingIndices, 1),
      createMaskWord(reading.alarmBits),
    ]),
    firmwareVersion,
    Math.round(reading.socPct),
    Number(reading.chargeFetOn) + 2 * Number(reading.dischargeFetOn),
    reading.cellVoltagesMv.length,
    reading.temperaturesC.length,
    ...encodeWords(reading.temperaturesC.map(convertToDecikelvin)),
    ...(isExtended ? extension : []),
  ];
}
