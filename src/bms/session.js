import { Mutex } from 'async-mutex';
import { CodedError, ErrorCode } from '../domain/errors';

/**
 * Applies the rules that all drivers share: settings operations do not overlap,
 * and a parameter is written only inside an open write on a writable board.
 * Status, identity and counters take no lock, so they run between requests.
 */
export function createSession(driver, scheduler) {
  const operationMutex = new Mutex();
  // Held for a whole write, so that `readParams` never sees half of one.
  const writeMutex = new Mutex();
  let releaseOpenWrite = null;

  async function runWhileConnected(operation) {
    scheduler.assertOpen();
    const result = await operation();
    scheduler.assertOpen();
    return result;
  }

  function runOperation(operation) {
    return operationMutex.runExclusive(() => runWhileConnected(operation));
  }

  function runInOpenWrite(operation) {
    return runOperation(() => {
      if (!releaseOpenWrite) {
        throw new CodedError(ErrorCode.WRITE_NOT_ALLOWED, 'No write is open');
      }
      return operation();
    });
  }

  function acquireWriteMutex() {
    return scheduler.waitForPromise(writeMutex.acquire());
  }

  function assertWritable() {
    if (!driver.isWritable()) {
      throw new CodedError(
        ErrorCode.WRITE_NOT_ALLOWED,
        'The board is read-only',
      );
    }
  }

  function closeWrite() {
    releaseOpenWrite();
    releaseOpenWrite = null;
  }

  async function readParams() {
    const release = await acquireWriteMutex();
    return runOperation(driver.readParams).finally(release);
  }

  async function readValues(keys) {
    const values = await runOperation(() =>
      keys.length > 0 ? driver.readValues(keys) : {},
    );
    return Object.fromEntries(
      Object.entries(values).filter(([key]) => keys.includes(key)),
    );
  }

  async function beginWrite() {
    const release = await acquireWriteMutex();
    try {
      await runOperation(async () => {
        assertWritable();
        await driver.beginWrite();
        releaseOpenWrite = release;
      });
    } catch (error) {
      release();
      throw error;
    }
  }

  function writeParam(key, value) {
    return runInOpenWrite(() => {
      assertWritable();
      return driver.writeParam(key, value);
    });
  }

  function commitWrite() {
    return runInOpenWrite(async () => {
      await driver.commitWrite?.();
      closeWrite();
    });
  }

  function abortWrite() {
    return runInOpenWrite(async () => {
      closeWrite();
      await driver.abortWrite?.();
    });
  }

  return {
    readStatus: () => runWhileConnected(driver.readStatus),
    readIdentity: driver.readIdentity,
    readCounters: () => driver.readCounters?.() ?? null,
    readParams,
    readValues,
    beginWrite,
    writeParam,
    commitWrite,
    abortWrite,
    prepareDisconnect: () => driver.prepareDisconnect?.(),
  };
}
