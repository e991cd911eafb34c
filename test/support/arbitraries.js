import { ascending, sort } from 'd3-array';
import fc from 'fast-check';
import { buildProfile } from './buildProfile';

const SEED = 20260314;
const CELL_RANGES_MV = {
  LFP: [2000, 3900],
  NMC: [2500, 4350],
  LTO: [1500, 2900],
};

export function assertProperty(arbitrary, predicate, runCount = 300) {
  fc.assert(fc.property(arbitrary, predicate), {
    seed: SEED,
    numRuns: runCount,
  });
}

export function sampleValues(arbitrary, count) {
  return fc.sample(arbitrary, { seed: SEED, numRuns: count, unbiased: true });
}

function generateDecimal(min, max, divisor) {
  return fc.integer({ min, max }).map(integer => integer / divisor);
}

/** `count` distinct decimals in ascending order. */
function generateAscending(count, min, max, divisor) {
  return fc
    .uniqueArray(generateDecimal(min, max, divisor), {
      minLength: count,
      maxLength: count,
    })
    .map(values => sort(values, ascending));
}

function generateParams(chemistry, cellCount) {
  const [minMv, maxMv] = CELL_RANGES_MV[chemistry];
  const scaleToPackMv = cellV => Math.round(cellV * 1000) * cellCount;
  return generateAscending(4, minMv, maxMv, 1000).chain(cellV =>
    fc
      .record({
        packV: generateAscending(
          2,
          scaleToPackMv(cellV[0]) - 500,
          scaleToPackMv(cellV[3]) + 500,
          1000,
        ),
        dischargeA: generateAscending(2, 1, 2000000, 1000),
        chargeC: generateAscending(2, -400, 1000, 10),
        dischargeC: generateAscending(2, -400, 1000, 10),
        chargeOverCurrentA: generateDecimal(1, 300000, 1000),
        balanceStartV: generateDecimal(minMv, maxMv, 1000),
        balanceDeltaMv: fc.integer({ min: 5, max: 500 }),
        protectionDelayMs: fc.integer({ min: 100, max: 60000 }),
      })
      .map(({ packV, dischargeA, chargeC, dischargeC, ...params }) => ({
        ...params,
        cellUnderVoltV: cellV[0],
        cellUnderVoltReleaseV: cellV[1],
        cellOverVoltReleaseV: cellV[2],
        cellOverVoltV: cellV[3],
        packUnderVoltV: packV[0],
        packOverVoltV: packV[1],
        dischargeOverCurrentA: dischargeA[0],
        shortCircuitA: dischargeA[1],
        chargeUnderTempC: chargeC[0],
        chargeOverTempC: chargeC[1],
        dischargeUnderTempC: dischargeC[0],
        dischargeOverTempC: dischargeC[1],
      })),
  );
}

/** Any code points, including controls, except for NUL. */
export function generateText(maxLength) {
  return fc
    .oneof(
      fc.string({ unit: 'binary', maxLength }),
      fc.string({ unit: 'binary-ascii', maxLength }),
    )
    .filter(text => !text.includes('\0'));
}

export const packArbitrary = fc.record({
  chemistry: fc.constantFrom(...Object.keys(CELL_RANGES_MV)),
  cellCount: fc.integer({ min: 1, max: 32 }),
});

/** Valid stored profiles for one pack. */
export function generateProfile({ chemistry, cellCount }) {
  return fc
    .record({
      name: generateText(60)
        .map(text => text.replace(/\s+/g, ' ').trim())
        .filter(Boolean),
      capacityAh: generateDecimal(1000, 2000000, 1000),
      notes: generateText(500),
      params: generateParams(chemistry, cellCount),
    })
    .map(fields => buildProfile({ ...fields, chemistry, cellCount }));
}

export const profileArbitrary = packArbitrary.chain(generateProfile);
