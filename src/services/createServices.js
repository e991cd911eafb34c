import { createBmsLink } from '../bms/bmsLink';
import { createAlarmEventRepository } from '../database/alarmEventRepository';
import { createDeviceRepository } from '../database/deviceRepository';
import { createProfileRepository } from '../database/profileRepository';
import { createSnapshotRepository } from '../database/snapshotRepository';
import { createTransferLogRepository } from '../database/transferLogRepository';
import { createPasscodePrompt } from './passcodePrompt';

/** The store's extra argument: the adapters, and everything built on them. */
export function createServices(adapters) {
  const { ble, database } = adapters;
  return {
    ...adapters,
    link: createBmsLink(ble),
    passcodePrompt: createPasscodePrompt(),
    alarmEventRepository: createAlarmEventRepository(database),
    deviceRepository: createDeviceRepository(database),
    profileRepository: createProfileRepository(database),
    snapshotRepository: createSnapshotRepository(database),
    transferLogRepository: createTransferLogRepository(database),
  };
}
