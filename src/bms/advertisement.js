import { advertisesService, getCompanyId } from './gatt';
import { FAMILIES } from './registry';

// Bluetooth SIG assigned numbers.
const CONSUMER_COMPANY_IDS = {
  microsoft: 0x0006,
  apple: 0x004c,
  harman: 0x0057,
  jabra: 0x0067,
  polar: 0x006b,
  samsung: 0x0075,
  garmin: 0x0087,
  bose: 0x009e,
  google: 0x00e0,
  sony: 0x012d,
  huami: 0x0157,
  huawei: 0x027d,
  xiaomi: 0x038f,
};
const CONSUMER_SERVICES = {
  audioSink: '110b',
  heartRate: '180d',
  humanInterface: '1812',
  runningSpeed: '1814',
  audioStreamControl: '184e',
  fastPair: 'fe2c',
};
const CONSUMER_NAME =
  /buds|pods|headphone|headset|earphone|speaker|watch|\bband\b/i;

function isConsumerDevice(advertisement) {
  return (
    CONSUMER_NAME.test(advertisement.name) ||
    Object.values(CONSUMER_COMPANY_IDS).includes(getCompanyId(advertisement)) ||
    Object.values(CONSUMER_SERVICES).some(uuid =>
      advertisesService(advertisement, uuid),
    )
  );
}

/**
 * The maker that an advertisement suggests, or null. Generic evidence, such as
 * a UART service, counts only if nothing marks the device as another product.
 */
export function identifyMaker({ name, manufacturerData, ...rest }) {
  const advertisement = {
    ...rest,
    name: name ?? '',
    manufacturerData: manufacturerData ?? new Uint8Array(0),
  };
  const family =
    FAMILIES.find(({ hasSignature }) => hasSignature(advertisement)) ??
    FAMILIES.find(
      ({ hasGenericEvidence }) =>
        hasGenericEvidence(advertisement) && !isConsumerDevice(advertisement),
    );
  return family?.maker ?? null;
}
