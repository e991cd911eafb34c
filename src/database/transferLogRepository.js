import { createPlaceholders, createTableMapper } from './tableMapper';

const mapper = createTableMapper({
  tableName: 'transferLogs',
  columns: [
    'id',
    'deviceId',
    'profileId',
    'profileName',
    'startedAt',
    'finishedAt',
    'utcOffsetMinutes',
    'state',
    'sentCount',
    'error',
  ],
  jsonColumns: [
    'mayBePartial',
    'errorDetails',
    'changedParams',
    'device',
    'plan',
    'previousSettings',
    'targetSettings',
    'readBackValues',
    'counters',
    'statusAfter',
    'recordDetails',
  ],
});

// Logs are ordered by rowid, which a change of the phone's clock cannot disturb.
export function createTransferLogRepository(database) {
  return {
    async save(log) {
      await database.executeBatch([mapper.createUpsert(log)]);
    },

    /** Whole logs, oldest first. */
    async listByIds(ids) {
      const rows = await database.execute(
        `SELECT * FROM transferLogs WHERE id IN (${createPlaceholders(ids)}) ORDER BY rowid`,
        ids,
      );
      return rows.map(mapper.parseRow);
    },

    /** The fields that a list shows, newest first. */
    async listSummaries({ limit, offset }) {
      const rows = await database.execute(
        `SELECT id, deviceId, device, profileId, profileName, startedAt, state, changedParams
         FROM transferLogs ORDER BY rowid DESC LIMIT ? OFFSET ?`,
        [limit, offset],
      );
      return rows.map(mapper.parseRow);
    },

    /** The last log that may have written partly, unless a success followed it. */
    async findInterrupted(deviceId) {
      const [row] = await database.execute(
        `SELECT id, state, changedParams FROM transferLogs
         WHERE deviceId = ? AND (state = 'success' OR mayBePartial = 'true')
         ORDER BY rowid DESC LIMIT 1`,
        [deviceId],
      );
      return row && row.state !== 'success' ? mapper.parseRow(row) : null;
    },

    /**
     * The planned changes of the logs that may have written partly between `logId`
     * and the device's last success before it, the newest log first.
     */
    async listInterruptedChangesBefore(logId) {
      const rows = await database.execute(
        `SELECT earlier.plan FROM transferLogs AS log
         JOIN transferLogs AS earlier USING (deviceId)
         WHERE log.id = ? AND earlier.mayBePartial = 'true'
           AND earlier.rowid < log.rowid
           AND earlier.rowid > (
             SELECT IFNULL(MAX(rowid), 0) FROM transferLogs
             WHERE deviceId = log.deviceId AND state = 'success' AND rowid < log.rowid
           )
         ORDER BY earlier.rowid DESC`,
        [logId],
      );
      return rows.flatMap(row => mapper.parseRow(row).plan.changes);
    },

    /** Marks the logs of a terminated app as failed and returns their ids. */
    async failUnfinished(errorCode) {
      const condition = "state IN ('pending', 'sending', 'verifying')";
      const rows = await database.execute(
        `SELECT id FROM transferLogs WHERE ${condition} ORDER BY rowid`,
      );
      if (rows.length > 0) {
        await database.execute(
          `UPDATE transferLogs
           SET state = 'failed', mayBePartial = 'true', finishedAt = startedAt, error = ?
           WHERE ${condition}`,
          [errorCode],
        );
      }
      return rows.map(({ id }) => id);
    },

    async saveRecordDetails(ids, recordDetails) {
      await database.execute(
        `UPDATE transferLogs SET recordDetails = ? WHERE id IN (${createPlaceholders(ids)})`,
        [JSON.stringify(recordDetails), ...ids],
      );
    },
  };
}
