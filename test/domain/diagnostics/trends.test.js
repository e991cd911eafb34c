import { max, range } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { appendReading } from '../../../src/domain/diagnostics/readingHistory';
import { layOutTrend } from '../../../src/domain/diagnostics/trendLayout';
import { listTrends } from '../../../src/domain/diagnostics/trends';
import { downsampleSeries } from '../../../src/domain/diagnostics/trendSeries';
import {
  buildCellVoltages,
  buildReading,
  buildStatus,
  START_TIME_MS,
} from '../../support/buildStatus';

const HOUR_OF_READINGS = range(3601).map(elapsedS => buildReading(elapsedS));
const TIME_SCALE = scaleLinear(
  [START_TIME_MS, HOUR_OF_READINGS.at(-1).timeMs],
  [0, 300],
);

function findTrend(title, values = {}, tempUnit = 'C') {
  return listTrends(values, tempUnit).find(trend => trend.title === title);
}

function downsampleCurrents(readings, bucketMs) {
  return downsampleSeries(readings, status => status.currentA, bucketMs).map(
    run => run.map(({ value }) => value),
  );
}

describe('history', () => {
  test.each([
    ['older than one hour', [0, 5], 3605, [5, 3605]],
    ['later than a clock that was set back', [0, 50], 10, [0, 10]],
  ])('drops readings %s', (_, timesS, nextTimeS, expectedTimesS) => {
    const readings = timesS.map(timeS => buildReading(timeS));

    expect(appendReading(readings, buildReading(nextTimeS))).toEqual(
      expectedTimesS.map(timeS => buildReading(timeS)),
    );
  });

  test('stays bounded when the clock stalls', () => {
    expect(appendReading(HOUR_OF_READINGS, buildReading(3600))).toHaveLength(
      3601,
    );
  });
});

describe('downsampling', () => {
  test('keeps the extremes of a bucket in time order', () => {
    const readings = [3, 9, 4, 1, 5].map((currentA, timeS) =>
      buildReading(timeS, { currentA }),
    );

    expect(downsampleCurrents(readings, 60000)).toEqual([[9, 1]]);
  });

  test.each([
    ['continues across a late reading', 2.5, [[1, 2]]],
    ['leaves a gap for missing readings', 3, [[1], [2]]],
  ])('%s', (_, timeS, expected) => {
    const readings = [
      buildReading(0, { currentA: 1 }),
      buildReading(timeS, { currentA: 2 }),
    ];

    expect(downsampleCurrents(readings, 60000)).toEqual(expected);
  });

  test('leaves a gap for a reading without the value', () => {
    const readings = [0, undefined, 2].map((currentA, timeS) =>
      buildReading(timeS, { currentA }),
    );

    expect(downsampleCurrents(readings, 1000)).toEqual([[0], [2]]);
  });
});

describe('layout', () => {
  test('draws a single-poll dip to 2.48 V in one hour of readings', () => {
    const readings = [...HOUR_OF_READINGS];
    readings[1234] = buildReading(1234, {
      cellVoltagesV: buildCellVoltages({ 7: 2.48 }),
    });

    const { paths, ticks } = layOutTrend(
      findTrend('Cell voltage'),
      readings,
      TIME_SCALE,
      120,
    );

    const bottomY = max(paths[1].match(/(?<=,)[\d.]+/g), Number);
    const getAxisValue = scaleLinear(
      ticks.map(({ y }) => y),
      ticks.map(({ value }) => value),
    );
    expect(getAxisValue(bottomY)).toBeCloseTo(2.48);
  });

  test('draws a near limit and omits a distant one', () => {
    const trend = findTrend('Cell voltage', {
      cellUnderVoltV: 2.5,
      cellOverVoltV: 3.4,
    });

    expect(
      layOutTrend(trend, HOUR_OF_READINGS, TIME_SCALE, 120).limits,
    ).toMatchObject([{ value: 3.4 }]);
  });

  test('is null for temperature without a probe', () => {
    const readings = [buildReading(0, { temperaturesC: [] })];

    expect(
      layOutTrend(findTrend('Temperature'), readings, TIME_SCALE, 120),
    ).toBeNull();
  });
});

describe('trends', () => {
  test('have no limits while the board’s settings are unknown', () => {
    expect(listTrends({}, 'F').flatMap(({ limits }) => limits)).toEqual([]);
  });

  test('have the discharge limit below zero', () => {
    const values = { chargeOverCurrentA: 50, dischargeOverCurrentA: 100 };

    expect(findTrend('Current', values).limits).toEqual([-100, 50]);
  });

  test('convert temperature limits to °F', () => {
    expect(
      findTrend('Temperature', { chargeUnderTempC: 0 }, 'F').limits,
    ).toEqual([32]);
  });

  test('convert temperature readings to °F', () => {
    const status = buildStatus({ temperaturesC: [0, 25] });

    const { series } = findTrend('Temperature', {}, 'F');

    expect(series.map(({ getValue }) => getValue(status))).toEqual([77, 32]);
  });
});
