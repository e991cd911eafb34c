import { decodeLabel, decodeText, decodeWords } from '../../src/bms/bytes';
import * as frameCodec from '../../src/bms/jbd/frameCodec';
import {
  decodeBarcode,
  decodeBoardConfig,
  decodeFields,
  listFields,
} from '../../src/bms/jbd/settingsCodec';
import * as statusCodec from '../../src/bms/jbd/statusCodec';
import { parseHex } from '../support/frames';
import { expectExchange, expectFields, parseCapture } from './assertions';

const { Register } = frameCodec;
const READ_OPERATION = 0xa5;
const APP_KEY_COMMAND = 0x15;
const RANDOM_BYTE_COMMAND = 0x17;
const FUNCTION_BITS_REGISTER = 0x2d;
const FUNCTION_BITS_INDEX = 29;

// Capture field: [the app's key, factor to the app's unit]
const RENAMED_FIELDS = {
  hardwareCellOverVoltV: ['hardwareOverVoltV', 1],
  hardwareCellUnderVoltV: ['hardwareUnderVoltV', 1],
  cellOverVoltDelayS: ['protectionDelayMs', 1000],
  cellUnderVoltDelayS: ['cellUnderVoltDelayMs', 1000],
  packOverVoltDelayS: ['packOverVoltDelayMs', 1000],
  packUnderVoltDelayS: ['packUnderVoltDelayMs', 1000],
  // Words are decoded with a 1 mΩ shunt, across which 1 mV is 1 A.
  shortCircuitMv: ['shortCircuitA', 1],
};

function convertExpected(expected) {
  const converted = { ...expected };
  for (const [field, [key, factor]] of Object.entries(RENAMED_FIELDS)) {
    if (field in expected) {
      converted[key] = expected[field] * factor;
    }
  }
  return converted;
}

/** A capture holds one reply, so absent function bits are taken as 0. */
function decodeSettingWords(words, usesBlocks) {
  const functionBitsAddress = usesBlocks
    ? FUNCTION_BITS_INDEX
    : FUNCTION_BITS_REGISTER;
  const config = decodeBoardConfig(
    new Map([[functionBitsAddress, 0], ...words]),
    usesBlocks,
  );
  const fields = listFields({
    ...config,
    usesBlocks,
    chipType: usesBlocks ? 1 : 0,
    shuntMilliohm: 1,
  });
  return {
    ...config,
    ...decodeFields(fields, words).values,
    serialNumberRaw: Number(config.serialNumber),
  };
}

function decodeBlockReply(data) {
  const words = frameCodec.decodeBlock(data);
  return {
    startIndex: [...words.keys()][0],
    rawValues: [...words.values()],
    ...decodeSettingWords(words, true),
  };
}

function decodeRegisterReply(data, register) {
  const [rawValue] = decodeWords(data);
  return {
    rawValue,
    ...decodeSettingWords(new Map([[register, rawValue]]), false),
  };
}

const DECODERS = {
  [Register.CHIP_TYPE]: data => ({ chipType: decodeWords(data)[0] }),
  [Register.BASIC_INFO]: statusCodec.decodeBasicInfo,
  [Register.CELL_VOLTAGES]: data => ({
    cellVoltagesV: statusCodec.decodeCellVoltages(data),
  }),
  [Register.MODEL]: data => ({ model: decodeLabel(data) ?? '' }),
  [Register.BARCODE]: data => ({ barcode: decodeBarcode(data) ?? '' }),
  [Register.COUNTERS]: data => ({
    errorCounts: statusCodec.decodeCounters(data),
  }),
  [Register.PARAMETER_BLOCK]: decodeBlockReply,
};

function rebuildRead(register, data, reply) {
  switch (register) {
    case Register.BASIC_INFO:
      return statusCodec.BASIC_INFO_REQUEST;
    case Register.CELL_VOLTAGES:
      return statusCodec.createCellVoltagesRequest(reply.data.length / 2);
    case Register.MODEL:
      return statusCodec.MODEL_REQUEST;
    case Register.COUNTERS:
      return statusCodec.COUNTERS_REQUEST;
    case Register.PARAMETER_BLOCK:
      return frameCodec.createBlockReadRequest(decodeWords(data)[0], data[2]);
    default:
      return reply.data.length === 2
        ? frameCodec.createWordReadRequest(register)
        : frameCodec.createReadRequest(register);
  }
}

function rebuildWrite(register, data) {
  const [word] = decodeWords(data);
  switch (register) {
    case Register.ENTER_FACTORY_MODE:
      return frameCodec.ENTER_REQUEST;
    case Register.EXIT_FACTORY_MODE:
      return word === 0 ? frameCodec.EXIT_REQUEST : frameCodec.SAVE_REQUEST;
    case Register.PASSWORD:
      return frameCodec.createPasswordRequest(data.slice(1));
    case Register.PARAMETER_BLOCK:
      return frameCodec.createBlockWriteRequest(
        word,
        frameCodec.decodeBlock(data).get(word),
      );
    default:
      return frameCodec.createWordWriteRequest(register, word);
  }
}

function checkModuleReply({ request, expected }, reply) {
  if (request && reply.command === APP_KEY_COMMAND) {
    const appKey = decodeText(parseHex(request).slice(4, -1));
    expectExchange(frameCodec.createAppKeyRequest(appKey), request, reply);
  } else if (reply.command === RANDOM_BYTE_COMMAND) {
    expectExchange(frameCodec.RANDOM_BYTE_REQUEST, request, reply);
  }
  expectFields({ ...reply, randomByte: reply.result }, expected);
}

/** Returns the register of the captured request. */
function checkRequest(requestHex, reply) {
  const bytes = parseHex(requestHex);
  const [, operation, register] = bytes;
  const rebuildRequest =
    operation === READ_OPERATION ? rebuildRead : rebuildWrite;
  expectExchange(
    rebuildRequest(register, bytes.slice(4, -3), reply),
    requestHex,
    reply,
  );
  return register;
}

function inferRegister(reply) {
  return statusCodec.BASIC_INFO_REQUEST.isReply(reply)
    ? Register.BASIC_INFO
    : reply.register;
}

function checkBoardReply({ request, expected }, reply) {
  const register = request
    ? checkRequest(request, reply)
    : inferRegister(reply);
  const decodeData = DECODERS[register] ?? decodeRegisterReply;
  const fields = reply.data.length > 0 ? decodeData(reply.data, register) : {};
  expectFields(
    { register, status: reply.status, ...fields },
    convertExpected(expected),
  );
}

export function checkJbdCapture(capture) {
  const frames = parseCapture(frameCodec.FRAME_FORMATS, capture);
  if (capture.kind === 'invalid') {
    expect(frames).toEqual([]);
    return;
  }
  expect(frames).not.toEqual([]);
  const checkReply =
    capture.kind === 'module' ? checkModuleReply : checkBoardReply;
  checkReply(capture, frames.at(-1));
}
