import { range } from 'd3-array';
import { createAlarmEventRepository } from '../../src/database/alarmEventRepository';
import { createSnapshotRepository } from '../../src/database/snapshotRepository';
import { getAlarmCause } from '../../src/domain/status/alarmText';
import { recordAlarmEvents } from '../../src/services/alarmRecording';
import { buildCellVoltages, buildReading } from '../support/buildStatus';
import { createMigratedDatabase, FIRST_PAGE } from '../support/createDatabase';

let eventRepository;
let snapshotRepository;

beforeEach(async () => {
  const database = await createMigratedDatabase();
  eventRepository = createAlarmEventRepository(database);
  snapshotRepository = createSnapshotRepository(database);
});

async function recordStarts(timesS, overrides) {
  for (const timeS of timesS) {
    await recordAlarmEvents(eventRepository, {
      deviceId: 'van',
      reading: buildReading(timeS, {
        cellVoltagesV: buildCellVoltages({ 7: 2.48 }),
      }),
      alarmKeys: ['cellUnderVoltage'],
      ...overrides,
    });
  }
}

const listEvents = () => eventRepository.listByDevice('van', FIRST_PAGE);
const listSnapshots = () => snapshotRepository.listByDevice('van', FIRST_PAGE);

test('an event names the cell and its voltage', async () => {
  await recordStarts([0]);

  const [{ alarmKey, status }] = await listEvents();

  expect(getAlarmCause(alarmKey, status, 'C')).toEqual({
    subject: 'Cell 7',
    value: '2.480 V',
  });
});

test.each([
  ['every 2 s for ten minutes', range(0, 600, 2), [300]],
  ['again after more than a minute', [0, 60, 121], [1, 2]],
  ['repeatedly after the clock was set back', [3600, 0, 2, 4], [1, 3]],
])('counts an alarm that starts %s', async (_, timesS, expectedCounts) => {
  await recordStarts(timesS);

  const events = await listEvents();

  expect(events.map(event => event.occurrenceCount)).toEqual(expectedCounts);
});

test('simultaneous and repeated alarms share one snapshot', async () => {
  await recordStarts([0, 2], { alarmKeys: ['cellUnderVoltage', 'socLow'] });

  expect(await listSnapshots()).toHaveLength(1);
});

test.each([{ alarmKeys: ['socLow'] }, { deviceId: 'boat' }])(
  'an event with %j does not absorb a different alarm',
  async overrides => {
    await recordStarts([0], overrides);
    await recordStarts([2]);

    const [event] = await listEvents();

    expect(event).toMatchObject({
      alarmKey: 'cellUnderVoltage',
      occurrenceCount: 1,
    });
  },
);

test('an alarm gets a new event after its snapshot was deleted', async () => {
  await recordStarts([0]);
  const [snapshot] = await listSnapshots();
  await snapshotRepository.deleteById(snapshot.id);

  await recordStarts([2]);

  expect(await listEvents()).toMatchObject([{ occurrenceCount: 1 }]);
});
