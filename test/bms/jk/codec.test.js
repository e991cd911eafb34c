import { FRAME_FORMATS } from '../../../src/bms/jk/frameCodec';
import { encodeWrite } from '../../../src/bms/jk/settingsCodec';
import { decodeStatus } from '../../../src/bms/jk/statusCodec';
import { getAlarm } from '../../../src/domain/alarms';
import { formatHex, parseChunks, parseHex } from '../../support/frames';

// One cell at 3.3 V, probes at 20 and 21 °C, and the JK02_32S marker.
const STATUS_HEX_BY_OFFSET = {
  6: 'e40c',
  70: '01',
  150: 'e40c',
  162: 'c800',
  164: 'd200',
  287: 'fe',
};
const ACK_HEX = 'aa5590eb c8 01 01 000000000000000000000000 44';
const AT_HEX = '41540d0a';

function decodeChangedStatus(hexByOffset) {
  const bytes = new Uint8Array(300);
  for (const [offset, hex] of Object.entries({
    ...STATUS_HEX_BY_OFFSET,
    ...hexByOffset,
  })) {
    bytes.set(parseHex(hex), Number(offset));
  }
  return decodeStatus(bytes, 'JK02_32S');
}

test.each([
  ['raw 0xFFF1 as −1.5 °C', { 162: 'f1ff' }, [-1.5, 21]],
  ['a real 0 °C', { 162: '0000' }, [0, 21]],
  ['no value for an absent probe', { 162: '30f8' }, [21]],
  ['an extra probe at 0 °C', { 256: '0000 0500' }, [20, 21, 0, 0.5]],
])('decodes %s', (_, hexByOffset, expected) => {
  expect(decodeChangedStatus(hexByOffset).temperaturesC).toEqual(expected);
});

test.each([
  ['SOC above 100', { 173: '65' }],
  ['a pack voltage far from the cell sum', { 150: 'e41c' }],
])('drops a status with %s', (_, hexByOffset) => {
  expect(decodeChangedStatus(hexByOffset)).toBeNull();
});

test('has a labelled alarm for bits 0 to 28 and keeps the others as unknown', () => {
  const { alarms } = decodeChangedStatus({ 166: 'ffffffff' });

  expect(
    alarms.filter(key => getAlarm(key).label.startsWith('Unknown')),
  ).toEqual(['unknown:29', 'unknown:30', 'unknown:31']);
});

test.each([
  ['cellOverVoltV', 4.02, '0404b40f0000'],
  ['balanceStartV', 3.4, '2204480d0000'],
  ['chargeUnderTempC', -1.5, '1804f1ffffff'],
  ['dischargeUnderTempC', -20, '3a01ec000000'],
])('encodes %s = %p', (key, value, expectedHex) => {
  expect(formatHex(encodeWrite(key, value).slice(4, 10))).toBe(expectedHex);
});

test('parses a notification that ends a frame, holds AT text and starts the next', () => {
  const bytes = parseHex(AT_HEX + ACK_HEX + AT_HEX + ACK_HEX);

  const { frames } = parseChunks(FRAME_FORMATS, [
    bytes.slice(0, 15),
    bytes.slice(15, 35),
    bytes.slice(35),
  ]);

  expect(frames).toEqual(Array(2).fill({ type: 'ack', isAccepted: true }));
});
