import { createJbdBoard, createPreviewBoards } from '../../dev/simulator';
import { installFakeClock } from '../support/fakeClock';
import { connectClient, JbdRequest } from './simulatorClient';

const CELL_UNDER_VOLTAGE_MASK = 0b10;

installFakeClock();

/** Takes one second. */
async function readPack({ sendRequest }) {
  const info = (await sendRequest(JbdRequest.BASIC_INFO, 100)).subarray(4);
  const cells = (await sendRequest(JbdRequest.CELL_VOLTAGES, 900)).subarray(4);
  return {
    packVoltageV: info.readUInt16BE(0) / 100,
    currentA: info.readInt16BE(2) / 100,
    balancingMask: info.readUInt16BE(12),
    hasAlarm: info.readUInt16BE(16) === CELL_UNDER_VOLTAGE_MASK,
    socPct: info[19],
    dischargeFetOn: info[20] >= 0b10,
    cellsMv: Array.from({ length: info[21] }, (_, index) =>
      cells.readUInt16BE(2 * index),
    ),
  };
}

async function recordPreviewBoard(key, durationS) {
  const client = await connectClient(createPreviewBoards()[key]);
  const readings = [];
  while (readings.length < durationS) {
    readings.push(await readPack(client));
  }
  return readings;
}

test.each([1, 4, 15, 32])(
  '%i cells add up to the pack voltage',
  async cellCount => {
    const packVoltageMv = 3300 * cellCount + 10;
    const pack = { cellCount, packVoltageV: packVoltageMv / 1000 };

    const { cellsMv } = await readPack(
      await connectClient(createJbdBoard({ pack })),
    );

    expect(cellsMv.reduce((sum, cellMv) => sum + cellMv)).toBe(packVoltageMv);
  },
);

test('default readings are constant over 8 hours', async () => {
  const client = await connectClient(createJbdBoard());
  const firstReading = await readPack(client);

  jest.advanceTimersByTime(8 * 3600 * 1000);

  expect(await readPack(client)).toEqual(firstReading);
});

test('a current step lowers each cell by I × R', async () => {
  const pack = {
    cellCount: 3,
    currentA: 0,
    weakCell: { cellNumber: 2, resistanceFactor: 2 },
  };
  const client = await connectClient(createJbdBoard({ pack }));
  const { cellsMv: restingMv } = await readPack(client);

  client.board.pack.update({ currentA: -50 });

  const { cellsMv } = await readPack(client);
  expect(cellsMv.map((cellMv, index) => restingMv[index] - cellMv)).toEqual([
    40, 80, 40,
  ]);
});

describe('preview boards', () => {
  test('noise is repeatable', async () => {
    const firstRun = await recordPreviewBoard('weakCell', 10);

    expect(await recordPreviewBoard('weakCell', 10)).toEqual(firstRun);
  });

  test('healthy stays at 82 % and 53.1 V for 10 minutes', async () => {
    const readings = await recordPreviewBoard('healthy', 600);

    const texts = readings.map(
      ({ socPct, packVoltageV }) => `${socPct} ${packVoltageV.toFixed(1)}`,
    );
    expect([...new Set(texts)]).toEqual(['82 53.1']);
  });

  test('weakCell loses charge under its load', async () => {
    const readings = await recordPreviewBoard('weakCell', 600);

    expect(readings.at(-1).socPct).toBe(58);
  });

  test('jbdBlock balances while charging', async () => {
    const [reading] = await recordPreviewBoard('jbdBlock', 1);

    expect(reading.balancingMask).not.toBe(0);
  });

  test('tripping raises its alarm within 30 s, with cell 7 at 2.48 V', async () => {
    const readings = await recordPreviewBoard('tripping', 30);

    const { cellsMv } = readings.find(({ hasAlarm }) => hasAlarm);
    expect(cellsMv[6] / 1000).toBeCloseTo(2.48, 2);
  });

  test('tripping carries no current with its discharge FET off', async () => {
    const readings = await recordPreviewBoard('tripping', 30);

    expect(readings.find(reading => !reading.dischargeFetOn).currentA).toBe(0);
  });

  test('tripping recovers and trips again within a minute', async () => {
    const readings = await recordPreviewBoard('tripping', 60);

    const alarmStarts = readings.filter(
      ({ hasAlarm }, index) => hasAlarm && !readings[index - 1].hasAlarm,
    );
    expect(alarmStarts).toHaveLength(2);
  });
});
