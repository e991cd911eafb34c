import { createMaskWord } from '../bytes';
import { createFrameWriter, FrameType } from './jkFrames';

const FIRST_CELL_OFFSET = 6;
const ABSENT_PROBE = -2000;
const LEAD_RESISTANCE_MOHM = 55;
const BALANCE_CURRENT_MA = 600;

const OFFSETS_BY_VARIANT = {
  JK02_24S: {
    cellMask: 54,
    averageCell: 58,
    cellDelta: 60,
    highestIndex: 62,
    lowestIndex: 63,
    leadResistances: 64,
    packVoltage: 118,
    power: 122,
    current: 126,
    probes: [130, 132],
    mosfetTemperature: 134,
    alarmWords: [136],
    balanceCurrent: 138,
    balanceAction: 140,
    soc: 141,
    remainingCapacity: 142,
    fullCapacity: 146,
    cycleCount: 150,
    stateOfHealth: 158,
    chargeFet: 166,
    dischargeFet: 167,
    sensorMask: 182,
  },
  JK02_32S: {
    cellMask: 70,
    averageCell: 74,
    cellDelta: 76,
    highestIndex: 78,
    lowestIndex: 79,
    leadResistances: 80,
    packVoltage: 150,
    power: 154,
    current: 158,
    probes: [162, 164, 256, 258],
    mosfetTemperature: 144,
    alarmWords: [166, 168],
    balanceCurrent: 170,
    balanceAction: 172,
    soc: 173,
    remainingCapacity: 174,
    fullCapacity: 178,
    cycleCount: 182,
    stateOfHealth: 190,
    chargeFet: 198,
    dischargeFet: 199,
    sensorMask: 214,
  },
};

function writeCells(frame, offsets, { cellVoltagesMv, packVoltageMv }) {
  const highestMv = Math.max(...cellVoltagesMv);
  const lowestMv = Math.min(...cellVoltagesMv);
  cellVoltagesMv.forEach((voltageMv, index) => {
    frame.setInt16(FIRST_CELL_OFFSET + 2 * index, voltageMv);
    frame.setInt16(offsets.leadResistances + 2 * index, LEAD_RESISTANCE_MOHM);
  });
  frame.setInt32(offsets.cellMask, 2 ** cellVoltagesMv.length - 1);
  frame.setInt16(offsets.averageCell, packVoltageMv / cellVoltagesMv.length);
  frame.setInt16(offsets.cellDelta, highestMv - lowestMv);
  frame.setInt8(offsets.highestIndex, cellVoltagesMv.indexOf(highestMv));
  frame.setInt8(offsets.lowestIndex, cellVoltagesMv.indexOf(lowestMv));
}

function writeTemperatures(frame, offsets, reading) {
  const { temperaturesC } = reading;
  offsets.probes.forEach((offset, index) =>
    frame.setInt16(
      offset,
      index < temperaturesC.length ? temperaturesC[index] * 10 : ABSENT_PROBE,
    ),
  );
  frame.setInt16(offsets.mosfetTemperature, reading.mosfetTemperatureC * 10);
  // Bit 0 is the MOSFET sensor.
  frame.setInt8(offsets.sensorMask, 2 ** (temperaturesC.length + 1) - 1);
}

function writePack(frame, offsets, reading) {
  const { packVoltageMv, currentA } = reading;
  const isBalancing = reading.balancingIndices.length > 0;
  frame.setInt32(offsets.packVoltage, packVoltageMv);
  frame.setInt32(offsets.power, Math.abs(packVoltageMv * currentA));
  frame.setInt32(offsets.current, currentA * 1000);
  offsets.alarmWords.forEach((offset, wordIndex) =>
    frame.setInt16(offset, createMaskWord(reading.alarmBits, wordIndex)),
  );
  frame.setInt16(offsets.balanceCurrent, isBalancing ? BALANCE_CURRENT_MA : 0);
  frame.setInt8(offsets.balanceAction, Number(isBalancing));
  frame.setInt8(offsets.soc, reading.socPct);
  frame.setInt32(offsets.remainingCapacity, reading.remainingCapacityAh * 1000);
  frame.setInt32(offsets.fullCapacity, reading.capacityAh * 1000);
  frame.setInt32(offsets.cycleCount, reading.cycleCount);
  frame.setInt8(offsets.stateOfHealth, 100);
  frame.setInt8(offsets.chargeFet, Number(reading.chargeFetOn));
  frame.setInt8(offsets.dischargeFet, Number(reading.dischargeFetOn));
}

export function encodeStatus(reading, variant, counter) {
  const frame = createFrameWriter(FrameType.STATUS, counter);
  if (variant === 'JK04') {
    reading.cellVoltagesMv.forEach((voltageMv, index) =>
      frame.setFloat32(FIRST_CELL_OFFSET + 4 * index, voltageMv / 1000),
    );
    return frame.toBytes();
  }

  const offsets = OFFSETS_BY_VARIANT[variant];
  writeCells(frame, offsets, reading);
  writeTemperatures(frame, offsets, reading);
  writePack(frame, offsets, reading);
  frame.setVariantMarker(variant);
  return frame.toBytes();
}
