import { createNoiseSource } from './noise';

const ADDRESS_PATTERN = /^([0-9a-f]{2}:){5}[0-9a-f]{2}$/i;
const MODULE_ADDRESS_PREFIX = [0xa4, 0xc1, 0x38];

/** On Android the ID is the address. An opaque iOS ID gets a derived address. */
export function getAddressBytes(id) {
  if (ADDRESS_PATTERN.test(id)) {
    return id.split(':').map(pair => parseInt(pair, 16));
  }
  const getNoise = createNoiseSource(id);
  const suffix = Array.from({ length: 3 }, () =>
    Math.floor(Math.abs(getNoise(0xff))),
  );
  return [...MODULE_ADDRESS_PREFIX, ...suffix];
}

/** Eleven digits that differ between boards. */
export function createSerialNumber(id) {
  const unitNumber = Math.floor(Math.abs(createNoiseSource(id)(1e9))) % 1e7;
  return `2409${String(unitNumber).padStart(7, '0')}`;
}
