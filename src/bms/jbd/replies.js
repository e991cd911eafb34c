import { CodedError, ErrorCode } from '../../domain/errors';
import { PROBE_TIMEOUT_MS } from '../requestQueue';
import { Status, formatByte } from './frameCodec';

const ABSENT_STATUSES = [Status.UNKNOWN_REGISTER, Status.UNKNOWN_INDEX];

export function assertAccepted(request, { status }) {
  if (status !== Status.OK) {
    throw new CodedError(
      ErrorCode.REQUEST_REJECTED,
      `${request.name} returned status ${formatByte(status)}`,
    );
  }
}

/** Resolves the data of the reply. Any error status rejects. */
export async function sendChecked(channel, request) {
  const reply = await channel.send(request);
  assertAccepted(request, reply);
  return reply.data;
}

/**
 * Resolves the data of the reply, or null if the board lacks the address. That
 * takes two refusals: 0x82 also means a checksum error, and an 0xFA refusal
 * names no index, so it may answer an earlier read.
 */
export async function readIfPresent(channel, request) {
  for (let refusalCount = 0; refusalCount < 2; refusalCount += 1) {
    const reply = await channel.send(request);
    if (!ABSENT_STATUSES.includes(reply.status)) {
      assertAccepted(request, reply);
      return reply.data;
    }
  }
  return null;
}

/** Resolves the data of the reply, or null if the board refuses or ignores it. */
export async function readIfAnswered(channel, request) {
  const reply = await channel.trySend({
    ...request,
    timeoutMs: PROBE_TIMEOUT_MS,
  });
  return reply?.status === Status.OK ? reply.data : null;
}
