import {
  formatCount,
  formatNumber,
  formatSetting,
  formatTemperature,
} from '../../src/domain/formatValue';

test.each([
  [-12.4, [1], '−12.4'],
  [-0.04, [1], '0.0'],
  [3.4, [2, 3], '3.40'],
  [3.4256, [2, 3], '3.426'],
  [99.999, [0, 2], '100'],
])('formats %p with decimals %p as %s', (value, decimals, expected) => {
  expect(formatNumber(value, ...decimals)).toBe(expected);
});

test.each([
  ['cellOverVoltV', 3.65, 'F', '3.650 V'],
  ['packOverVoltV', 47.95, 'C', '47.95 V'],
  ['chargeUnderTempC', -20, 'C', '−20 °C'],
  ['chargeUnderTempC', 1, 'F', '33.8 °F'],
])('formats %s of %p under °%s as %s', (key, value, tempUnit, expected) => {
  expect(formatSetting(key, value, tempUnit)).toBe(expected);
});

test('formats a reading of 0 °C as 32.0 °F', () => {
  expect(formatTemperature(0, 'F')).toBe('32.0 °F');
});

test('uses the singular only for a count of 1', () => {
  expect([0, 1, 2].map(count => formatCount(count, 'cell'))).toEqual([
    '0 cells',
    '1 cell',
    '2 cells',
  ]);
});
