export const SCAN_DURATION_MS = 10000;

export function createScanner(ble) {
  let activeScan = null;

  async function endScan(error) {
    if (!activeScan) {
      return;
    }
    const { timeoutId, resolve, reject } = activeScan;
    activeScan = null;
    clearTimeout(timeoutId);
    await Promise.allSettled([ble.stopScan()]);
    if (error) {
      reject(error);
    } else {
      resolve();
    }
  }

  function stopScan() {
    return endScan(null);
  }

  async function scan(onAdvertisement) {
    while (activeScan) {
      await stopScan();
    }
    return new Promise((resolve, reject) => {
      const timeoutId = setTimeout(stopScan, SCAN_DURATION_MS);
      const thisScan = { timeoutId, resolve, reject };
      activeScan = thisScan;
      ble.startScan({
        onAdvertisement: advertisement =>
          activeScan === thisScan && onAdvertisement(advertisement),
        onError: error => activeScan === thisScan && endScan(error),
      });
    });
  }

  return { scan, stopScan };
}
