import { inferChemistry } from '../chemistry';
import { PARAMETER_KEYS } from '../parameters';

/** Copies what the board holds, valid or not. A value that it lacks is null. */
export function createProfileFromDevice(name, deviceId, deviceSettings) {
  const { cellCount, capacityAh, values } = deviceSettings;
  return {
    name,
    chemistry: inferChemistry(values.cellOverVoltV),
    cellCount,
    capacityAh,
    notes: '',
    params: Object.fromEntries(
      PARAMETER_KEYS.map(key => [key, values[key] ?? null]),
    ),
    sourceDeviceId: deviceId,
  };
}
