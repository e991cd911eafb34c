const MAX_TIMER_STEP_COUNT = 2000;

/** Gives each test of the file its own fake clock. */
export function installFakeClock() {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => {
    jest.clearAllTimers();
    jest.useRealTimers();
  });
}

/** Advances the fake clock until `promise` settles, and returns it. */
export async function runUntilSettled(promise) {
  let isSettled = false;
  Promise.allSettled([promise]).then(() => {
    isSettled = true;
  });
  for (let stepCount = 0; stepCount < MAX_TIMER_STEP_COUNT; stepCount += 1) {
    await jest.advanceTimersByTimeAsync(0);
    if (isSettled) {
      return promise;
    }
    jest.advanceTimersToNextTimer();
  }
  throw new Error(
    `promise is still pending after ${MAX_TIMER_STEP_COUNT} timers`,
  );
}
