import { advertisesService, createGattLayout, getCompanyId } from '../gatt';
import { probeJk } from './driver';
import { FRAME_FORMATS } from './frameCodec';

// One module has two FFE1 characteristics; the adapter selects by property.
const GATT = { service: 'ffe0', notify: 'ffe1', write: 'ffe1' };
const COMPANION_SERVICE = 'fee7';
const COMPANY_IDS = [0x0b65, 0x4b4a];
const FACTORY_NAME = /^JK[-_]/;

export const JK_FAMILY = {
  maker: 'JK',
  supportedBoards: [
    { name: 'JK, firmware 11 and later', isWritable: true },
    { name: 'JK, older firmware', isWritable: false },
  ],
  gattLayouts: [createGattLayout(GATT)],
  frameFormats: FRAME_FORMATS,
  hasSignature: advertisement =>
    FACTORY_NAME.test(advertisement.name) ||
    COMPANY_IDS.includes(getCompanyId(advertisement)),
  hasGenericEvidence: advertisement =>
    advertisesService(advertisement, GATT.service) &&
    advertisesService(advertisement, COMPANION_SERVICE) &&
    getCompanyId(advertisement) === null,
  probe: probeJk,
};
