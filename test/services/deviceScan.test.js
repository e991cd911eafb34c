import { createJbdBoard, createJkBoard } from '../../dev/simulator';
import { scanForDevices } from '../../src/services/deviceScan';
import { installFakeClock, runUntilSettled } from '../support/fakeClock';
import { createLinkHarness } from '../support/linkHarness';

installFakeClock();

function startScan() {
  const harness = createLinkHarness(
    createJbdBoard({ name: 'Van', rssi: -90 }),
    {
      otherBoards: [createJkBoard({ rssi: -40 })],
    },
  );
  const onResults = jest.fn();
  return {
    ...harness,
    onResults,
    scanPromise: scanForDevices(harness.link, onResults),
  };
}

test('lists each device once, in the order of discovery', async () => {
  expect(await runUntilSettled(startScan().scanPromise)).toMatchObject([
    { maker: 'JBD' },
    { maker: 'JK' },
  ]);
});

test('reports the advertisements of one interval together', async () => {
  const { onResults } = startScan();

  await jest.advanceTimersByTimeAsync(400);

  expect(onResults.mock.calls).toMatchObject([
    [[{ maker: 'JBD' }, { maker: 'JK' }]],
  ]);
});

test('keeps the fields that a later advertisement lacks', async () => {
  const { board, scanPromise } = startScan();
  await jest.advanceTimersByTimeAsync(1000);
  const advertisement = board.peripheral.createAdvertisement();
  board.peripheral.createAdvertisement = () => ({
    ...advertisement,
    name: null,
    rssi: null,
  });

  const [result] = await runUntilSettled(scanPromise);

  expect(result).toMatchObject({ name: 'Van', rssi: expect.any(Number) });
});

test('stops reporting when the scan ends', async () => {
  const { onResults, scanPromise } = startScan();
  await runUntilSettled(scanPromise);
  onResults.mockClear();

  await jest.advanceTimersByTimeAsync(1000);

  expect(onResults).not.toHaveBeenCalled();
});

test('rejects when the radio is switched off', async () => {
  const { radio, scanPromise } = startScan();

  radio.setRadioState('off');

  await expect(scanPromise).rejects.toMatchObject({ code: 'BLUETOOTH_OFF' });
});
