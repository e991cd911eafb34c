const REPORT_INTERVAL_MS = 400;

/**
 * Runs one scan and resolves the devices found, in the order of discovery.
 * `onResults` receives them at intervals, since advertisements arrive faster
 * than a list should render.
 */
export async function scanForDevices(link, onResults) {
  const resultsById = new Map();
  const reportResults = () => onResults([...resultsById.values()]);

  // An advertisement and its scan response each carry only some of the fields.
  function mergeResult({ id, name, rssi, maker }) {
    const previous = resultsById.get(id);
    resultsById.set(id, {
      id,
      name: name ?? previous?.name ?? null,
      rssi: rssi ?? previous?.rssi ?? null,
      maker: maker ?? previous?.maker ?? null,
      lastSeenAt: new Date().toISOString(),
    });
  }

  const reportTimer = setInterval(reportResults, REPORT_INTERVAL_MS);
  try {
    await link.scan(mergeResult);
  } finally {
    clearInterval(reportTimer);
    reportResults();
  }
  return [...resultsById.values()];
}
