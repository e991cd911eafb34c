import {
  getCurrentDirection,
  getPowerW,
  summarizeCells,
  summarizeTemperatures,
} from '../../../src/domain/status/statusSummary';

test('names the lowest and highest cell, counted from 1', () => {
  expect(summarizeCells([3.3, 3.29, 3.312])).toMatchObject({
    lowest: { cellNumber: 2, voltageV: 3.29 },
    highest: { cellNumber: 3, voltageV: 3.312 },
  });
});

test.each([
  [[3.3, 3.29, 3.312], 22],
  [[3.3], 0],
  [[3.3, 0], 3300],
])('the delta of %j is %p mV', (cellVoltagesV, expected) => {
  expect(summarizeCells(cellVoltagesV).deltaMv).toBe(expected);
});

test('counts a probe at 0 °C', () => {
  expect(summarizeTemperatures([0, 10, 20])).toEqual({
    minC: 0,
    averageC: 10,
    maxC: 20,
  });
});

test('has no temperature summary without a probe', () => {
  expect(summarizeTemperatures([])).toBeNull();
});

test.each([
  [-0.05, 'Discharging'],
  [-0.04, 'Idle'],
  [0.05, 'Charging'],
])('a current of %p A is %s', (currentA, expected) => {
  expect(getCurrentDirection(currentA)).toBe(expected);
});

test('power is positive while discharging', () => {
  expect(getPowerW({ packVoltageV: 50, currentA: -10 })).toBe(500);
});
