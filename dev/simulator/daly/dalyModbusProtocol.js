import crc16modbus from 'crc/calculators/crc16modbus';
import { encodeWords, readWord } from '../bytes';

const READ = 0x03;
const WRITE_ONE = 0x06;
const EXCEPTION_FLAG = 0x80;
const ILLEGAL_FUNCTION = 0x01;
const MIN_REQUEST_BYTES = 8;
const MAX_REGISTER_COUNT = 125;

function appendCrc(bytes) {
  return [...bytes, ...encodeWords([crc16modbus(bytes)]).reverse()];
}

/** `readMemory()` returns the readable words by register number. */
export function createModbusProtocol({
  requestAddress,
  replyAddress,
  readMemory,
}) {
  function parseRequest(bytes) {
    const [address, functionCode] = bytes;
    const isValid =
      address === requestAddress &&
      bytes.length >= MIN_REQUEST_BYTES &&
      appendCrc(bytes.slice(0, -2)).join() === bytes.join();
    if (!isValid) {
      return null;
    }
    return {
      kind: functionCode === READ ? 'read' : 'write',
      isParameterWrite: functionCode !== READ,
      functionCode,
      register: readWord(bytes, 2),
      // The register count of a read, or the value of a write.
      operand: readWord(bytes, 4),
    };
  }

  function refuseRequest({ functionCode }) {
    return [
      appendCrc([
        replyAddress,
        functionCode + EXCEPTION_FLAG,
        ILLEGAL_FUNCTION,
      ]),
    ];
  }

  function readRegisters(firstRegister, registerCount) {
    const memory = readMemory();
    return Array.from(
      { length: registerCount },
      (_, index) => memory[firstRegister + index] ?? 0,
    );
  }

  function executeRequest(request, storeParameter) {
    const { functionCode, register, operand } = request;
    if (functionCode === READ && operand <= MAX_REGISTER_COUNT) {
      const data = encodeWords(readRegisters(register, operand));
      return [appendCrc([replyAddress, READ, data.length, ...data])];
    }
    if (functionCode === WRITE_ONE) {
      storeParameter(register, operand);
      const echo = encodeWords([register, operand]);
      return [appendCrc([replyAddress, WRITE_ONE, ...echo])];
    }
    return refuseRequest(request);
  }

  return { parseRequest, executeRequest, refuseRequest };
}
