/** Each alarm has a warning (level 1) bit, followed by a fault (level 2) bit. */
function expandLevels(alarmKeys) {
  return alarmKeys.flatMap(key => [`${key}Warning`, key]);
}

/** `[register, alarm keys from bit 0]` */
export const ALARM_WORDS = [
  [
    0x3a,
    expandLevels([
      'cellOverVoltage',
      'cellUnderVoltage',
      'packOverVoltage',
      'packUnderVoltage',
      'chargeOverTemperature',
      'chargeUnderTemperature',
      'dischargeOverTemperature',
      'dischargeUnderTemperature',
    ]),
  ],
  [
    0x3b,
    expandLevels([
      'chargeOverCurrent',
      'dischargeOverCurrent',
      'socHigh',
      'socLow',
      'cellVoltageDifference',
      'temperatureDifference',
    ]),
  ],
  [
    0x3c,
    [
      'chargeFetOverTemperature',
      'dischargeFetOverTemperature',
      'chargeFetSensorFault',
      'dischargeFetSensorFault',
      'chargeFetStuckClosed',
      'dischargeFetStuckClosed',
      'chargeFetStuckOpen',
      'dischargeFetStuckOpen',
      'frontEndError',
      'cellSenseLeadLost',
      'temperatureSensorFault',
      'memoryFault',
      'clockFault',
      'prechargeFailed',
      'vehicleBusFault',
      'internalCommunicationFault',
    ],
  ],
  [
    0x3d,
    [
      'currentSensorFault',
      'packVoltageSensorFault',
      'shortCircuit',
      'lowVoltageChargeBlocked',
      'remoteLock',
      'chargingCabinetOffline',
    ],
  ],
];
