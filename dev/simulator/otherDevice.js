import { createPeripheral } from './peripheral';

/** A device that advertises and connects but has no BMS service. */
export function createOtherDevice({
  id = '38:18:4C:7B:20:E1',
  name = 'WH-1000XM4',
  ...options
} = {}) {
  return { id, name, peripheral: createPeripheral({ id, name, ...options }) };
}
