import { CodedError, ErrorCode } from '../../domain/errors';
import {
  ENTER_REQUEST,
  EXIT_REQUEST,
  SAVE_REQUEST,
  Status,
} from './frameCodec';
import { submitBoardPassword } from './passwords';
import { assertAccepted, sendChecked } from './replies';

const LOCKED_STATUSES = [Status.NOT_PERMITTED, Status.WRONG_PASSWORD];

function isLocked(reply) {
  return LOCKED_STATUSES.includes(reply.status);
}

/**
 * Enters and leaves factory mode. `deviceRecord.hasUnfinishedWrite` is true from
 * before the enter frame until an exit is acknowledged, across connections.
 */
export function createFactoryMode(
  channel,
  { deviceRecord, promptForPasscode },
) {
  let acceptedPassword = null;
  let recoveryPromise = null;
  let isExitDue = deviceRecord.hasUnfinishedWrite;

  async function unlockBoard() {
    const submitPassword = password => submitBoardPassword(channel, password);
    if (!acceptedPassword || !(await submitPassword(acceptedPassword))) {
      acceptedPassword = await promptForPasscode('settings', submitPassword);
    }
  }

  /** Resolves false on failure, so that the caller's own result or error stands. */
  async function sendExit() {
    try {
      await sendChecked(channel, EXIT_REQUEST);
      deviceRecord.hasUnfinishedWrite = false;
      return true;
    } catch {
      return false;
    }
  }

  /** Leaves without saving. Never rejects; `recover` repeats a failed exit. */
  async function exit() {
    isExitDue = deviceRecord.hasUnfinishedWrite && !(await sendExit());
  }

  async function enter() {
    isExitDue = false;
    await recoveryPromise;
    deviceRecord.hasUnfinishedWrite = true;
    try {
      let reply = await channel.send(ENTER_REQUEST);
      if (isLocked(reply)) {
        await unlockBoard();
        reply = await channel.send(ENTER_REQUEST);
      }
      if (isLocked(reply)) {
        throw new CodedError(
          ErrorCode.DEVICE_LOCKED,
          'Factory mode is refused after an accepted password',
        );
      }
      assertAccepted(ENTER_REQUEST, reply);
    } catch (error) {
      // The board may have entered: a reply can be lost, and a refusal be stale.
      await exit();
      throw error;
    }
  }

  async function exitAndSave() {
    await sendChecked(channel, SAVE_REQUEST);
    deviceRecord.hasUnfinishedWrite = false;
  }

  /** Sends, once, an exit that failed or that an earlier connection left out. */
  async function recover() {
    if (isExitDue) {
      isExitDue = false;
      recoveryPromise = sendExit();
      await recoveryPromise;
    }
  }

  /** No reply is awaited, so the next connection sends the exit again. */
  function exitBeforeDisconnect() {
    return deviceRecord.hasUnfinishedWrite
      ? channel.writeBytes(EXIT_REQUEST.bytes)
      : null;
  }

  return { enter, exit, exitAndSave, recover, exitBeforeDisconnect };
}
