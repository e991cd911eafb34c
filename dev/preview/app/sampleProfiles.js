import dayjs from 'dayjs';
import { migrateDatabase } from '../../../src/database/migrateDatabase';
import { createProfileRepository } from '../../../src/database/profileRepository';
import { createTemplateParams } from '../../../src/domain/profile/templates';

const ID_PREFIX = '5a3b1e00-0000-4000-8000-';

// `currentsA` is the charge, discharge and short-circuit limit.
const SAMPLES = [
  {
    name: 'Home storage 280 Ah',
    pack: { chemistry: 'LFP', cellCount: 16, capacityAh: 280 },
    currentsA: [100, 140, 900],
    ageDays: 0,
    notes: 'Prismatic cells in a wall rack, with a 5 kW inverter.',
  },
  {
    name: 'Camper 105 Ah',
    pack: { chemistry: 'LFP', cellCount: 4, capacityAh: 105 },
    currentsA: [50, 100, 500],
    ageDays: 2,
  },
  {
    name: 'Boat house bank',
    pack: { chemistry: 'LFP', cellCount: 8, capacityAh: 200 },
    // Invalid, as after Read Config from a board without a short-circuit limit.
    currentsA: [80, 120, null],
    ageDays: 9,
  },
  {
    name: 'Cargo bike 48 V',
    pack: { chemistry: 'NMC', cellCount: 13, capacityAh: 20 },
    currentsA: [8, 35, 220],
    ageDays: 21,
  },
  {
    name: 'Cold store 40 Ah',
    pack: { chemistry: 'LTO', cellCount: 22, capacityAh: 40 },
    currentsA: [80, 120, 600],
    ageDays: 37,
  },
  {
    name: 'Rack module 100 Ah',
    pack: { chemistry: 'LFP', cellCount: 16, capacityAh: 100 },
    currentsA: [50, 100, 500],
    ageDays: 44,
  },
  {
    name: 'Scooter 60 V',
    pack: { chemistry: 'NMC', cellCount: 16, capacityAh: 50 },
    currentsA: [25, 80, 450],
    ageDays: 58,
  },
];

function createSampleProfile(sample, index) {
  const { name, pack, currentsA, ageDays, notes = '' } = sample;
  const [chargeOverCurrentA, dischargeOverCurrentA, shortCircuitA] = currentsA;
  const timestamp = dayjs().subtract(ageDays, 'day').toISOString();
  return {
    id: ID_PREFIX + String(index + 1).padStart(12, '0'),
    name,
    ...pack,
    schemaVersion: 1,
    params: {
      ...createTemplateParams(pack.chemistry, pack.cellCount),
      chargeOverCurrentA,
      dischargeOverCurrentA,
      shortCircuitA,
    },
    notes,
    createdAt: timestamp,
    updatedAt: timestamp,
    sourceDeviceId: null,
  };
}

/** The IDs are fixed, so a second call replaces the samples. */
export async function saveSampleProfiles(database) {
  await migrateDatabase(database);
  const repository = createProfileRepository(database);
  for (const profile of SAMPLES.map(createSampleProfile)) {
    await repository.save(profile);
  }
}
