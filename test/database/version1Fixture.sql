-- A database as version 1 wrote it. Every release must open it whole, so this file never changes.
CREATE TABLE devices (id TEXT PRIMARY KEY, name TEXT NOT NULL, maker TEXT NOT NULL, model TEXT, firmwareVersion TEXT, serialNumber TEXT, lastSeenAt TEXT NOT NULL, lastConnectedAt TEXT, nickname TEXT);
CREATE TABLE profiles (id TEXT PRIMARY KEY, name TEXT NOT NULL, nameKey TEXT NOT NULL UNIQUE, chemistry TEXT NOT NULL, cellCount INTEGER NOT NULL, capacityAh REAL, schemaVersion INTEGER NOT NULL, params TEXT NOT NULL, notes TEXT NOT NULL, createdAt TEXT NOT NULL, updatedAt TEXT NOT NULL, sourceDeviceId TEXT);
CREATE TABLE snapshots (id TEXT PRIMARY KEY, deviceId TEXT NOT NULL, takenAt TEXT NOT NULL, note TEXT NOT NULL, status TEXT NOT NULL);
CREATE INDEX snapshotsByDevice ON snapshots (deviceId, takenAt);
CREATE TABLE alarmEvents (id TEXT PRIMARY KEY, deviceId TEXT NOT NULL, snapshotId TEXT NOT NULL, alarmKey TEXT NOT NULL, startedAt TEXT NOT NULL, lastStartedAt TEXT NOT NULL, occurrenceCount INTEGER NOT NULL);
CREATE INDEX alarmEventsByDevice ON alarmEvents (deviceId, startedAt);
CREATE INDEX alarmEventsBySnapshot ON alarmEvents (snapshotId);
CREATE TABLE transferLogs (id TEXT PRIMARY KEY, deviceId TEXT NOT NULL, profileId TEXT, profileName TEXT, startedAt TEXT NOT NULL, finishedAt TEXT, utcOffsetMinutes INTEGER NOT NULL, state TEXT NOT NULL, sentCount INTEGER NOT NULL, mayBePartial TEXT NOT NULL, error TEXT, errorDetails TEXT, changedParams TEXT NOT NULL, device TEXT NOT NULL, plan TEXT NOT NULL, previousSettings TEXT NOT NULL, targetSettings TEXT NOT NULL, readBackValues TEXT, counters TEXT, statusAfter TEXT, recordDetails TEXT);
CREATE INDEX transferLogsByDevice ON transferLogs (deviceId);
CREATE INDEX transferLogsByState ON transferLogs (state);

INSERT INTO devices VALUES ('device-1', 'JBD-SP04S', 'JBD', 'SP04S034', '2.5', 'JB1234', '2026-03-14T09:00:00.000Z', '2026-03-14T09:01:00.000Z', 'Van');

INSERT INTO profiles VALUES ('profile-1', 'House bank', 'HOUSE BANK', 'LFP', 4, 100.0, 1,
  '{"cellOverVoltV":3.65,"cellOverVoltReleaseV":3.4,"cellUnderVoltV":2.6,"cellUnderVoltReleaseV":3.1,"packOverVoltV":14.6,"packUnderVoltV":10.4,"chargeOverCurrentA":50,"dischargeOverCurrentA":100,"shortCircuitA":null,"chargeOverTempC":45,"chargeUnderTempC":1,"dischargeOverTempC":55,"dischargeUnderTempC":-20,"balanceStartV":3.4,"balanceDeltaMv":15,"protectionDelayMs":2000}',
  'Hütte', '2026-03-14T09:30:00.000Z', '2026-03-14T09:30:00.000Z', 'device-1');

INSERT INTO snapshots VALUES ('snapshot-1', 'device-1', '2026-03-14T09:10:00.000Z', 'Under load',
  '{"socPct":82,"packVoltageV":12.38,"currentA":-12.4,"cellVoltagesV":[3.3,2.48,3.3,3.3],"temperaturesC":[23,25],"chargeFetOn":true,"dischargeFetOn":true,"isBalancing":false,"alarms":["cellUnderVoltage"],"balancingCellNumbers":[],"cycleCount":37,"remainingCapacityAh":82,"mosfetTemperatureC":null}');

INSERT INTO alarmEvents VALUES ('event-1', 'device-1', 'snapshot-1', 'cellUnderVoltage', '2026-03-14T09:10:00.000Z', '2026-03-14T09:10:04.000Z', 3);

INSERT INTO transferLogs VALUES ('log-1', 'device-1', 'profile-1', 'House bank', '2026-03-14T09:40:00.000Z', '2026-03-14T09:40:08.000Z', 345, 'failed', 1, 'true', 'READ_BACK_MISMATCH',
  '{"mismatches":[{"key":"cellOverVoltV","expected":3.65,"actual":3.7}]}',
  '["cellOverVoltV"]',
  '{"name":"Van","maker":"JBD","model":"SP04S034","firmwareVersion":"2.5","serialNumber":"JB1234"}',
  '{"changes":[{"key":"cellOverVoltV","oldValue":3.75,"newValue":3.65}],"matchingKeys":[],"opensWrite":true,"errors":[],"warnings":[{"type":"commitEffects","effects":["clearsCounters"]}]}',
  '{"cellCount":4,"capacityAh":100,"values":{"cellOverVoltV":3.75},"ranges":{"cellOverVoltV":{"min":0,"max":65.535,"step":0.001}},"orderRules":[],"isWritable":true,"isBalancingEnabled":true,"requiresCommit":true,"commitEffects":["clearsCounters"],"serialNumber":"JB1234"}',
  '{"isRestore":false,"chemistry":"LFP","cellCount":4,"capacityAh":100,"requestedValues":{"cellOverVoltV":3.65,"shortCircuitA":500},"values":{"cellOverVoltV":3.65},"omittedKeys":["shortCircuitA"]}',
  '{"cellOverVoltV":3.7}',
  '{"cellUnderVoltage":14,"restart":5}',
  NULL,
  '{"site":"Barn","customer":"","technician":"","notes":""}');

PRAGMA user_version = 1;
