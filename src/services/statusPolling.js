import { STALE_AFTER_MS } from '../domain/status/statusSummary';

/**
 * Reads the status every `pollPeriodMs`, measured from start to start, and
 * returns a function that stops. A failed read surfaces only as `onStale`.
 */
export function startStatusPolling(link, { pollPeriodMs, onReading, onStale }) {
  let isStopped = false;
  let pollTimer = null;
  let staleTimer = setTimeout(onStale, STALE_AFTER_MS);

  async function pollStatus() {
    const startedAtMs = Date.now();
    const [result] = await Promise.allSettled([link.readStatus()]);
    if (isStopped) {
      return;
    }
    // The clock can be set back during a read.
    const elapsedMs = Math.max(0, Date.now() - startedAtMs);
    pollTimer = setTimeout(pollStatus, Math.max(0, pollPeriodMs - elapsedMs));
    if (result.status === 'fulfilled') {
      clearTimeout(staleTimer);
      staleTimer = setTimeout(onStale, STALE_AFTER_MS);
      onReading({ timeMs: Date.now(), pollPeriodMs, status: result.value });
    }
  }

  pollStatus();
  return function stopPolling() {
    isStopped = true;
    clearTimeout(pollTimer);
    clearTimeout(staleTimer);
  };
}
