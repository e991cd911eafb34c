/**
 * The state of each step of a log: 'waiting', 'active', 'done' or 'failed'.
 * `log` is null until its backup is stored.
 */
export function getStepStates(log) {
  if (log === null) {
    return { backup: 'active', send: 'waiting', verify: 'waiting' };
  }
  const { state, sentCount, changedParams } = log;
  const isFullySent = sentCount === changedParams.length;
  const [send, verify] = {
    pending: ['active', 'waiting'],
    sending: ['active', 'waiting'],
    verifying: ['done', 'active'],
    success: ['done', 'done'],
    failed: isFullySent ? ['done', 'failed'] : ['failed', 'waiting'],
  }[state];
  return { backup: 'done', send, verify };
}

// The share of the progress bar that each phase has reached when it starts.
const SENDING_PROGRESS = 0.15;
const VERIFYING_PROGRESS = 0.75;

export function getTransferProgress(log) {
  if (log?.state === 'sending') {
    const sentFraction = log.sentCount / Math.max(1, log.changedParams.length);
    return (
      SENDING_PROGRESS + sentFraction * (VERIFYING_PROGRESS - SENDING_PROGRESS)
    );
  }
  return { verifying: VERIFYING_PROGRESS, success: 1 }[log?.state] ?? 0;
}
