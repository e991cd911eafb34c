import { encodeText, encodeWords, readWord } from '../bytes';
import { Status } from './jbdFrames';

// Indices 0 to 39 are registers 0x10 to 0x37. Indices 40 to 55 are the single
// bytes of registers 0x38 to 0x3F, high byte first. Three texts follow.
const FIRST_WORD_REGISTER = 0x10;
const FIRST_BYTE_REGISTER = 0x38;
const FIRST_BYTE_INDEX = 40;
const FIRST_TEXT_INDEX = 56;
const TEXT_BYTES = 31;
const HEADER_BYTES = 3;
const MAX_WORD_COUNT = 95;

function locateIndex(index) {
  if (index < FIRST_BYTE_INDEX) {
    return { register: FIRST_WORD_REGISTER + index, byteIndex: null };
  }
  const offset = index - FIRST_BYTE_INDEX;
  return {
    register: FIRST_BYTE_REGISTER + Math.floor(offset / 2),
    byteIndex: offset % 2,
  };
}

function parseHeader(data) {
  return { firstIndex: readWord(data, 0), wordCount: data[2] };
}

/** Command 0xFA over the same `registers` that a per-register board has. */
export function createBlockAccess(registers, texts) {
  function readIndex(index) {
    const { register, byteIndex } = locateIndex(index);
    const word = registers.get(register);
    return byteIndex === null ? word : encodeWords([word])[byteIndex];
  }

  function writeIndex(index, value, storeParameter) {
    const { register, byteIndex } = locateIndex(index);
    if (byteIndex === null) {
      storeParameter(register, value);
      return;
    }
    const bytes = encodeWords([registers.get(register)]);
    bytes[byteIndex] = value % 0x100;
    storeParameter(register, readWord(bytes, 0));
  }

  function readBlock(data) {
    const { firstIndex, wordCount } = parseHeader(data);
    const memory = [
      ...encodeWords(
        Array.from({ length: FIRST_TEXT_INDEX }, (_, index) =>
          readIndex(index),
        ),
      ),
      ...texts.flatMap(text => [text.length, ...encodeText(text, TEXT_BYTES)]),
    ];
    const bytes = memory.slice(firstIndex * 2, (firstIndex + wordCount) * 2);
    const isSupported =
      data.length === HEADER_BYTES &&
      wordCount <= MAX_WORD_COUNT &&
      bytes.length === wordCount * 2;
    return isSupported
      ? { data: [...data, ...bytes] }
      : { status: Status.UNSUPPORTED_INDEX };
  }

  function writeBlock(data, storeParameter) {
    const { firstIndex, wordCount } = parseHeader(data);
    if (
      data.length !== HEADER_BYTES + wordCount * 2 ||
      firstIndex + wordCount > FIRST_TEXT_INDEX
    ) {
      return { status: Status.UNSUPPORTED_INDEX };
    }
    for (let offset = 0; offset < wordCount; offset += 1) {
      const value = readWord(data, HEADER_BYTES + offset * 2);
      writeIndex(firstIndex + offset, value, storeParameter);
    }
    return { status: Status.OK };
  }

  return { readBlock, writeBlock };
}
