import { CodedError, ErrorCode } from '../../domain/errors';
import { Command, encodeCommand } from './frameCodec';
import { decodeSettings, encodeWrite } from './settingsCodec';

// The board loses a command that arrives while it processes another, and may
// still acknowledge it.
const AFTER_ACK_PAUSE = { durationMs: 100 };
const BEFORE_WRITE_PAUSE = { durationMs: 1000, kind: 'write' };
const BEFORE_READ_BACK_PAUSE = { durationMs: 1000, kind: 'read' };

const MAX_CONFIRMATION_COUNT = 4;

function isAck(frame) {
  return frame.type === 'ack';
}

function isRejection(frame) {
  return isAck(frame) && !frame.isAccepted;
}

function assertAccepted(requestName, reply) {
  if (isRejection(reply)) {
    throw new CodedError(
      ErrorCode.REQUEST_REJECTED,
      `${requestName} was rejected`,
    );
  }
}

function createReadRequest(command, frameType) {
  return {
    name: `JK ${frameType} request`,
    kind: 'read',
    bytes: encodeCommand(command),
    isReply: frame => frame.type === frameType,
    isTrailer: isAck,
    pauseAfter: AFTER_ACK_PAUSE,
  };
}

export const DEVICE_INFO_REQUEST = createReadRequest(
  Command.READ_DEVICE_INFO,
  'deviceInfo',
);

export const SETTINGS_REQUEST = {
  ...createReadRequest(Command.READ_SETTINGS, 'settings'),
  pauseAfter: BEFORE_WRITE_PAUSE,
};

function hasEqualSettings(leftBytes, rightBytes) {
  return (
    JSON.stringify(decodeSettings(leftBytes)) ===
    JSON.stringify(decodeSettings(rightBytes))
  );
}

/** Sends JK commands with the waits that the board needs between them. */
export function createCommands(channel) {
  let hasUnansweredRequest = false;

  /** Called for every frame, because a late reply occupies the board too. */
  function pauseAfterFrame(frame) {
    if (isAck(frame)) {
      channel.pause(AFTER_ACK_PAUSE);
    } else if (frame.type === 'settings') {
      channel.pause(BEFORE_WRITE_PAUSE);
    }
  }

  async function requestSettings(attemptCount) {
    const reply = await channel.send({
      ...SETTINGS_REQUEST,
      isReply: frame => SETTINGS_REQUEST.isReply(frame) || isRejection(frame),
      attemptCount,
      onTimeout() {
        hasUnansweredRequest = true;
      },
    });
    // A rejection may belong to an earlier command, with this reply still to come.
    hasUnansweredRequest ||= isRejection(reply);
    assertAccepted(SETTINGS_REQUEST.name, reply);
    return reply.bytes;
  }

  /**
   * A settings frame does not name its request. Once a request has gone
   * unanswered, a frame may be that late reply and predate a write, so it counts
   * only when the next one agrees.
   */
  async function readSettingsFrame() {
    let bytes = await requestSettings();
    if (!hasUnansweredRequest) {
      return bytes;
    }
    for (let count = 0; count < MAX_CONFIRMATION_COUNT; count += 1) {
      const previousBytes = bytes;
      bytes = await requestSettings();
      if (hasEqualSettings(previousBytes, bytes)) {
        return bytes;
      }
    }
    throw new CodedError(
      ErrorCode.INVALID_FRAME,
      'No two consecutive JK settings frames agree',
    );
  }

  async function writeSetting(key, value) {
    const name = `JK write of ${key}`;
    const reply = await channel.send({
      name,
      kind: 'write',
      bytes: encodeWrite(key, value),
      isReply: isAck,
      pauseAfter: BEFORE_READ_BACK_PAUSE,
    });
    assertAccepted(name, reply);
  }

  return {
    pauseAfterFrame,
    readSettingsFrame,
    writeSetting,
    // The wait that found the stream stopped counts as the first attempt.
    restartStream: () => requestSettings(1),
  };
}
