import { createSerialNumber, getAddressBytes } from '../address';
import { createBoard } from '../board';
import { encodeText } from '../bytes';
import { resolvePackOptions } from '../packOptions';
import { createUartService } from '../peripheral';
import { createA5Protocol } from './dalyA5Protocol';
import { createModbusProtocol } from './dalyModbusProtocol';
import {
  createFactoryRegisters,
  createStatusRegisters,
  Register,
} from './dalyRegisters';

export const DALY_SETTINGS_PASSCODE = '975310';

const COMPANY_ID_BYTES = [0x02, 0x03];
const BALANCER_PACK = {
  socPct: 0,
  currentA: 0,
  chargeFetOn: false,
  dischargeFetOn: false,
};
const PROTOCOL_FACTORIES_BY_VARIANT = {
  D2: ({ registers, takeReading }) =>
    createModbusProtocol({
      requestAddress: 0xd2,
      replyAddress: 0xd2,
      readMemory: () => ({
        ...createStatusRegisters(takeReading()),
        ...registers.getAll(),
      }),
    }),
  // Of this variant's own register map, only the cell voltages are simulated.
  81: ({ takeReading }) =>
    createModbusProtocol({
      requestAddress: 0x81,
      replyAddress: 0x51,
      readMemory: () => takeReading().cellVoltagesMv,
    }),
  A5: createA5Protocol,
};

function createDalyFirmware(hardware, variant) {
  const { registers } = hardware;
  return {
    ...PROTOCOL_FACTORIES_BY_VARIANT[variant](hardware),
    underVoltageAlarmBit: 3,
    getLimits: () => ({
      underVoltageMv: registers.get(Register.CELL_UNDER_VOLTAGE),
      balanceStartMv: registers.get(Register.BALANCE_START),
      balanceDeltaMv: registers.get(Register.BALANCE_DELTA),
    }),
    acceptRequest: () => true,
  };
}

export function createDalyBoard({
  id = '40:18:03:01:2F:9C',
  variant = 'D2',
  serviceUuid = 'fff0',
  ...overrides
} = {}) {
  const options = {
    id,
    name: 'DL-401803012F9C',
    softwareVersion: '11_240918_K00T',
    hardwareVersion: 'H2.1_103R_30',
    serialNumber: `DL${createSerialNumber(id)}`,
    settingsPasscode: DALY_SETTINGS_PASSCODE,
    manufacturerData: [
      ...COMPANY_ID_BYTES,
      ...getAddressBytes(id),
      ...encodeText('DL'),
    ],
    service: createUartService(serviceUuid),
    ...overrides,
    pack: resolvePackOptions({
      ...(overrides.isBalancer && BALANCER_PACK),
      ...overrides.pack,
    }),
  };
  const registers = {
    ...createFactoryRegisters(options),
    ...options.registers,
  };

  return createBoard({ ...options, registers }, hardware =>
    createDalyFirmware(hardware, variant),
  );
}
