import { appendByteSum, encodeWords, hasValidByteSum } from '../bytes';
import { encodeCurrent } from './dalyRegisters';

const START = 0xa5;
const BOARD_ADDRESS = 0x01;
const READ_PACK = 0x90;
const FRAME_BYTES = 13;

/** Answers only command 0x90, which is enough to identify the variant. */
export function createA5Protocol({ takeReading }) {
  return {
    parseRequest(bytes) {
      const [start, , command] = bytes;
      const isValid =
        start === START &&
        command === READ_PACK &&
        bytes.length === FRAME_BYTES &&
        hasValidByteSum(bytes);
      return isValid ? { kind: 'read', register: command } : null;
    },
    executeRequest() {
      const { packVoltageMv, currentA, socPct } = takeReading();
      const data = encodeWords([
        packVoltageMv / 100,
        0,
        encodeCurrent(currentA),
        socPct * 10,
      ]);
      return [
        appendByteSum([START, BOARD_ADDRESS, READ_PACK, data.length, ...data]),
      ];
    },
    // The protocol has no error frame.
    refuseRequest: () => [],
  };
}
