export const START_TIME_MS = Date.parse('2026-03-14T09:30:00.000Z');

/** 16 cells at 3.3 V, except for `voltagesByCellNumber`. */
export function buildCellVoltages(voltagesByCellNumber = {}) {
  return Array.from(
    { length: 16 },
    (_, index) => voltagesByCellNumber[index + 1] ?? 3.3,
  );
}

/** A healthy 16-cell LFP pack under a light load. */
export function buildStatus(overrides) {
  return {
    socPct: 82,
    packVoltageV: 52.8,
    currentA: -12.4,
    cellVoltagesV: buildCellVoltages(),
    temperaturesC: [23, 25],
    chargeFetOn: true,
    dischargeFetOn: true,
    isBalancing: false,
    alarms: [],
    balancingCellNumbers: [],
    cycleCount: 37,
    remainingCapacityAh: 82,
    mosfetTemperatureC: null,
    ...overrides,
  };
}

/** The reading of a 1 s poll, `elapsedS` after `START_TIME_MS`. */
export function buildReading(elapsedS, statusOverrides) {
  return {
    timeMs: START_TIME_MS + elapsedS * 1000,
    pollPeriodMs: 1000,
    status: buildStatus(statusOverrides),
  };
}
