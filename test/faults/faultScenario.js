import { createEmptyDatabase } from '../support/createDatabase';
import { runUntilSettled } from '../support/fakeClock';
import { createTransferHarness } from '../support/transferHarness';

const LINK_ENDING_TYPES = ['disconnect', 'appKilled'];

/**
 * A fault that ends the link cannot hit twice. With a `count` of 2, the board
 * executes the request without a reply, and the link ends at the retry.
 */
function scheduleFault(board, { type, count }, requestIndex) {
  if (LINK_ENDING_TYPES.includes(type)) {
    board.scheduleFault({ type: 'lostReply', requestIndex, count: count - 1 });
    board.scheduleFault({
      type: 'disconnect',
      requestIndex: requestIndex + count - 1,
    });
  } else {
    board.scheduleFault({ type, requestIndex, count });
  }
}

function killAppAfterRequests({ board, killApp }, requestCount) {
  return new Promise(resolve => {
    const unsubscribe = board.onRequest(() => {
      if (board.requests.length === requestCount) {
        unsubscribe();
        killApp();
        resolve(null);
      }
    });
  });
}

async function setUpReview({ createBoard, profile }, database) {
  const harness = await createTransferHarness(createBoard(), { database });
  const review = await harness.reviewSupportedParams(profile);
  harness.board.clearRequests();
  return { harness, review };
}

async function captureState({ board, readStoredLog }, logId) {
  return {
    log: await readStoredLog(logId),
    registers: board.getRegisters(),
    savedRegisters: board.getSavedRegisters(),
    isInFactoryMode: board.isInFactoryMode?.(),
  };
}

/** Sends under `fault`, then restarts, reconnects and polls once, as the app does. */
async function sendWithFault({ harness, review }, fault, requestIndex) {
  const { board } = harness;
  scheduleFault(board, fault, requestIndex);
  const { logId, logPromise } = harness.startSend(review);
  const reportedLog = await runUntilSettled(
    fault.type === 'appKilled'
      ? killAppAfterRequests(harness, requestIndex + fault.count)
      : logPromise,
  );

  board.setFault(null);
  if (!reportedLog) {
    await harness.startApp();
  }
  if (!board.peripheral.isConnected()) {
    await harness.connect();
  }
  await harness.readStatus();
  return {
    ...(await captureState(harness, logId)),
    reportedState: reportedLog?.state ?? 'failed',
    hasPartialNotice: (await harness.findInterruptedLog()) !== null,
  };
}

/**
 * Injects `fault` at each request of the transfer of `family`, on a new board
 * each time, and then runs `recoverySteps`: 'resend' and 'restore'. An outcome is
 * `{requestIndex, fault, resend?, restore?}`, with the state after each step.
 */
export async function runFaultAtEveryRequest(family, fault, recoverySteps) {
  const database = await createEmptyDatabase();
  const baseline = await setUpReview(family, database);
  await baseline.harness.sendReview(baseline.review);

  const outcomes = [];
  for (const requestIndex of baseline.harness.board.requests.keys()) {
    jest.clearAllTimers();
    const setup = await setUpReview(family, database);
    const outcome = {
      requestIndex,
      fault: await sendWithFault(setup, fault, requestIndex),
    };
    for (const step of recoverySteps) {
      const log = await (step === 'resend'
        ? setup.harness.transferProfile(family.profile)
        : setup.harness.restoreFromLog(outcome.fault.log.id));
      outcome[step] = await captureState(setup.harness, log.id);
    }
    outcomes.push(outcome);
  }
  return outcomes;
}
