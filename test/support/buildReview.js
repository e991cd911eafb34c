import {
  omitSettings,
  resolveTargetSettings,
} from '../../src/domain/transfer/targetSettings';
import { planReview } from '../../src/services/transferReview';
import { buildDeviceSettings } from './buildDeviceSettings';
import { buildProfile } from './buildProfile';
import { buildStatus } from './buildStatus';

/** `profile`, `board` and `status` are overrides for the respective fixtures. */
export function buildReview({
  profile,
  board,
  status,
  omittedKeys = [],
  hasPartialSettings = false,
} = {}) {
  const deviceSettings = buildDeviceSettings(board);
  return planReview({
    targetSettings: omitSettings(
      resolveTargetSettings(buildProfile(profile), deviceSettings),
      omittedKeys,
    ),
    deviceSettings,
    status: buildStatus(status),
    hasPartialSettings,
  });
}
