import { createSerialNumber, getAddressBytes } from '../address';
import { createBoard } from '../board';
import { resolvePackOptions } from '../packOptions';
import { createUartService } from '../peripheral';
import { createJbdFirmware } from './jbdFirmware';
import { addModuleLock } from './jbdModuleLock';
import { createFactoryRegisters } from './jbdRegisters';

const DEFAULT_OPTIONS = {
  id: 'A4:C1:38:5E:21:0A',
  name: 'JBD-SP16S020',
  model: 'JBD-SP16S020-L16S-100A',
  generation: 'register',
  answersChipType: true,
  hasUnitFlag: false,
  serviceUuid: 'ff00',
  isAsleep: false,
  boardPassword: null,
  modulePassword: null,
  // Wire order: 1 short circuit, 2 discharge over-currents, 3 cell
  // over-voltages, 14 cell under-voltages and 5 restarts.
  counters: [1, 0, 2, 3, 14, 0, 0, 0, 0, 0, 0, 5],
};

/** Both generations hold their parameters under register numbers 0x10 to 0x3F. */
export function createJbdBoard(overrides = {}) {
  const { id, generation, serviceUuid } = { ...DEFAULT_OPTIONS, ...overrides };
  const options = {
    ...DEFAULT_OPTIONS,
    chipType: generation === 'block' ? 1 : 0,
    barcode: `JB${createSerialNumber(id)}`,
    serviceUuids: [serviceUuid],
    manufacturerData: getAddressBytes(id),
    service: createUartService(serviceUuid),
    ...overrides,
    pack: resolvePackOptions(overrides.pack),
  };
  const registers = {
    ...createFactoryRegisters(options),
    ...options.registers,
  };

  return createBoard({ ...options, registers }, hardware => {
    const firmware = createJbdFirmware(hardware, options);
    return options.modulePassword
      ? addModuleLock(firmware, hardware.peripheral, options)
      : firmware;
  });
}
