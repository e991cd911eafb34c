import { createMaskWord } from '../bytes';
import { CELL_VOLTAGES_BY_CHEMISTRY } from '../packOptions';
import { convertToDecikelvin } from './jbdFrames';

export const Register = {
  MANUFACTURE_DATE: 0x15,
  CELL_UNDER_VOLTAGE: 0x26,
  BALANCE_START: 0x2a,
  BALANCE_DELTA: 0x2b,
};

const LOAD_DETECTION_BIT = 1;
const BALANCING_BIT = 2;
const UNIT_FLAG_BIT = 12;

/** The raw words of registers 0x10 to 0x3F on a new board. */
export function createFactoryRegisters({ pack, chipType, hasUnitFlag }) {
  const { cellCount, capacityAh } = pack;
  const cell = CELL_VOLTAGES_BY_CHEMISTRY[pack.chemistry];
  const isTiChip = chipType === 0;
  const scaleCurrent = value => Math.round(value * (hasUnitFlag ? 10 : 100));
  const scaleToPack = cellMv => Math.round((cellMv * cellCount) / 10);
  const interpolateCellMv = fraction =>
    Math.round(
      cell.underReleaseMv + (cell.readingMv - cell.underReleaseMv) * fraction,
    );
  const functionBits = [LOAD_DETECTION_BIT, BALANCING_BIT];

  return {
    0x10: scaleCurrent(capacityAh), // Design capacity
    0x11: scaleCurrent(capacityAh * 0.8), // Cycle capacity
    0x12: cell.overReleaseMv, // Cell voltage at full
    0x13: cell.underReleaseMv, // Cell voltage at empty
    0x14: 2, // Not used by the app
    [Register.MANUFACTURE_DATE]: 0x3132, // 2024-09-18
    0x16: 0, // Serial number
    0x17: pack.cycleCount,
    0x18: convertToDecikelvin(70), // Charge over-temperature, then its release
    0x19: convertToDecikelvin(60),
    0x1a: convertToDecikelvin(-5), // Charge under-temperature
    0x1b: convertToDecikelvin(0),
    0x1c: convertToDecikelvin(70), // Discharge over-temperature
    0x1d: convertToDecikelvin(60),
    0x1e: convertToDecikelvin(-20), // Discharge under-temperature
    0x1f: convertToDecikelvin(-10),
    0x20: scaleToPack(cell.overMv), // Pack over-voltage
    0x21: scaleToPack(cell.overReleaseMv),
    0x22: scaleToPack(cell.underMv), // Pack under-voltage
    0x23: scaleToPack(cell.underReleaseMv),
    0x24: cell.overMv, // Cell over-voltage
    0x25: cell.overReleaseMv,
    [Register.CELL_UNDER_VOLTAGE]: cell.underMv,
    0x27: cell.underReleaseMv,
    0x28: scaleCurrent(60), // Charge over-current
    0x29: 0x10000 - scaleCurrent(110), // Discharge over-current, negative
    [Register.BALANCE_START]: cell.balanceStartMv,
    [Register.BALANCE_DELTA]: 30,
    0x2c: (isTiChip ? 1 : 2) * (hasUnitFlag ? 10 : 1), // Shunt: 0.1 or 0.2 mΩ
    0x2d: createMaskWord(
      hasUnitFlag ? [...functionBits, UNIT_FLAG_BIT] : functionBits,
    ),
    0x2e: 2 ** pack.temperaturesC.length - 1, // Probe enable mask
    0x2f: cellCount,
    0x30: 10, // Not used by the app
    0x31: 10, // Not used by the app
    0x32: interpolateCellMv(1), // Cell voltage at 80, 60, 40 and 20 % SOC
    0x33: interpolateCellMv(0.9),
    0x34: interpolateCellMv(0.8),
    0x35: interpolateCellMv(0.7),
    0x36: cell.overMv + 150, // Hardware over-voltage
    0x37: cell.underMv - 500, // Hardware under-voltage
    0x38: isTiChip ? 0x8d5c : 0x2543, // Short circuit: 1550 A; 500 A on type 1
    0x39: 0x5005, // Hardware delays and short-circuit release time
    0x3a: 0x0202, // Under and over delays in s: charge temperature
    0x3b: 0x0202, // Discharge temperature
    0x3c: 0x0202, // Pack voltage
    0x3d: 0x0202, // Cell voltage
    0x3e: 0x0a1e, // Over-current delay and release time in s: charge
    0x3f: 0x0a1e, // Discharge
  };
}
