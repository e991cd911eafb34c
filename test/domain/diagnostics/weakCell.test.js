import { range } from 'd3-array';
import fc from 'fast-check';
import { createJbdBoard } from '../../../dev/simulator';
import { findWeakCell } from '../../../src/domain/diagnostics/weakCell';
import { startStatusPolling } from '../../../src/services/statusPolling';
import { assertProperty } from '../../support/arbitraries';
import { buildReading } from '../../support/buildStatus';
import { installFakeClock } from '../../support/fakeClock';
import { connectLink } from '../../support/linkHarness';

const WEAK_CELL = { cellNumber: 7, resistanceFactor: 2 };

/** Readings of cells with `resistancesMohm` under each of `loadsA`. */
function buildLoadReadings(loadsA, resistancesMohm, getNoiseMv = () => 0) {
  return loadsA.map((loadA, timeS) =>
    buildReading(timeS, {
      currentA: -loadA,
      cellVoltagesV: resistancesMohm.map(
        (resistanceMohm, cellIndex) =>
          Math.round(
            3300 - loadA * resistanceMohm + getNoiseMv(timeS, cellIndex),
          ) / 1000,
      ),
    }),
  );
}

describe('with a simulated pack and ±2 mV of noise', () => {
  installFakeClock();

  const getCurrentA = elapsedMs => (elapsedMs % 10000 < 5000 ? -5 : -55);

  test.each([
    [
      'names a cell of twice the resistance',
      { getCurrentA, weakCell: WEAK_CELL },
      { verdict: 'outlier', cellNumber: 7, stepA: 50 },
    ],
    [
      'names no cell of a healthy pack',
      { getCurrentA },
      { verdict: 'uniform' },
    ],
    [
      'names no cell at rest',
      { currentA: 0, weakCell: WEAK_CELL },
      { verdict: 'noStep' },
    ],
  ])('%s', async (_, pack, expected) => {
    const { link } = await connectLink(
      createJbdBoard({ pack: { ...pack, noiseMv: 2 } }),
    );
    const readings = [];
    startStatusPolling(link, {
      pollPeriodMs: 1000,
      onReading: reading => readings.push(reading),
      onStale: jest.fn(),
    });

    await jest.advanceTimersByTimeAsync(30000);

    expect(findWeakCell(readings)).toMatchObject(expected);
  });
});

test.each([
  ['on', [0, 0, 50, 50, 50]],
  ['off', [50, 50, 0, 0, 0]],
  [
    'on, before a later step that is too small',
    [0, 0, 50, 50, 50, 60, 60, 60, 60],
  ],
])('gives the drops of a load that is switched %s', (_, loadsA) => {
  const { dropMv, otherDropMv, stepA, cellNumber } = findWeakCell(
    buildLoadReadings(loadsA, [1, 1.8, 1, 1]),
  );

  expect([cellNumber, dropMv / stepA, otherDropMv / stepA]).toEqual([
    2, 1.8, 1,
  ]);
});

test.each([
  ['no readings', [], [1, 2], 'noStep'],
  ['a step below 10 A', [0, 0, 9, 9, 9], [5, 15], 'noStep'],
  ['an unsteady load', [0, 30, 10, 20, 50], [1, 2], 'noStep'],
  ['drops within the noise', [0, 0, 10, 10, 10], [0.3, 0.6], 'stepTooSmall'],
  [
    'drops of 12 and 24 mV that noise made 16 and 20',
    [0, 0, 10, 10, 10],
    [1.6, 2],
    'stepTooSmall',
  ],
  ['one cell', [0, 0, 50, 50, 50], [1], 'singleCell'],
])('names no cell for %s', (_, loadsA, resistancesMohm, expected) => {
  expect(findWeakCell(buildLoadReadings(loadsA, resistancesMohm)).verdict).toBe(
    expected,
  );
});

test('ignores a step across a gap', () => {
  const readings = buildLoadReadings([0, 0, 0, 0, 50, 50, 50], [1, 2]);
  readings.splice(2, 2);

  expect(findWeakCell(readings).verdict).toBe('noStep');
});

test.each([
  ['a healthy pack', 'outlier', 1],
  ['a cell of twice the resistance', 'uniform', 2],
])(
  'under any step and ±2 mV of noise, %s is never rated %s',
  (_, verdict, resistanceFactor) => {
    const scenarioArbitrary = fc.record({
      cellCount: fc.integer({ min: 2, max: 32 }),
      stepA: fc.integer({ min: 10, max: 100 }),
      resistanceMohm: fc.constantFrom(0.2, 0.35, 0.8, 3),
      getNoiseMv: fc.func(fc.constantFrom(-2, 0, 2)),
    });

    assertProperty(
      scenarioArbitrary,
      ({ cellCount, stepA, resistanceMohm, getNoiseMv }) => {
        const resistancesMohm = range(cellCount).fill(resistanceMohm);
        resistancesMohm[0] *= resistanceFactor;
        const loadsA = [0, 0, stepA, stepA, stepA];

        const result = findWeakCell(
          buildLoadReadings(loadsA, resistancesMohm, getNoiseMv),
        );

        expect(result.verdict).not.toBe(verdict);
      },
      1000,
    );
  },
);
