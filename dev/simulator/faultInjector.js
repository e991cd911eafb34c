export const FAULT_TYPES = [
  'noReply', // Not executed; pushed status stops too.
  'lostReply', // Executed without a reply.
  'lateReply', // Executed; the reply arrives after the app's timeout.
  'refusal', // Answered with the protocol's error frame.
  'notStored', // A parameter write is acknowledged and discarded.
  'corruptFrame', // Executed; the reply fails its checksum.
  'disconnect', // Not executed; the link drops.
];

function assertFaultType(type) {
  if (!FAULT_TYPES.includes(type)) {
    throw new Error(`Unknown fault type: ${type}`);
  }
}

export function createFaultInjector() {
  let persistentType = null;
  let scheduledFaults = [];
  let requestCount = 0;

  function getLatestScheduledType() {
    const index = requestCount - 1;
    return scheduledFaults.find(
      ({ startIndex, endIndex }) => index >= startIndex && index < endIndex,
    )?.type;
  }

  return {
    /** Sets the persistent fault. Null clears the scheduled faults too. */
    setFault(type) {
      if (type === null) {
        scheduledFaults = [];
      } else {
        assertFaultType(type);
      }
      persistentType = type;
    },
    /** Affects `count` requests. The next request has `requestIndex` 0. */
    scheduleFault({ type, requestIndex = 0, count = 1 }) {
      assertFaultType(type);
      const startIndex = requestCount + requestIndex;
      scheduledFaults.push({ type, startIndex, endIndex: startIndex + count });
    },
    countRequest() {
      requestCount += 1;
    },
    /** The fault type of the request that was counted last, or null. */
    getRequestFault({ isParameterWrite }) {
      const isExempt = persistentType === 'refusal' && !isParameterWrite;
      return getLatestScheduledType() ?? (isExempt ? null : persistentType);
    },
    /** The fault type of a frame that the board sends unrequested, or null. */
    getStreamFault() {
      return getLatestScheduledType() === 'noReply'
        ? 'noReply'
        : persistentType;
    },
  };
}
