import fc from 'fast-check';
import {
  createBlockReadRequest,
  createBlockWriteRequest,
} from '../../../src/bms/jbd/frameCodec';
import {
  decodeBoardConfig,
  decodeFields,
  encodeField,
  listFields,
} from '../../../src/bms/jbd/settingsCodec';
import {
  decodeBasicInfo,
  decodeCounters,
} from '../../../src/bms/jbd/statusCodec';
import { assertProperty } from '../../support/arbitraries';
import { parseHex } from '../../support/frames';

const TI_BOARD = {
  usesBlocks: false,
  chipType: 0,
  unitStep: 0.01,
  shuntMilliohm: 0.1,
};

/** 13.2 V, −1 A, 50 of 100 Ah, 4 cells, probes at 20 and 0 °C, and an extension. */
function buildBasicInfo(hexByOffset = {}) {
  const data = parseHex(
    '0528 ff9c 1388 2710 0005 0000 0000 0000 0000 2a 32 03 04 02 0b73 0aab 00 0000',
  );
  Object.entries(hexByOffset).forEach(([offset, hex]) =>
    data.set(parseHex(hex), Number(offset)),
  );
  return data;
}

function decodeWord(register, word, board = TI_BOARD) {
  return decodeFields(listFields(board), new Map([[register, word]]));
}

function encodeValue(key, value) {
  return encodeField(
    listFields(TI_BOARD).find(field => field.key === key),
    value,
    0,
  );
}

describe('basic info', () => {
  test.each([
    ['a real 0 °C', {}, { temperaturesC: [20, 0] }],
    ['an absent probe', { 25: '0000' }, { temperaturesC: [20] }],
    ['a hexadecimal version', {}, { firmwareVersion: '2.a' }],
    [
      'the ×10 flag in the FET byte',
      { 20: '83' },
      { currentA: -10, capacityAh: 1000 },
    ],
    [
      'the ×10 flag in the humidity byte',
      { 27: '88' },
      { currentA: -10, remainingCapacityAh: 500 },
    ],
    [
      'balancing cells in both words',
      { 12: '0002 8001' },
      { balancingCellNumbers: [2, 17, 32] },
    ],
    [
      'an unknown alarm bit',
      { 16: '8002' },
      { alarms: ['cellUnderVoltage', 'unknown:15'] },
    ],
    [
      'warnings below bit 12 only',
      { 28: '8800' },
      { warnings: ['socLowWarning'] },
    ],
  ])('decodes %s', (_, hexByOffset, expected) => {
    expect(decodeBasicInfo(buildBasicInfo(hexByOffset))).toMatchObject(
      expected,
    );
  });

  test('rejects data that is shorter than its probe count requires', () => {
    expect(() => decodeBasicInfo(buildBasicInfo().slice(0, 25))).toThrow(
      'JBD basic info has 25 bytes, expected at least 27',
    );
  });
});

test('11 counters have no restart count', () => {
  expect(decodeCounters(new Uint8Array(22))).not.toHaveProperty('restart');
});

describe('0xFA replies', () => {
  const buildReply = hex => ({
    register: 0xfa,
    status: 0,
    data: parseHex(hex),
  });

  test.each([
    ['001a 01 0f3c', true],
    ['001b 01 000f', false],
    ['001a 02 0f3c 000f', false],
    ['001a 01', false],
    ['', false],
  ])('data %p answers a read of index 26: %p', (hex, expected) => {
    expect(createBlockReadRequest(26, 1).isReply(buildReply(hex))).toBe(
      expected,
    );
  });

  test.each([
    ['', true],
    ['001a 01', true],
    ['001b 01', false],
    ['001a 01 0f3c', false],
  ])('data %p acknowledges a write of index 26: %p', (hex, expected) => {
    expect(createBlockWriteRequest(26, 3400).isReply(buildReply(hex))).toBe(
      expected,
    );
  });
});

describe('settings', () => {
  test.each([
    ['cellOverVoltV', 4.02, 4020],
    ['packOverVoltV', 47.95, 4795],
    ['chargeUnderTempC', -20, 2531],
    ['chargeOverCurrentA', 327.67, 0x7fff],
    ['dischargeOverCurrentA', 327.68, 0x8000],
    ['protectionDelayMs', 0, 0],
  ])('encodes %s = %p as %i', (key, value, expected) => {
    expect(encodeValue(key, value)).toBe(expected);
  });

  test.each([
    ['chargeOverCurrentA', 400],
    ['dischargeOverCurrentA', 327.69],
    ['packOverVoltV', 58.405],
    ['protectionDelayMs', 1500],
    ['protectionDelayMs', 256000],
    ['shortCircuitA', 500],
  ])('refuses %s = %p', (key, value) => {
    expect(() => encodeValue(key, value)).toThrow(
      `The register of ${key} cannot hold ${value} exactly`,
    );
  });

  test.each([
    ['chargeOverCurrentA', 0x28, 6000, { min: 0.01, max: 327.67, step: 0.01 }],
    [
      'protectionDelayMs',
      0x3d,
      0x0202,
      { min: 1000, max: 255000, step: 1000, roundsDown: true },
    ],
    [
      'shortCircuitA',
      0x38,
      0x0000,
      { steps: [220, 330, 440, 560, 670, 780, 890, 1000] },
    ],
  ])('gives the range of %s', (key, register, word, expected) => {
    expect(decodeWord(register, word).ranges[key]).toEqual(expected);
  });

  test('makes a discharge limit with the wrong sign read-only', () => {
    expect(decodeWord(0x29, 10000)).toEqual({
      values: { dischargeOverCurrentA: 100 },
      ranges: {},
    });
  });

  test('omits shortCircuitA if the shunt is 0', () => {
    expect(
      decodeWord(0x38, 0x8d5c, { ...TI_BOARD, shuntMilliohm: 0 }).values,
    ).toEqual({});
  });

  test('reads an 0xFA shunt with bit 15 set in 0.01 mΩ', () => {
    const words = new Map([
      [28, 0x8019],
      [29, 0],
    ]);

    expect(decodeBoardConfig(words, true).shuntMilliohm).toBe(0.25);
  });

  test('encodes every writable value to the word that it was decoded from', () => {
    const boardArbitrary = fc.record({
      usesBlocks: fc.boolean(),
      chipType: fc.constantFrom(0, 1),
      unitStep: fc.constantFrom(0.01, 0.1),
      shuntMilliohm: fc.constantFrom(0.1, 0.3, 25),
    });

    assertProperty(
      fc.tuple(boardArbitrary, fc.nat(0xffff)),
      ([board, word]) => {
        const words = listFields(board).flatMap(field => {
          const { values, ranges } = decodeWord(field.address, word, board);
          return field.key in ranges
            ? encodeField(field, values[field.key], word)
            : [];
        });

        expect(new Set(words)).toEqual(new Set([word]));
      },
      500,
    );
  });
});
