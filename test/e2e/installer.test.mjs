import assert from 'node:assert/strict';
import { setUpPreview } from './setUpPreview.mjs';

const CELL_OVER_VOLTAGE_REGISTER = 0x24;

const testApp = setUpPreview();

async function getSavedOverVoltageMv(app, boardKey) {
  const registers = await app.callSimulator(
    `boards.${boardKey}.getSavedRegisters`,
  );
  return registers[CELL_OVER_VOLTAGE_REGISTER];
}

async function countTaps(app, runActions) {
  const counter = await app.page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    window.addEventListener('pointerdown', () => state.tapCount++, true);
    return state;
  });
  await runActions();
  return counter.evaluate(state => state.tapCount);
}

testApp('goes from Scan to a verified transfer of a new profile', async app => {
  await app.connectBoard('healthy');
  await app.pressButton('Back');
  await app.openTab('Profiles');
  await app.pressButton('New');
  await app.fillField('Name', 'Rack 100 Ah');
  await app.fillField('Capacity', '100');
  await app.fillField('Charge over-current', '50');
  await app.fillField('Discharge over-current', '100');
  await app.fillField('Short circuit', '500');
  await app.pressButton('Transfer');
  await app.confirmAndSend();
  await app.waitForText('Success');

  assert.equal(await getSavedOverVoltageMv(app, 'healthy'), 3650);
});

testApp(
  'commissions three packs, within five taps each, into one record',
  async app => {
    await app.loadSampleProfiles();
    await app.connectBoard('healthy');
    await app.openTransfer('Rack module 100 Ah');
    await app.confirmAndSend();

    for (const boardKey of ['healthyB', 'healthyC']) {
      const tapCount = await countTaps(app, async () => {
        await app.pressButton('Next pack');
        await app.pressBoard(boardKey);
        await app.confirmAndSend();
        await app.waitForText('Success');
      });
      assert.ok(tapCount <= 5, `${boardKey} took ${tapCount} taps`);
      assert.equal(await getSavedOverVoltageMv(app, boardKey), 3650);
    }
    await app.pressButton('Share commissioning record');
    await app.fillField('Site', 'North barn');
    const record = await app.receiveFile(() => app.pressButton('Share PDF'));

    for (const text of [
      '3 of 3 verified',
      'North barn',
      '210A',
      '347B',
      '589C',
    ]) {
      assert.ok(record.text.includes(text), `The record lacks "${text}"`);
    }
  },
);
