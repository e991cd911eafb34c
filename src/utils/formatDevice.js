const SHORT_ID_LENGTH = 5;

export function getDeviceName(device) {
  return device?.nickname || device?.name || 'Unnamed device';
}

export function formatShortId(deviceId) {
  return `…${deviceId.slice(-SHORT_ID_LENGTH)}`;
}

/** `[label, value]` for each identity field that the board reported. */
export function listIdentityFields({
  id,
  maker,
  model,
  firmwareVersion,
  serialNumber,
}) {
  return [
    ['Maker', maker],
    ['Model', model],
    ['Firmware', firmwareVersion],
    ['Serial number', serialNumber],
    ['Bluetooth ID', id],
  ].filter(([, value]) => value);
}
