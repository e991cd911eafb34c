import { encodeText, includesBytes } from '../bytes';
import { createGattLayout, getCompanyId } from '../gatt';
import { probeDaly, probeDalyVariants } from './driver';
import { FRAME_FORMATS } from './frameCodec';

// Boards rarely advertise these services, so detection does not use them.
const GATT_LAYOUTS = [
  { service: 'fff0', notify: 'fff1', write: 'fff2' },
  { service: 'ff00', notify: 'ff01', write: 'ff02' },
];
const FACTORY_NAME = /^(DL|JHB|LC...S)-/;
const COMPANY_IDS = [0x0102, 0x0104, 0x0302, 0x0303, 0x0402];
const DATA_MARKERS = ['DL', 'JHB'].map(encodeText);

function hasKnownCompanyId(advertisement) {
  return COMPANY_IDS.includes(getCompanyId(advertisement));
}

function hasDataMarker({ manufacturerData }) {
  return DATA_MARKERS.some(marker => includesBytes(manufacturerData, marker));
}

export const DALY_FAMILY = {
  maker: 'Daly',
  supportedBoards: [{ name: 'Daly H, K, M and S series', isWritable: false }],
  gattLayouts: GATT_LAYOUTS.map(createGattLayout),
  frameFormats: FRAME_FORMATS,
  hasSignature: advertisement =>
    FACTORY_NAME.test(advertisement.name) ||
    (hasKnownCompanyId(advertisement) && hasDataMarker(advertisement)),
  hasGenericEvidence: advertisement =>
    hasKnownCompanyId(advertisement) || hasDataMarker(advertisement),
  probe: probeDaly,
  probeAfterTimeout: probeDalyVariants,
};
