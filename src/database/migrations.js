/**
 * Entry n takes the database from version n to n + 1, one statement per string.
 * A released entry never changes: append a new one.
 */
export const MIGRATIONS = [
  [
    `CREATE TABLE devices (
      id TEXT PRIMARY KEY,
      name TEXT NOT NULL,
      maker TEXT NOT NULL,
      model TEXT,
      firmwareVersion TEXT,
      serialNumber TEXT,
      lastSeenAt TEXT NOT NULL,
      lastConnectedAt TEXT,
      nickname TEXT
    )`,
    `CREATE TABLE profiles (
      id TEXT PRIMARY KEY,
      name TEXT NOT NULL,
      nameKey TEXT NOT NULL UNIQUE,
      chemistry TEXT NOT NULL,
      cellCount INTEGER NOT NULL,
      capacityAh REAL,
      schemaVersion INTEGER NOT NULL,
      params TEXT NOT NULL,
      notes TEXT NOT NULL,
      createdAt TEXT NOT NULL,
      updatedAt TEXT NOT NULL,
      sourceDeviceId TEXT
    )`,
    `CREATE TABLE snapshots (
      id TEXT PRIMARY KEY,
      deviceId TEXT NOT NULL,
      takenAt TEXT NOT NULL,
      note TEXT NOT NULL,
      status TEXT NOT NULL
    )`,
    'CREATE INDEX snapshotsByDevice ON snapshots (deviceId, takenAt)',
    `CREATE TABLE alarmEvents (
      id TEXT PRIMARY KEY,
      deviceId TEXT NOT NULL,
      snapshotId TEXT NOT NULL,
      alarmKey TEXT NOT NULL,
      startedAt TEXT NOT NULL,
      lastStartedAt TEXT NOT NULL,
      occurrenceCount INTEGER NOT NULL
    )`,
    'CREATE INDEX alarmEventsByDevice ON alarmEvents (deviceId, startedAt)',
    'CREATE INDEX alarmEventsBySnapshot ON alarmEvents (snapshotId)',
    `CREATE TABLE transferLogs (
      id TEXT PRIMARY KEY,
      deviceId TEXT NOT NULL,
      profileId TEXT,
      profileName TEXT,
      startedAt TEXT NOT NULL,
      finishedAt TEXT,
      utcOffsetMinutes INTEGER NOT NULL,
      state TEXT NOT NULL,
      sentCount INTEGER NOT NULL,
      mayBePartial TEXT NOT NULL,
      error TEXT,
      errorDetails TEXT,
      changedParams TEXT NOT NULL,
      device TEXT NOT NULL,
      plan TEXT NOT NULL,
      previousSettings TEXT NOT NULL,
      targetSettings TEXT NOT NULL,
      readBackValues TEXT,
      counters TEXT,
      statusAfter TEXT,
      recordDetails TEXT
    )`,
    'CREATE INDEX transferLogsByDevice ON transferLogs (deviceId)',
    'CREATE INDEX transferLogsByState ON transferLogs (state)',
  ],
];
