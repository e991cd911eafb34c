/**
 * Owns every timer and wait of one connection, so that `close` can clear the
 * timers and reject the waits.
 */
export function createScheduler() {
  const timers = new Set();
  const waiters = new Set();
  let closeError = null;

  function assertOpen() {
    if (closeError) {
      throw closeError;
    }
  }

  /** Makes each wait evaluate its condition again. */
  function notifyWaiters() {
    waiters.forEach(resume => resume());
    waiters.clear();
  }

  function startTimer(durationMs) {
    const timer = {
      isRunning: () => timers.has(timer),
      cancel() {
        clearTimeout(timeoutId);
        timers.delete(timer);
      },
    };
    const timeoutId = setTimeout(() => {
      timers.delete(timer);
      notifyWaiters();
    }, durationMs);
    timers.add(timer);
    if (closeError) {
      timer.cancel();
    }
    return timer;
  }

  async function waitUntil(isDone) {
    while (!closeError && !isDone()) {
      await new Promise(resume => waiters.add(resume));
    }
    assertOpen();
  }

  /** Resolves the first truthy result of `getValue`, or null after `timeoutMs`. */
  async function waitForValue(getValue, timeoutMs) {
    const timer = startTimer(timeoutMs);
    let value;
    await waitUntil(() => {
      value = getValue();
      return value || !timer.isRunning();
    });
    timer.cancel();
    return value || null;
  }

  /** Settles as `promise` does, unless the connection ends first. */
  async function waitForPromise(promise) {
    let isSettled = false;
    function markSettled() {
      isSettled = true;
      notifyWaiters();
    }
    Promise.resolve(promise).then(markSettled, markSettled);
    await waitUntil(() => isSettled);
    return promise;
  }

  function close(error) {
    closeError ??= error;
    timers.forEach(timer => timer.cancel());
    notifyWaiters();
  }

  return {
    assertOpen,
    notifyWaiters,
    startTimer,
    waitUntil,
    waitForValue,
    waitForPromise,
    close,
  };
}
