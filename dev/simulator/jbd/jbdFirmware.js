import { encodeText, encodeWords, readWord } from '../bytes';
import { createBlockAccess } from './jbdBlockAccess';
import {
  decodeRequest,
  encodeBasicInfo,
  encodeReply,
  Status,
} from './jbdFrames';
import { Register } from './jbdRegisters';

const Command = {
  CHIP_TYPE: 0x00,
  ENTER_FACTORY_MODE: 0x00,
  EXIT_FACTORY_MODE: 0x01,
  BASIC_INFO: 0x03,
  CELL_VOLTAGES: 0x04,
  MODEL: 0x05,
  PASSWORD: 0x06,
  COUNTERS: 0xaa,
  BLOCK: 0xfa,
};
const FIRST_TEXT_REGISTER = 0xa0;
const MANUFACTURER = 'DGJBD';
const FACTORY_MODE_KEY = 0x5678;
const SAVE_KEY = 0x2828;
const SAVE_DURATION_MS = 3500;

// Sources disagree on whether a password is sent as digit values or as ASCII.
function matchesPassword(data, password) {
  return [[...password].map(Number), encodeText(password)].some(
    bytes => [bytes.length, ...bytes].join() === data.join(),
  );
}

export function createJbdFirmware(
  { peripheral, registers, takeReading },
  options,
) {
  const { chipType, answersChipType, hasUnitFlag, boardPassword, model } =
    options;
  const hasBlockAccess = options.generation === 'block';
  const texts = [MANUFACTURER, model, options.barcode];
  const { readBlock, writeBlock } = createBlockAccess(registers, texts);
  let counters = options.counters;
  let isAsleep = false;
  let isAuthorized = false;
  // Factory mode outlasts the link, the worse of the two possible behaviours.
  let isInFactoryMode = false;
  let saveEndTimeMs = -Infinity;

  function readParameter(register) {
    const text = texts[register - FIRST_TEXT_REGISTER];
    if (hasBlockAccess || (text === undefined && !registers.has(register))) {
      return { status: Status.UNKNOWN_COMMAND };
    }
    if (!isInFactoryMode) {
      return { status: Status.NOT_PERMITTED };
    }
    return text === undefined
      ? { data: encodeWords([registers.get(register)]) }
      : { data: [text.length, ...encodeText(text)] };
  }

  function executeRead({ register, data }) {
    switch (register) {
      case Command.CHIP_TYPE:
        return { data: encodeWords([chipType]) };
      case Command.BASIC_INFO:
        return {
          data: encodeBasicInfo(takeReading(), {
            manufactureDate: registers.get(Register.MANUFACTURE_DATE),
            firmwareVersion: hasBlockAccess ? 0x41 : 0x25,
            hasUnitFlag,
            isExtended: hasBlockAccess || hasUnitFlag,
          }),
        };
      case Command.CELL_VOLTAGES:
        return { data: encodeWords(takeReading().cellVoltagesMv) };
      case Command.MODEL:
        return { data: encodeText(model) };
      case Command.COUNTERS:
        return { data: encodeWords(counters) };
      default:
        return register === Command.BLOCK && hasBlockAccess
          ? readBlock(data)
          : readParameter(register);
    }
  }

  function enterFactoryMode(data) {
    if (!isAuthorized || readWord(data, 0) !== FACTORY_MODE_KEY) {
      return { status: Status.NOT_PERMITTED };
    }
    isInFactoryMode = true;
    return { status: Status.OK };
  }

  function exitFactoryMode(data) {
    if (isInFactoryMode && readWord(data, 0) === SAVE_KEY) {
      registers.saveAll();
      counters = counters.map(() => 0);
      saveEndTimeMs = Date.now() + SAVE_DURATION_MS;
    }
    isInFactoryMode = false;
    return { status: Status.OK };
  }

  function checkPassword(data) {
    if (!boardPassword) {
      return { status: Status.UNKNOWN_COMMAND };
    }
    isAuthorized = matchesPassword(data, boardPassword);
    return { status: isAuthorized ? Status.OK : Status.WRONG_PASSWORD };
  }

  function isWritable(register) {
    return hasBlockAccess
      ? register === Command.BLOCK
      : registers.has(register);
  }

  function writeParameter({ register, data }, storeParameter) {
    if (!isWritable(register) || (!hasBlockAccess && data.length !== 2)) {
      return { status: Status.UNKNOWN_COMMAND };
    }
    if (!isInFactoryMode) {
      return { status: Status.NOT_PERMITTED };
    }
    if (hasBlockAccess) {
      return writeBlock(data, storeParameter);
    }
    storeParameter(register, readWord(data, 0));
    return { status: Status.OK };
  }

  function executeWrite(request, storeParameter) {
    switch (request.register) {
      case Command.ENTER_FACTORY_MODE:
        return enterFactoryMode(request.data);
      case Command.EXIT_FACTORY_MODE:
        return exitFactoryMode(request.data);
      case Command.PASSWORD:
        return checkPassword(request.data);
      default:
        return writeParameter(request, storeParameter);
    }
  }

  // Boards that ignore the chip type request ignore an unsupported 0xFA too.
  function isIgnoredProbe({ kind, register }) {
    const isProbe =
      register === Command.CHIP_TYPE ||
      (register === Command.BLOCK && !hasBlockAccess);
    return !answersChipType && kind === 'read' && isProbe;
  }

  peripheral.onConnect(() => {
    isAsleep = options.isAsleep;
    isAuthorized = !boardPassword;
  });

  return {
    underVoltageAlarmBit: 1,
    requiresSave: true,
    controls: { isInFactoryMode: () => isInFactoryMode },
    getLimits: () => ({
      underVoltageMv: registers.get(Register.CELL_UNDER_VOLTAGE),
      balanceStartMv: registers.get(Register.BALANCE_START),
      balanceDeltaMv: registers.get(Register.BALANCE_DELTA),
    }),
    parseRequest(bytes) {
      const request = decodeRequest(bytes);
      const isParameterWrite =
        request?.kind === 'write' && isWritable(request.register);
      return request && { ...request, isParameterWrite };
    },
    acceptRequest(request) {
      const wasAsleep = isAsleep;
      isAsleep = false;
      return (
        !wasAsleep && Date.now() >= saveEndTimeMs && !isIgnoredProbe(request)
      );
    },
    executeRequest(request, storeParameter) {
      const result =
        request.kind === 'read'
          ? executeRead(request)
          : executeWrite(request, storeParameter);
      return [encodeReply(request.register, result)];
    },
    refuseRequest: ({ register }) => [
      encodeReply(register, { status: Status.UNKNOWN_COMMAND }),
    ],
    resetPower() {
      isInFactoryMode = false;
      saveEndTimeMs = -Infinity;
    },
  };
}
