import { sumValues } from './bytes';
import { computeCellVoltagesMv } from './cellModel';
import { resolvePackOptions } from './packOptions';

const MS_PER_HOUR = 3600000;
const CELL_MV_PER_SOC_PCT = 1.5;
const TEMPERATURE_RISE_C_PER_A = 0.1;
const THERMAL_TIME_CONSTANT_MS = 90000;
// Both are counted from the start of the under-voltage alarm.
const CUTOFF_DELAY_MS = 2000;
const RECOVERY_DELAY_MS = 10000;

/**
 * The battery behind a board. It advances when read, so it needs no timer.
 * State of charge, temperature and protection move only under a load function.
 * `getLimits()` returns the board's `{underVoltageMv, balanceStartMv, balanceDeltaMv}`.
 */
export function createPackModel(initialOptions, { getLimits, getNoise }) {
  let options = initialOptions;
  let referenceCurrentA = options.currentA;
  let socPct = options.socPct;
  let temperatureRiseC = 0;
  let startTimeMs = Date.now();
  let lastReadTimeMs = startTimeMs;
  let tripTimeMs = -Infinity;

  function integrateLoad(currentA, durationMs) {
    const chargeAh = (currentA * durationMs) / MS_PER_HOUR;
    const nextSocPct = socPct + (100 * chargeAh) / options.capacityAh;
    socPct = Math.min(100, Math.max(0, nextSocPct));

    const finalRiseC = Math.abs(currentA) * TEMPERATURE_RISE_C_PER_A;
    const decay = Math.exp(-durationMs / THERMAL_TIME_CONSTANT_MS);
    temperatureRiseC = finalRiseC + (temperatureRiseC - finalRiseC) * decay;
  }

  function measureCellsMv(currentA) {
    if (options.cellVoltagesV) {
      return options.cellVoltagesV.map(voltageV => Math.round(voltageV * 1000));
    }
    const driftMv = (socPct - options.socPct) * CELL_MV_PER_SOC_PCT;
    return computeCellVoltagesMv(options, currentA, referenceCurrentA).map(
      voltageMv =>
        Math.max(
          0,
          Math.round(voltageMv + driftMv + getNoise(options.noiseMv)),
        ),
    );
  }

  function findBalancingIndices(cellVoltagesMv) {
    const { balanceStartMv, balanceDeltaMv } = getLimits();
    const thresholdMv = Math.max(
      balanceStartMv,
      Math.min(...cellVoltagesMv) + balanceDeltaMv,
    );
    return [...cellVoltagesMv.keys()].filter(
      index => cellVoltagesMv[index] > thresholdMv,
    );
  }

  function isTripped(timeMs) {
    return timeMs - tripTimeMs < RECOVERY_DELAY_MS;
  }

  function detectTrip(cellVoltagesMv, timeMs) {
    const isBelowLimit =
      Math.min(...cellVoltagesMv) < getLimits().underVoltageMv;
    if (isBelowLimit && !isTripped(timeMs)) {
      tripTimeMs = timeMs;
    }
  }

  function takeReading() {
    const timeMs = Date.now();
    const isCutOff =
      isTripped(timeMs) && timeMs - tripTimeMs >= CUTOFF_DELAY_MS;
    const loadA =
      options.getCurrentA?.(timeMs - startTimeMs) ?? options.currentA;
    const currentA = isCutOff ? Math.max(0, loadA) : loadA;
    const cellVoltagesMv = measureCellsMv(currentA);
    if (options.getCurrentA) {
      integrateLoad(currentA, timeMs - lastReadTimeMs);
      detectTrip(cellVoltagesMv, timeMs);
    }
    lastReadTimeMs = timeMs;

    return {
      socPct,
      currentA,
      cellVoltagesMv,
      packVoltageMv: sumValues(cellVoltagesMv),
      capacityAh: options.capacityAh,
      remainingCapacityAh: (options.capacityAh * socPct) / 100,
      cycleCount: options.cycleCount,
      temperaturesC: options.temperaturesC.map(
        temperatureC => temperatureC + temperatureRiseC,
      ),
      mosfetTemperatureC: options.mosfetTemperatureC + temperatureRiseC,
      chargeFetOn: options.chargeFetOn,
      dischargeFetOn: options.dischargeFetOn && !isCutOff,
      hasUnderVoltageAlarm: isTripped(timeMs),
      balancingIndices:
        currentA > 0 ? findBalancingIndices(cellVoltagesMv) : [],
    };
  }

  return {
    takeReading,
    restartLoad() {
      startTimeMs = Date.now();
      lastReadTimeMs = startTimeMs;
      tripTimeMs = -Infinity;
    },
    update(changes) {
      const setsPackVoltage = 'packVoltageV' in changes;
      const cellVoltagesV =
        setsPackVoltage || 'cellCount' in changes
          ? null
          : options.cellVoltagesV;
      options = resolvePackOptions({ ...options, cellVoltagesV, ...changes });
      socPct = changes.socPct ?? socPct;
      if (setsPackVoltage) {
        referenceCurrentA = options.currentA;
      }
    },
  };
}
