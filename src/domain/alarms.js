// Snapshots store alarm keys, so a released key keeps its spelling.
// An entry is [label, measurement]; `measurement` names the value that causes it.

const FAULTS = {
  cellOverVoltage: ['Cell over-voltage', 'highestCell'],
  cellUnderVoltage: ['Cell under-voltage', 'lowestCell'],
  packOverVoltage: ['Pack over-voltage', 'packVoltage'],
  packUnderVoltage: ['Pack under-voltage', 'packVoltage'],
  chargeOverTemperature: ['Too hot to charge', 'highestTemperature'],
  chargeUnderTemperature: ['Too cold to charge', 'lowestTemperature'],
  dischargeOverTemperature: ['Too hot to discharge', 'highestTemperature'],
  dischargeUnderTemperature: ['Too cold to discharge', 'lowestTemperature'],
  chargeOverCurrent: ['Charge over-current', 'current'],
  dischargeOverCurrent: ['Discharge over-current', 'current'],
  dischargeOverCurrentStage2: ['Discharge over-current, stage 2', 'current'],
  dischargeOverCurrentStage3: ['Discharge over-current, stage 3', 'current'],
  shortCircuit: ['Short circuit'],
  chargeShortCircuit: ['Short circuit while charging'],
  shortCircuitReleaseFailed: ['Short circuit did not clear'],
  socHigh: ['State of charge too high', 'soc'],
  socLow: ['State of charge too low', 'soc'],
  cellVoltageDifference: ['Cell voltages too far apart', 'cellDelta'],
  temperatureDifference: ['Temperatures too far apart', 'temperatureRange'],
  lowVoltageChargeBlocked: ['Voltage too low to charge', 'lowestCell'],
  fetOverTemperature: ['Power switches too hot', 'mosfetTemperature'],
  chargeFetOverTemperature: ['Charge switch too hot', 'mosfetTemperature'],
  dischargeFetOverTemperature: [
    'Discharge switch too hot',
    'mosfetTemperature',
  ],
  chargeFetFault: ['Charge switch fault'],
  dischargeFetFault: ['Discharge switch fault'],
  chargeFetStuckClosed: ['Charge switch stuck on'],
  dischargeFetStuckClosed: ['Discharge switch stuck on'],
  chargeFetStuckOpen: ['Charge switch stuck off'],
  dischargeFetStuckOpen: ['Discharge switch stuck off'],
  chargeFetSensorFault: ['Charge switch sensor fault'],
  dischargeFetSensorFault: ['Discharge switch sensor fault'],
  cellCountMismatch: ['Cell count differs from the setting'],
  cellSenseLeadLost: ['Cell sense lead disconnected'],
  currentSensorFault: ['Current sensor fault'],
  packVoltageSensorFault: ['Pack voltage sensor fault'],
  temperatureSensorFault: ['Temperature sensor fault'],
  frontEndError: ['Measuring chip fault'],
  internalCommunicationFault: ['Internal communication fault'],
  vehicleBusFault: ['Vehicle bus fault'],
  parallelLimiterFault: ['Parallel limiter fault'],
  prechargeFailed: ['Precharge failed'],
  memoryFault: ['Settings memory fault'],
  clockFault: ['Clock fault'],
};

const WARNINGS = {
  cellOverVoltageWarning: ['Cell voltage is high', 'highestCell'],
  cellUnderVoltageWarning: ['Cell voltage is low', 'lowestCell'],
  packOverVoltageWarning: ['Pack voltage is high', 'packVoltage'],
  packUnderVoltageWarning: ['Pack voltage is low', 'packVoltage'],
  chargeOverTemperatureWarning: [
    'Nearly too hot to charge',
    'highestTemperature',
  ],
  chargeUnderTemperatureWarning: [
    'Nearly too cold to charge',
    'lowestTemperature',
  ],
  dischargeOverTemperatureWarning: [
    'Nearly too hot to discharge',
    'highestTemperature',
  ],
  dischargeUnderTemperatureWarning: [
    'Nearly too cold to discharge',
    'lowestTemperature',
  ],
  chargeOverCurrentWarning: ['Charge current is high', 'current'],
  dischargeOverCurrentWarning: ['Discharge current is high', 'current'],
  socHighWarning: ['State of charge is high', 'soc'],
  socLowWarning: ['State of charge is low', 'soc'],
  cellVoltageDifferenceWarning: [
    'Cell voltages are drifting apart',
    'cellDelta',
  ],
  temperatureDifferenceWarning: [
    'Temperatures are drifting apart',
    'temperatureRange',
  ],
  overTemperatureWarning: ['Battery is hot', 'highestTemperature'],
  balanceLeadResistance: ['Balance lead resistance is high'],
  fetSoftwareLock: ['Switched off by an app'],
  remoteLock: ['Switched off by a tracker or switch'],
};

const NOTICES = {
  factoryPasscode: ['Factory passcode in use'],
  gpsDisconnected: ['GPS tracker not connected'],
  chargingCabinetOffline: ['Charging cabinet offline'],
};

const UNKNOWN_PREFIX = 'unknown:';

function defineAlarms(table, severity) {
  return Object.entries(table).map(([key, [label, measurement = null]]) => [
    key,
    { key, label, severity, measurement },
  ]);
}

const ALARMS_BY_KEY = new Map([
  ...defineAlarms(FAULTS, 'fault'),
  ...defineAlarms(WARNINGS, 'warning'),
  ...defineAlarms(NOTICES, 'notice'),
]);

/** The key of an alarm bit that the driver has no meaning for. */
export function createUnknownAlarmKey(bitIndex) {
  return `${UNKNOWN_PREFIX}${bitIndex}`;
}

/** Returns `{key, label, severity, measurement}`. An unknown key is a fault. */
export function getAlarm(key) {
  return (
    ALARMS_BY_KEY.get(key) ?? {
      key,
      label: `Unknown alarm (flag ${key.replace(UNKNOWN_PREFIX, '')})`,
      severity: 'fault',
      measurement: null,
    }
  );
}

/** The faults and warnings in `alarms` that `previousAlarms` lacks. */
export function listStartedAlarms(previousAlarms, alarms) {
  return alarms.filter(
    key => !previousAlarms.includes(key) && getAlarm(key).severity !== 'notice',
  );
}
