import { decodeWords } from '../bytes';
import {
  Register,
  createBlockReadRequest,
  createBlockWriteRequest,
  createReadRequest,
  createWordReadRequest,
  createWordWriteRequest,
  decodeBlock,
  getBlockContent,
} from './frameCodec';
import { readIfAnswered, readIfPresent } from './replies';
import { decodeBarcode } from './settingsCodec';
import { TI_CHIP_TYPE } from './shortCircuitCodec';

const BARCODE_INDEX = 88;
const BARCODE_WORD_COUNT = 16;

function createRegisterAccess(channel) {
  async function readWords(registers) {
    const words = new Map();
    for (const register of new Set(registers)) {
      const data = await readIfPresent(
        channel,
        createWordReadRequest(register),
      );
      if (data) {
        words.set(register, decodeWords(data)[0]);
      }
    }
    return words;
  }

  async function readBarcode() {
    const request = createReadRequest(Register.BARCODE);
    const data = await readIfAnswered(channel, request);
    return data && decodeBarcode(data);
  }

  return {
    usesBlocks: false,
    readWords,
    readBarcode,
    createWriteRequest: createWordWriteRequest,
  };
}

function createBlockAccess(channel) {
  async function readBlock(firstIndex, wordCount) {
    const request = createBlockReadRequest(firstIndex, wordCount);
    const data = await readIfPresent(channel, request);
    return data && decodeBlock(data);
  }

  /** One unsupported index fails its whole block, so a refused block is halved. */
  async function readSortedIndices(indices) {
    if (indices.length === 0) {
      return new Map();
    }
    const wordCount = indices[indices.length - 1] - indices[0] + 1;
    const words = await readBlock(indices[0], wordCount);
    if (words || indices.length === 1) {
      return words ?? new Map();
    }
    const splitIndex = Math.floor(indices.length / 2);
    return new Map([
      ...(await readSortedIndices(indices.slice(0, splitIndex))),
      ...(await readSortedIndices(indices.slice(splitIndex))),
    ]);
  }

  function readWords(indices) {
    return readSortedIndices(
      [...new Set(indices)].sort((left, right) => left - right),
    );
  }

  async function readBarcode() {
    const request = createBlockReadRequest(BARCODE_INDEX, BARCODE_WORD_COUNT);
    const data = await readIfAnswered(channel, request);
    return data && decodeBarcode(getBlockContent(data));
  }

  return {
    usesBlocks: true,
    readWords,
    readBarcode,
    createWriteRequest: createBlockWriteRequest,
  };
}

/**
 * Selects per-register or 0xFA access. The firmware version does not identify
 * the generation, and boards with a TI chip may ignore both probes.
 */
export async function detectParameterAccess(channel) {
  const data = await readIfAnswered(
    channel,
    createWordReadRequest(Register.CHIP_TYPE),
  );
  const chipType = data ? decodeWords(data)[0] : TI_CHIP_TYPE;
  const usesBlocks =
    chipType !== TI_CHIP_TYPE &&
    (await readIfAnswered(channel, createBlockReadRequest(0, 1))) !== null;
  const createAccess = usesBlocks ? createBlockAccess : createRegisterAccess;
  return { ...createAccess(channel), chipType };
}
