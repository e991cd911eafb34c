import { advertisesService, createGattLayout } from '../gatt';
import { probeJbd, probeLockedJbd } from './driver';
import { FRAME_FORMATS } from './frameCodec';
import { hasModuleData } from './radioAddress';

const STANDARD_GATT = { service: 'ff00', notify: 'ff01', write: 'ff02' };
const DH04_GATT = { service: 'fff0', notify: 'fff1', write: 'fff2' };
const GATT_LAYOUTS = [STANDARD_GATT, DH04_GATT];

// The brand, or a model such as SP17S005 or DH04SA01.
const FACTORY_NAME = /^(JBD|xiaoxiang|(SP|DP|AP|DH)\d\dS)/i;

export const JBD_FAMILY = {
  maker: 'JBD',
  supportedBoards: [{ name: 'JBD (Xiaoxiang)', isWritable: true }],
  gattLayouts: GATT_LAYOUTS.map(createGattLayout),
  frameFormats: FRAME_FORMATS,
  hasSignature: advertisement =>
    FACTORY_NAME.test(advertisement.name) ||
    (hasModuleData(advertisement) &&
      GATT_LAYOUTS.some(({ service }) =>
        advertisesService(advertisement, service),
      )),
  hasGenericEvidence: advertisement =>
    advertisesService(advertisement, STANDARD_GATT.service),
  probe: probeJbd,
  probeAfterTimeout: probeLockedJbd,
};
