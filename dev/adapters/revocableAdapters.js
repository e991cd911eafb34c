function mapValues(object, mapValue) {
  return Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, mapValue(value, key)]),
  );
}

/**
 * Wraps `adapters` for one run of the app. After `revoke()` no call has an
 * effect or settles, so work left by that run stops as in a killed process.
 */
export function createRevocableAdapters(adapters) {
  let isRevoked = false;

  function wrapAdapter(adapter) {
    return mapValues(adapter, (value, key) =>
      typeof value === 'function'
        ? (...args) =>
            isRevoked ? new Promise(() => {}) : adapter[key](...args)
        : value,
    );
  }

  return {
    adapters: mapValues(adapters, wrapAdapter),
    revoke() {
      isRevoked = true;
    },
  };
}
