import fc from 'fast-check';
import {
  createNumberText,
  parseNumberText,
} from '../../../src/domain/profile/numberText';
import { assertProperty } from '../../support/arbitraries';

test.each([
  ['3.65', 'V', 3.65],
  ['3,65', 'V', 3.65],
  ['3,650', 'V', 3.65],
  [' 3.65 v ', 'V', 3.65],
  ['3.', 'V', 3],
  [',5', 'A', 0.5],
  ['0.125', 'A', 0.125],
  ['３．６５', 'V', 3.65],
  ['٣٫٦٥', 'V', 3.65],
  ['۳٫۶۵', 'V', 3.65],
  ['3.65E+00', 'V', 3.65],
  ['-20', '°C', -20],
  ['\u221220', '°C', -20],
  ['\u201320 °C', '°C', -20],
  ['+45℃', '°C', 45],
  ['-0', '°C', 0],
  ['280Ah', 'Ah', 280],
  ['1 200', 'A', 1200],
  ['1\u00a0200', 'A', 1200],
  ['1’200', 'A', 1200],
  ['2,000', 'ms', 2000],
  ['60.000 ms', 'ms', 60000],
])('parses %p in %s as %p', (text, unit, expected) => {
  expect(parseNumberText(text, unit)).toBe(expected);
});

test.each([
  ['3,6,5', 'V'],
  ['3.6 5', 'V'],
  ['-', '°C'],
  ['--20', '°C'],
  ['20-', '°C'],
  ['.', 'V'],
  ['V', 'V'],
  ['0x10', 'cells'],
  ['Infinity', 'A'],
])('parses malformed %p as NaN', (text, unit) => {
  expect(parseNumberText(text, unit)).toBeNaN();
});

test.each([
  ['3650 mV', 'V'],
  ['0.015 V', 'mV'],
  ['500 mA', 'A'],
  ['113 °F', '°C'],
  ['2 s', 'ms'],
])('parses %p as NaN in a field of %s', (text, unit) => {
  expect(parseNumberText(text, unit)).toBeNaN();
});

test.each([
  ['1,200', 'A'],
  ['1.200', 'A'],
  ['+1,200', 'A'],
  ['1,120 Ah', 'Ah'],
])('parses ambiguous %p in %s as NaN', (text, unit) => {
  expect(parseNumberText(text, unit)).toBeNaN();
});

test('parses text of more than 100 characters as NaN', () => {
  expect(parseNumberText('3.65'.padEnd(101, '0'), 'V')).toBeNaN();
});

test('parses blank text as null', () => {
  expect(parseNumberText(' ', 'V')).toBeNull();
});

test('parses the text of any finite number back to it', () => {
  assertProperty(
    fc.tuple(
      fc.double({ noNaN: true, noDefaultInfinity: true }),
      fc.constantFrom('V', 'A', 'Ah', '°C'),
    ),
    ([value, unit]) => {
      expect(parseNumberText(createNumberText(value, unit, 2), unit)).toBe(
        value + 0,
      );
    },
  );
});
