import { migrateDatabase } from '../database/migrateDatabase';
import { ErrorCode } from '../domain/errors';
import { loadAppSettings } from './appSettings';

/** Migrates the database, closes unfinished logs, and loads what the store holds. */
export async function loadStoredData(services) {
  await migrateDatabase(services.database);
  const terminatedLogIds = await services.transferLogRepository.failUnfinished(
    ErrorCode.APP_TERMINATED,
  );
  return {
    terminatedLogId: terminatedLogIds.at(-1) ?? null,
    devices: await services.deviceRepository.listAll(),
    profiles: await services.profileRepository.listAll(),
    settings: await loadAppSettings(services.settingsStorage),
  };
}
