import { createDalyBoard } from './daly/dalyBoard';
import { createJbdBoard } from './jbd/jbdBoard';
import { createJkBoard } from './jk/jkBoard';
import { createOtherDevice } from './otherDevice';

export const JBD_MODULE_PASSWORD = '246810';

const noiseMv = 1.5;

/** Holds each of `currentsA` for `stepMs`, then repeats. */
function createStepLoad(stepMs, currentsA) {
  return elapsedMs =>
    currentsA[Math.floor(elapsedMs / stepMs) % currentsA.length];
}

function createSineLoad({ meanA, amplitudeA, periodMs }) {
  return elapsedMs =>
    meanA + amplitudeA * Math.sin((2 * Math.PI * elapsedMs) / periodMs);
}

/** The devices in range of the preview and of dev/index.js, by key. */
export function createPreviewBoards() {
  return {
    healthy: createJbdBoard({
      id: 'A4:C1:38:5E:21:0A',
      name: 'JBD-SP16S020-210A',
      rssi: -52,
      pack: { noiseMv },
    }),
    healthyB: createJbdBoard({
      id: 'A4:C1:38:5E:34:7B',
      name: 'JBD-SP16S020-347B',
      rssi: -56,
      pack: { noiseMv, cycleCount: 35, temperaturesC: [24, 25] },
    }),
    healthyC: createJbdBoard({
      id: 'A4:C1:38:5E:58:9C',
      name: 'JBD-SP16S020-589C',
      rssi: -59,
      pack: { noiseMv, cycleCount: 36, temperaturesC: [22, 24] },
    }),
    fifteenCells: createJbdBoard({
      id: 'A4:C1:37:41:C8:15',
      name: 'SP15S001-L15S-100A',
      model: 'JBD-SP15S001-L15S-100A',
      rssi: -68,
      pack: { noiseMv, cellCount: 15, socPct: 67, currentA: 0 },
    }),
    weakCell: createJbdBoard({
      id: 'A4:C1:37:09:6D:E2',
      name: 'xiaoxiang BMS',
      rssi: -64,
      pack: {
        noiseMv,
        socPct: 64,
        packVoltageV: 52.5,
        cycleCount: 812,
        weakCell: { cellNumber: 7, resistanceFactor: 3.5 },
        getCurrentA: createStepLoad(5000, [-6, -58, -14, -72]),
      },
    }),
    tripping: createJbdBoard({
      id: 'A5:C2:37:2B:90:4F',
      name: 'SP17S005P17S120A',
      model: 'JBD-SP17S005-L16S-120A',
      rssi: -71,
      pack: {
        noiseMv,
        socPct: 41,
        packVoltageV: 52,
        cycleCount: 1260,
        // At 92 A, this resistance takes cell 7 down to 2.48 V.
        weakCell: { cellNumber: 7, resistanceFactor: 10.6 },
        getCurrentA: createStepLoad(4000, [-8, -35, -55, -92, -92, -8, -8, -8]),
      },
    }),
    jbdBlock: createJbdBoard({
      id: 'A5:C2:39:17:F3:86',
      name: 'DP24S002-L16S-150A',
      model: 'JBD-DP24S002-L16S-150A',
      generation: 'block',
      rssi: -62,
      pack: {
        noiseMv,
        capacityAh: 280,
        socPct: 91,
        packVoltageV: 54.7,
        currentA: 42,
        temperaturesC: [26, 27, 26, 28],
        getCurrentA: createSineLoad({
          meanA: 42,
          amplitudeA: 3,
          periodMs: 40000,
        }),
      },
      // A balance delta of 8 mV, so that the highest cells are balancing.
      registers: { 0x2b: 8 },
    }),
    jbdLocked: createJbdBoard({
      id: 'A4:C1:38:B2:77:3D',
      name: 'DP04S007L4S100A',
      model: 'JBD-DP04S007-L4S-100A',
      modulePassword: JBD_MODULE_PASSWORD,
      rssi: -76,
      pack: {
        noiseMv,
        cellCount: 4,
        capacityAh: 105,
        socPct: 74,
        currentA: -4.2,
      },
    }),
    jk: createJkBoard({
      rssi: -58,
      hasDuplicateUuids: true,
      pack: {
        noiseMv,
        capacityAh: 280,
        socPct: 58,
        packVoltageV: 52.6,
        getCurrentA: createSineLoad({
          meanA: -24,
          amplitudeA: 2,
          periodMs: 30000,
        }),
      },
    }),
    jk24: createJkBoard({
      variant: 'JK02_24S',
      rssi: -80,
      pack: { noiseMv, socPct: 47, packVoltageV: 52.3, currentA: -8.6 },
    }),
    daly: createDalyBoard({
      rssi: -73,
      pack: { noiseMv, socPct: 76, packVoltageV: 53.4, currentA: 18.5 },
    }),
    jkBalancer: createJkBoard({ variant: 'JK04', rssi: -86 }),
    headphones: createOtherDevice({
      id: '38:18:4C:7B:20:E1',
      name: 'WH-1000XM4',
      rssi: -48,
      serviceUuids: ['fe03'],
      manufacturerData: [0x2d, 0x01, 0x04, 0x00],
    }),
    watch: createOtherDevice({
      id: 'F0:99:19:6C:AE:52',
      name: 'Forerunner 255',
      rssi: -55,
      serviceUuids: ['180d'],
      manufacturerData: [0x87, 0x00, 0x0f, 0x98],
    }),
  };
}
