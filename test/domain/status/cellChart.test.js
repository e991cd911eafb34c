import fc from 'fast-check';
import {
  layOutCellBars,
  rateCells,
} from '../../../src/domain/status/cellChart';
import { assertProperty } from '../../support/arbitraries';

test.each([
  [3.25, [], null],
  [3.35, [], null],
  [3.249, [], 'warning'],
  [3.351, [], 'warning'],
  [2.48, ['cellUnderVoltageWarning'], 'warning'],
  [2.48, ['cellUnderVoltage'], 'error'],
  [3.31, ['cellOverVoltage'], 'error'],
])(
  'rates a cell at %p V among 3.3 V with alarms %j as %p',
  (voltageV, alarms, expected) => {
    expect(rateCells({ cellVoltagesV: [3.3, voltageV, 3.3], alarms })).toEqual([
      null,
      expected,
      null,
    ]);
  },
);

test('draws a high cell above the axis and a low cell below it', () => {
  expect(layOutCellBars([3.34, 3.26], 300, 100)).toMatchObject({
    extentMv: 50,
    bars: [
      { cellNumber: 1, y: expect.closeTo(10), height: expect.closeTo(40) },
      { cellNumber: 2, y: 50, height: expect.closeTo(40) },
    ],
  });
});

test('draws a visible bar for a cell at the average', () => {
  expect(layOutCellBars([3.3], 300, 100).bars[0].height).toBe(3);
});

test('draws one bar per cell inside the plot', () => {
  const voltageArbitrary = fc
    .integer({ min: 3250, max: 3320 })
    .map(voltageMv => voltageMv / 1000);

  assertProperty(
    fc.array(voltageArbitrary, { minLength: 1, maxLength: 32, size: 'max' }),
    cellVoltagesV => {
      const visibleBars = layOutCellBars(cellVoltagesV, 300, 100).bars.filter(
        ({ x, y, width, height }) =>
          x >= 0 && x + width <= 300 && y >= 0 && y + height <= 100,
      );

      expect(visibleBars).toHaveLength(cellVoltagesV.length);
    },
  );
});
