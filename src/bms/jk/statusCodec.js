import { decodeAlarmBits } from '../alarmBits';
import { createView, getBitField, listSetBits } from '../bytes';
import { scaleRaw } from '../scale';
import { Variant, decodeVariantMarker } from './deviceInfoCodec';

const CELL_VOLTAGES_OFFSET = 6;
const ABSENT_PROBE_RAW = -2000;
const PACK_VOLTAGE_TOLERANCE_V = 0.5;
const PACK_VOLTAGE_TOLERANCE_RATIO = 0.02;

const LAYOUTS = {
  [Variant.JK02_24S]: {
    cellSlotCount: 24,
    alarmBitCount: 16,
    offsets: {
      cellMask: 54,
      packVoltage: 118,
      current: 126,
      probes: [130, 132],
      extraProbes: [],
      mosfetTemperature: 134,
      alarmBits: 136,
      balanceAction: 140,
      soc: 141,
      remainingCapacity: 142,
      cycleCount: 150,
      chargeFet: 166,
      dischargeFet: 167,
    },
  },
  [Variant.JK02_32S]: {
    cellSlotCount: 32,
    alarmBitCount: 32,
    offsets: {
      cellMask: 70,
      packVoltage: 150,
      current: 158,
      probes: [162, 164],
      extraProbes: [256, 258],
      mosfetTemperature: 144,
      alarmBits: 166,
      balanceAction: 172,
      soc: 173,
      remainingCapacity: 174,
      cycleCount: 182,
      chargeFet: 198,
      dischargeFet: 199,
    },
  },
};

export const ALARM_KEYS_BY_BIT = {
  0: 'balanceLeadResistance',
  1: 'fetOverTemperature',
  2: 'cellCountMismatch',
  3: 'currentSensorFault',
  4: 'cellOverVoltage',
  5: 'packOverVoltage',
  6: 'chargeOverCurrent',
  7: 'chargeShortCircuit',
  8: 'chargeOverTemperature',
  9: 'chargeUnderTemperature',
  10: 'internalCommunicationFault',
  11: 'cellUnderVoltage',
  12: 'packUnderVoltage',
  13: 'dischargeOverCurrent',
  14: 'shortCircuit',
  15: 'dischargeOverTemperature',
  16: 'chargeFetFault',
  17: 'dischargeFetFault',
  18: 'gpsDisconnected',
  19: 'factoryPasscode',
  20: 'dischargeFetStuckOpen',
  21: 'overTemperatureWarning',
  22: 'temperatureSensorFault',
  23: 'parallelLimiterFault',
  24: 'shortCircuitReleaseFailed',
  25: 'dischargeOverCurrentStage2',
  26: 'dischargeOverCurrentStage3',
  27: 'dischargeUnderTemperature',
  28: 'remoteLock',
};

function decodeLayout(bytes, { cellSlotCount, alarmBitCount, offsets }) {
  const view = createView(bytes);
  const readUint32 = offset => view.getUint32(offset, true);
  const readBits = (offset, width) =>
    getBitField(readUint32(offset), { shift: 0, width });
  const readTemperature = offset => {
    const raw = view.getInt16(offset, true);
    return raw === ABSENT_PROBE_RAW ? null : scaleRaw(raw, 0.1);
  };
  const readCellVoltage = slotIndex =>
    scaleRaw(view.getUint16(CELL_VOLTAGES_OFFSET + 2 * slotIndex, true), 0.001);

  // Firmware 11 has no extra probes and leaves both fields 0.
  const extraProbesC = offsets.extraProbes.map(readTemperature);
  const hasExtraProbes = extraProbesC.some(value => value !== 0);
  const cellSlots = listSetBits(readBits(offsets.cellMask, cellSlotCount));

  return {
    socPct: bytes[offsets.soc],
    packVoltageV: scaleRaw(readUint32(offsets.packVoltage), 0.001),
    currentA: scaleRaw(view.getInt32(offsets.current, true), 0.001),
    cellVoltagesV: cellSlots.map(readCellVoltage),
    temperaturesC: [
      ...offsets.probes.map(readTemperature),
      ...(hasExtraProbes ? extraProbesC : []),
    ].filter(value => value !== null),
    chargeFetOn: bytes[offsets.chargeFet] === 1,
    dischargeFetOn: bytes[offsets.dischargeFet] === 1,
    isBalancing: bytes[offsets.balanceAction] !== 0,
    alarms: decodeAlarmBits(
      readBits(offsets.alarmBits, alarmBitCount),
      ALARM_KEYS_BY_BIT,
    ),
    balancingCellNumbers: [],
    cycleCount: readUint32(offsets.cycleCount),
    remainingCapacityAh: scaleRaw(readUint32(offsets.remainingCapacity), 0.001),
    mosfetTemperatureC: readTemperature(offsets.mosfetTemperature),
  };
}

function isPlausible({ socPct, packVoltageV, cellVoltagesV }) {
  const cellSumV = cellVoltagesV.reduce((sum, voltageV) => sum + voltageV, 0);
  const toleranceV =
    PACK_VOLTAGE_TOLERANCE_V + PACK_VOLTAGE_TOLERANCE_RATIO * cellSumV;
  return socPct <= 100 && Math.abs(cellSumV - packVoltageV) <= toleranceV;
}

/**
 * Returns the status, or null if it is implausible: the 8-bit checksum accepts
 * 1 in 256 damaged frames.
 */
export function decodeStatus(bytes, variant) {
  if (decodeVariantMarker(bytes) === variant) {
    const status = decodeLayout(bytes, LAYOUTS[variant]);
    return isPlausible(status) ? status : null;
  }
  // The variant is in doubt. The wrong layout can decode as a pack without cells.
  const candidates = Object.values(LAYOUTS)
    .map(layout => decodeLayout(bytes, layout))
    .filter(({ cellVoltagesV }) => cellVoltagesV.length > 0);
  return candidates.find(isPlausible) ?? null;
}
