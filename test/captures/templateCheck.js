import { createDeviceSettings } from '../../src/bms/deviceSettings';
import { inferChemistry } from '../../src/domain/chemistry';
import { createTemplateProfile } from '../../src/domain/profile/templates';
import {
  omitSettings,
  resolveTargetSettings,
} from '../../src/domain/transfer/targetSettings';
import { createTransferPlan } from '../../src/domain/transfer/transferPlan';

// A template leaves these for the user to enter.
const CURRENT_LIMITS = {
  chargeOverCurrentA: 50,
  dischargeOverCurrentA: 100,
  shortCircuitA: 500,
};

function buildIdleStatus({ cellCount, params }) {
  return {
    currentA: 0,
    packVoltageV: cellCount * params.balanceStartV,
    cellVoltagesV: Array(cellCount).fill(params.balanceStartV),
    temperaturesC: [20],
  };
}

/** Without its unsupported parameters, the matching template has no plan error. */
export function expectTemplateAccepted(settings) {
  const deviceSettings = createDeviceSettings({
    ...settings,
    isWritable: true,
  });
  const { cellCount, capacityAh, values } = deviceSettings;
  const template = createTemplateProfile(
    inferChemistry(values.cellOverVoltV),
    cellCount,
  );
  const profile = {
    ...template,
    capacityAh,
    params: { ...template.params, ...CURRENT_LIMITS },
  };
  const findErrors = targetSettings =>
    createTransferPlan(targetSettings, deviceSettings, buildIdleStatus(profile))
      .errors;

  const target = resolveTargetSettings(profile, deviceSettings);
  const { keys } = findErrors(target).find(
    ({ type }) => type === 'unsupported',
  );

  expect(findErrors(omitSettings(target, keys))).toEqual([]);
}
