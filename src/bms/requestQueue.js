import { Mutex } from 'async-mutex';
import { CodedError, ErrorCode } from '../domain/errors';

export const RESPONSE_TIMEOUT_MS = 3000;
/** For requests that some boards never answer: 2 × MAX_REPLY_LATENCY_MS. */
export const PROBE_TIMEOUT_MS = 1000;

const MAX_REPLY_LATENCY_MS = 500;
const ATTEMPT_COUNT = 2;

/**
 * Sends one request at a time through `writeBytes`. A request has:
 * - `name`, for errors. Errors never contain `bytes`, which can hold a passcode.
 * - `bytes`, and `isReply(frame)`, which sees only frames received after sending.
 * - `timeoutMs`, `attemptCount` and `onTimeout()` (optional).
 * - `isTrailer(frame)` (optional): a frame after the reply that ends the exchange.
 * - `kind` and `pauseAfter` (optional): see `pause`.
 */
export function createRequestQueue(scheduler, writeBytes) {
  const mutex = new Mutex();
  let pauses = [];
  let receivedFrames = null;

  function receiveFrame(frame) {
    receivedFrames?.push(frame);
  }

  /** Delays requests of `kind`, or all requests if it is omitted. */
  function pause({ durationMs, kind }) {
    pauses = pauses.filter(({ timer }) => timer.isRunning());
    if (durationMs > 0) {
      pauses.push({ kind, timer: scheduler.startTimer(durationMs) });
    }
  }

  function isPaused(request) {
    return pauses.some(
      ({ kind, timer }) =>
        timer.isRunning() && (!kind || kind === request.kind),
    );
  }

  async function exchangeFrames(request) {
    const { isReply, isTrailer, timeoutMs = RESPONSE_TIMEOUT_MS } = request;
    let writeError = null;
    receivedFrames = [];
    // Not awaited: iOS has no write timeout, so `timeoutMs` covers the write too.
    writeBytes(request.bytes).catch(error => {
      writeError = error;
      scheduler.notifyWaiters();
    });
    try {
      const reply = await scheduler.waitForValue(
        () => writeError ?? receivedFrames.find(isReply),
        timeoutMs,
      );
      if (writeError) {
        throw writeError;
      }
      if (reply && isTrailer) {
        const trailerIndex = receivedFrames.indexOf(reply) + 1;
        await scheduler.waitForValue(
          () => receivedFrames.slice(trailerIndex).some(isTrailer),
          MAX_REPLY_LATENCY_MS,
        );
      }
      return reply;
    } finally {
      receivedFrames = null;
    }
  }

  async function runAttempts(request) {
    const { attemptCount = ATTEMPT_COUNT, pauseAfter = { durationMs: 0 } } =
      request;
    for (let attemptIndex = 0; attemptIndex < attemptCount; attemptIndex += 1) {
      await scheduler.waitUntil(() => !isPaused(request));
      scheduler.assertOpen();
      const reply = await exchangeFrames(request);
      if (reply) {
        pause(pauseAfter);
        if (attemptIndex > 0) {
          // If that was the first attempt's reply, the retry's is still to come.
          pause({ durationMs: MAX_REPLY_LATENCY_MS });
        }
        return reply;
      }
      request.onTimeout?.();
      // The board may have executed the request, so the rest of its pause applies.
      const elapsedMs = RESPONSE_TIMEOUT_MS - MAX_REPLY_LATENCY_MS;
      pause({ ...pauseAfter, durationMs: pauseAfter.durationMs - elapsedMs });
    }
    return null;
  }

  /** Resolves the reply, or null if every attempt times out. */
  function trySend(request) {
    return mutex.runExclusive(() => runAttempts(request));
  }

  async function send(request) {
    const reply = await trySend(request);
    if (!reply) {
      throw new CodedError(
        ErrorCode.RESPONSE_TIMEOUT,
        `No reply to ${request.name}`,
      );
    }
    return reply;
  }

  return { send, trySend, pause, receiveFrame };
}
