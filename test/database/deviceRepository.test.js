import { createDeviceRepository } from '../../src/database/deviceRepository';
import { buildDevice } from '../support/buildDevice';
import { createMigratedDatabase } from '../support/createDatabase';
import { UNTRUSTED_TEXTS } from './untrustedTexts';

const OTHER_DEVICE = buildDevice({ id: 'other' });

let repository;

beforeEach(async () => {
  repository = createDeviceRepository(await createMigratedDatabase());
  await repository.save(buildDevice());
  await repository.save(OTHER_DEVICE);
});

test('replaces a device that is saved again', async () => {
  const device = buildDevice({ firmwareVersion: '3.0' });

  await repository.save(device);

  expect(await repository.listAll()).toEqual([device, OTHER_DEVICE]);
});

test.each([null, ...UNTRUSTED_TEXTS])(
  'updates only the nickname, to %j',
  async nickname => {
    await repository.update(buildDevice().id, { nickname });

    expect(await repository.listAll()).toEqual([
      buildDevice({ nickname }),
      OTHER_DEVICE,
    ]);
  },
);
