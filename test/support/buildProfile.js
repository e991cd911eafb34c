import { PROFILE_SCHEMA_VERSION } from '../../src/domain/profile/profileFields';
import { createTemplateParams } from '../../src/domain/profile/templates';

const TIMESTAMP = '2026-03-14T09:30:00.000Z';

/** A valid stored profile from the template of its chemistry and cell count. */
export function buildProfile({
  chemistry = 'LFP',
  cellCount = 16,
  params,
  ...overrides
} = {}) {
  return {
    id: 'profile-1',
    name: 'House bank',
    chemistry,
    cellCount,
    capacityAh: 100,
    schemaVersion: PROFILE_SCHEMA_VERSION,
    notes: '',
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    sourceDeviceId: null,
    ...overrides,
    params: {
      ...createTemplateParams(chemistry, cellCount),
      chargeOverCurrentA: 50,
      dischargeOverCurrentA: 100,
      shortCircuitA: 500,
      ...params,
    },
  };
}

/** The fields that the editor and the profile file hold. */
export function getEditableFields(profile) {
  const { name, chemistry, cellCount, capacityAh, notes, params } = profile;
  return { name, chemistry, cellCount, capacityAh, notes, params };
}
