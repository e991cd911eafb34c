/** Expands a 16-bit UUID such as 'ff00' on the Bluetooth base UUID. */
export function expandUuid(shortUuid) {
  return `0000${shortUuid}-0000-1000-8000-00805f9b34fb`;
}

export function createGattLayout({ service, notify, write }) {
  return {
    serviceUuid: expandUuid(service),
    notifyUuid: expandUuid(notify),
    writeUuid: expandUuid(write),
  };
}

export function advertisesService({ serviceUuids }, shortUuid) {
  return serviceUuids.includes(expandUuid(shortUuid));
}

/** The company identifier that starts the manufacturer data, or null. */
export function getCompanyId({ manufacturerData }) {
  return manufacturerData.length < 2
    ? null
    : manufacturerData[0] + 256 * manufacturerData[1];
}
