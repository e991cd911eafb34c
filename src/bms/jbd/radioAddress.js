import { startsWithBytes } from '../bytes';

const ADDRESS_LENGTH = 6;
const ADDRESS_PATTERN = /^[0-9a-f]{2}(:[0-9a-f]{2}){5}$/i;
const ADDRESS_PREFIXES = [
  [0xa4, 0xc1, 0x37],
  [0xa4, 0xc1, 0x38],
  [0xa5, 0xc2, 0x37],
  [0xa5, 0xc2, 0x39],
  [0x70, 0x3e, 0x97],
];
// Some modules advertise this constant in place of their address.
const CONSTANT_DATA = [0x7b, 0x00, 0x02, 0xff, 0xff, 0x7d];

function hasKnownPrefix(address) {
  return ADDRESS_PREFIXES.some(prefix => startsWithBytes(address, prefix));
}

/** Modules advertise their address either forward or reversed. */
function listByteOrders(manufacturerData) {
  if (
    manufacturerData.length < ADDRESS_LENGTH ||
    startsWithBytes(manufacturerData, CONSTANT_DATA)
  ) {
    return [];
  }
  const address = Array.from(manufacturerData.slice(0, ADDRESS_LENGTH));
  return [address, [...address].reverse()];
}

export function hasModuleData({ manufacturerData }) {
  return (
    startsWithBytes(manufacturerData, CONSTANT_DATA) ||
    listByteOrders(manufacturerData).some(hasKnownPrefix)
  );
}

/**
 * The possible radio addresses, in display order. The device ID is the address
 * on Android; iOS hides it, which leaves the advertisement.
 */
export function listRadioAddresses({ id, manufacturerData }) {
  if (ADDRESS_PATTERN.test(id)) {
    return [id.split(':').map(digits => parseInt(digits, 16))];
  }
  const addresses = listByteOrders(manufacturerData ?? []);
  return addresses.some(hasKnownPrefix)
    ? addresses.filter(hasKnownPrefix)
    : addresses;
}
