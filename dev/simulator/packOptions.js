// Per cell, in mV: the default reading, then the limits of a new board.
export const CELL_VOLTAGES_BY_CHEMISTRY = {
  LFP: {
    readingMv: 53100 / 16,
    overMv: 3750,
    overReleaseMv: 3500,
    underMv: 2500,
    underReleaseMv: 2800,
    balanceStartMv: 3350,
  },
  NMC: {
    readingMv: 3950,
    overMv: 4250,
    overReleaseMv: 4150,
    underMv: 2700,
    underReleaseMv: 3000,
    balanceStartMv: 3900,
  },
  LTO: {
    readingMv: 2400,
    overMv: 2750,
    overReleaseMv: 2600,
    underMv: 1700,
    underReleaseMv: 1900,
    balanceStartMv: 2450,
  },
};

const DEFAULT_PACK_OPTIONS = {
  cellCount: 16,
  chemistry: 'LFP',
  capacityAh: 100,
  cycleCount: 37,
  socPct: 82,
  currentA: -12.4,
  temperaturesC: [23, 25],
  mosfetTemperatureC: 29,
  chargeFetOn: true,
  dischargeFetOn: true,
  noiseMv: 0,
  // Null means derived from the other options.
  packVoltageV: null,
  cellVoltagesV: null,
  // {cellNumber, resistanceFactor}
  weakCell: null,
  // A load function of the ms since connecting; it replaces currentA.
  getCurrentA: null,
};

export function resolvePackOptions(options = {}) {
  const resolved = { ...DEFAULT_PACK_OPTIONS, ...options };
  return {
    ...resolved,
    cellCount: resolved.cellVoltagesV?.length ?? resolved.cellCount,
  };
}
