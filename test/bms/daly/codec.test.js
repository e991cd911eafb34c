import { encodeWord } from '../../../src/bms/bytes';
import { Block } from '../../../src/bms/daly/frameCodec';
import {
  decodeSerialNumber,
  decodeSettings,
  decodeStatus,
} from '../../../src/bms/daly/registerCodec';
import { getAlarm } from '../../../src/domain/alarms';
import { parseHex } from '../../support/frames';

const FIRST_PASSCODE_REGISTER = 0xc9;

function buildData({ firstRegister, registerCount }, wordsByRegister) {
  const words = Array.from(
    { length: registerCount },
    (_, index) => wordsByRegister[firstRegister + index] ?? 0,
  );
  return Uint8Array.from(words.flatMap(encodeWord));
}

function decodeChangedStatus(wordsByRegister) {
  return decodeStatus(
    buildData(Block.STATUS, {
      0x00: 3300,
      0x29: 30000,
      0x31: 1,
      ...wordsByRegister,
    }),
  );
}

test('every block has a different length, by which its reply is matched', () => {
  const registerCounts = Object.values(Block).map(block => block.registerCount);

  expect(new Set(registerCounts).size).toBe(registerCounts.length);
});

test('no block reaches the passcode registers', () => {
  const endRegisters = Object.values(Block).map(
    block => block.firstRegister + block.registerCount,
  );

  expect(Math.max(...endRegisters)).toBeLessThanOrEqual(
    FIRST_PASSCODE_REGISTER,
  );
});

test.each([
  [30031, 2, -3.1],
  [29969, 2, -3.1],
  [29969, 1, 3.1],
  [29969, 0, -3.1],
  [30000, 2, 0],
])('current word %i in state %i is %p A', (word, state, expected) => {
  expect(decodeChangedStatus({ 0x29: word, 0x2f: state }).currentA).toBe(
    expected,
  );
});

test('drops absent probes and those beyond the probe count', () => {
  const status = decodeChangedStatus({
    0x20: 40,
    0x21: 255,
    0x22: 60,
    0x32: 2,
  });

  expect(status.temperaturesC).toEqual([0]);
});

test('decodes level 1 as a warning and level 2 as a fault', () => {
  expect(decodeChangedStatus({ 0x3a: 0x0001, 0x3b: 0x0080 }).alarms).toEqual([
    'cellOverVoltageWarning',
    'socLow',
  ]);
});

test('has a labelled alarm for each defined bit and keeps the others as unknown', () => {
  const { alarms } = decodeChangedStatus({
    0x3a: 0xffff,
    0x3b: 0x1fff,
    0x3c: 0xffff,
    0x3d: 0x007f,
  });

  const unlabelledKeys = alarms.filter(key =>
    /^Unknown/.test(getAlarm(key).label),
  );

  expect(unlabelledKeys).toEqual(['unknown:28', 'unknown:54']);
});

test('refuses more than 32 cells', () => {
  expect(() => decodeChangedStatus({ 0x31: 33 })).toThrow(
    'a Daly board with more than 32 cells',
  );
});

test('counts cells only on the acquisition boards in use', () => {
  const data = buildData(Block.SETTINGS, {
    0x82: 2,
    0x83: 16,
    0x84: 8,
    0x85: 6,
  });

  expect(decodeSettings(data).cellCount).toBe(24);
});

test('omits a setting whose register is not implemented', () => {
  const data = buildData(Block.SETTINGS, { 0xa3: 0xffff });

  expect(decodeSettings(data).values).not.toHaveProperty('balanceStartV');
});

test('does not take binary data as a serial number', () => {
  expect(decodeSerialNumber(parseHex('41 9c 03 42'))).toBeNull();
});
