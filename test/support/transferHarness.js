import { createFakeSettingsStorage } from '../../dev/adapters/fakeSettingsStorage';
import { createRevocableAdapters } from '../../dev/adapters/revocableAdapters';
import {
  createSimulatedRadio,
  JK_SETTINGS_PASSCODE,
} from '../../dev/simulator';
import { createServices } from '../../src/services/createServices';
import { loadStoredData } from '../../src/services/startup';
import {
  createPendingLog,
  executeTransfer,
} from '../../src/services/transferExecution';
import {
  omitReviewParams,
  reviewProfileTransfer,
  reviewRestore,
} from '../../src/services/transferReview';
import { createEmptyDatabase } from './createDatabase';
import { runUntilSettled } from './fakeClock';

function omitUnsupportedParams(review) {
  const error = review.plan.errors.find(({ type }) => type === 'unsupported');
  return error ? omitReviewParams(review, error.keys) : review;
}

/**
 * Starts the app's services and connects them to `board`. Every method except
 * `startSend` advances the fake clock until it settles.
 */
export async function createTransferHarness(
  board,
  { database, passcode = JK_SETTINGS_PASSCODE } = {},
) {
  const adapters = {
    ble: createSimulatedRadio([board]),
    database: database ?? (await createEmptyDatabase()),
    settingsStorage: createFakeSettingsStorage(),
  };
  let appRun;
  let services;
  let device;

  function startApp() {
    appRun = createRevocableAdapters(adapters);
    services = createServices(appRun.adapters);
    return loadStoredData(services);
  }

  // The operating system closes the link of a killed process.
  function killApp() {
    appRun.revoke();
    board.dropLink();
  }

  function findInterruptedLog() {
    return services.transferLogRepository.findInterrupted(board.id);
  }

  async function connect() {
    const { id, name } = board;
    const connection = services.link.connect(
      { id, maker: device?.maker ?? null },
      {
        hasUnfinishedWrite: (await findInterruptedLog()) !== null,
        onDisconnect: () => {},
        requestPasscode: async () => passcode,
      },
    );
    device = { id, name, ...(await runUntilSettled(connection)) };
  }

  function reviewProfile(profile) {
    return runUntilSettled(reviewProfileTransfer(services, device, profile));
  }

  async function reviewSupportedParams(profile) {
    return omitUnsupportedParams(await reviewProfile(profile));
  }

  function reviewRestoreFromLog(logId) {
    return runUntilSettled(reviewRestore(services, device, logId));
  }

  function startSend(review, { profile, onProgress = () => {} } = {}) {
    if (review.plan.errors.length > 0) {
      throw new Error(`Refused plan: ${JSON.stringify(review.plan.errors)}`);
    }
    const pendingLog = createPendingLog({ device, profile, review });
    return {
      logId: pendingLog.id,
      logPromise: executeTransfer(services, pendingLog, onProgress),
    };
  }

  function sendReview(review, options) {
    return runUntilSettled(startSend(review, options).logPromise);
  }

  async function readStoredLog(logId) {
    const [log] = await services.transferLogRepository.listByIds([logId]);
    return log;
  }

  await startApp();
  await connect();
  board.clearRequests();
  return {
    board,
    database: adapters.database,
    startApp,
    killApp,
    connect,
    findInterruptedLog,
    readStoredLog,
    readStatus: () => runUntilSettled(services.link.readStatus()),
    readParams: () => runUntilSettled(services.link.readParams()),
    reviewProfile,
    reviewSupportedParams,
    reviewRestoreFromLog,
    startSend,
    sendReview,
    transferProfile: async profile =>
      sendReview(await reviewSupportedParams(profile), { profile }),
    restoreFromLog: async logId =>
      sendReview(await reviewRestoreFromLog(logId)),
  };
}
