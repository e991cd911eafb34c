import { createTransferLogRepository } from '../../src/database/transferLogRepository';
import { buildDevice } from '../support/buildDevice';
import { buildInterruptedLog, buildLog } from '../support/buildLog';
import { createMigratedDatabase } from '../support/createDatabase';
import { UNTRUSTED_TEXTS } from './untrustedTexts';

const LOGS_BY_KIND = {
  success: buildLog(),
  partial: buildInterruptedLog(),
  unwritten: buildInterruptedLog({ mayBePartial: false }),
  otherSuccess: buildLog({ deviceId: 'other' }),
  otherPartial: buildInterruptedLog({ deviceId: 'other' }),
};

let repository;

beforeEach(async () => {
  repository = createTransferLogRepository(await createMigratedDatabase());
});

/** The id of each log, and the `oldValue` of its change, is its index. */
async function saveHistory(kinds) {
  for (const [index, kind] of kinds.entries()) {
    await repository.save({
      ...LOGS_BY_KIND[kind],
      id: `${index}`,
      plan: { changes: [{ oldValue: index }] },
    });
  }
}

test.each(['success', 'partial'])(
  'stores every field of a %s log',
  async kind => {
    await repository.save(LOGS_BY_KIND[kind]);

    expect(await repository.listByIds(['log-1'])).toEqual([LOGS_BY_KIND[kind]]);
  },
);

test('lists the requested logs oldest first', async () => {
  await saveHistory(['success', 'success', 'success']);

  expect(await repository.listByIds(['2', '0'])).toMatchObject([
    { id: '0' },
    { id: '2' },
  ]);
});

test('lists summaries newest first, also after the clock was set back', async () => {
  await saveHistory(['success', 'partial']);
  await repository.save(buildLog({ startedAt: '2020-01-01T00:00:00.000Z' }));

  expect(await repository.listSummaries({ limit: 2, offset: 0 })).toMatchObject(
    [
      { id: 'log-1', state: 'success', device: { name: 'Garage pack' } },
      { id: '1', state: 'failed', changedParams: ['cellOverVoltV'] },
    ],
  );
});

test.each([
  [[], undefined],
  [['unwritten'], undefined],
  [['otherPartial'], undefined],
  [['partial', 'success'], undefined],
  [['success', 'partial'], '1'],
  [['partial', 'unwritten'], '0'],
  [['partial', 'otherSuccess'], '0'],
])('the interrupted log of %j is %p', async (kinds, expectedId) => {
  await saveHistory(kinds);

  const log = await repository.findInterrupted(buildDevice().id);

  expect(log?.id).toBe(expectedId);
});

test.each([
  [
    ['partial', 'unwritten', 'partial', 'success'],
    [2, 0],
  ],
  [['partial', 'success', 'partial', 'partial', 'partial', 'success'], [2]],
  [['partial', 'otherSuccess', 'otherPartial', 'success'], [0]],
  [['partial', 'partial', 'success', 'partial'], []],
])(
  'in %j, the interrupted changes before log 3 are those of %j',
  async (kinds, expected) => {
    await saveHistory(kinds);

    const changes = await repository.listInterruptedChangesBefore('3');

    expect(changes.map(({ oldValue }) => oldValue)).toEqual(expected);
  },
);

test.each(['pending', 'sending', 'verifying'])(
  'marks a %s log as failed and partial',
  async state => {
    await repository.save(buildLog({ state, finishedAt: null }));

    const ids = await repository.failUnfinished('APP_TERMINATED');

    expect(await repository.listByIds(ids)).toMatchObject([
      {
        state: 'failed',
        error: 'APP_TERMINATED',
        mayBePartial: true,
        finishedAt: expect.any(String),
      },
    ]);
  },
);

test('does not mark finished logs', async () => {
  await saveHistory(['success', 'unwritten']);

  expect(await repository.failUnfinished('APP_TERMINATED')).toEqual([]);
});

test.each(UNTRUSTED_TEXTS)(
  'saves the site %j on the given logs only',
  async site => {
    await saveHistory(['success', 'success', 'success']);

    await repository.saveRecordDetails(['0', '2'], { site });

    const logs = await repository.listByIds(['0', '1', '2']);
    expect(logs.map(log => log.recordDetails)).toEqual([
      { site },
      null,
      { site },
    ]);
  },
);
