import assert from 'node:assert/strict';
import { setUpPreview } from './setUpPreview.mjs';

const testApp = setUpPreview();

testApp(
  'reviews the protection values and changes one threshold',
  async app => {
    await app.connectBoard('healthy');
    await app.pressButton('Protection');
    await app.waitForText('3.750 V');
    await app.pressButton('Back');
    await app.pressButton('Read Config');
    await app.fillField('Charge over-temperature', '45');
    await app.pressButton('Transfer');
    await app.confirmAndSend();
    await app.waitForText('Success');

    // The release, then the limit: 40 °C and 45 °C in 0.1 K.
    assert.deepEqual(
      await app.page.evaluate(
        () => window.cellwright.boards.healthy.parameterWrites,
      ),
      [
        { register: 0x19, rawValue: 3131 },
        { register: 0x18, rawValue: 3181 },
      ],
    );
  },
);

testApp('saves a snapshot of an alarm and shares it as CSV', async app => {
  await app.callSimulator('boards.healthy.setAlarmBits', [1]);
  await app.connectBoard('healthy');
  await app.waitForText('Cell under-voltage');
  await app.pressButton('Save Snapshot');
  await app.pressText(/^Today/);
  await app.pressButton('Share');

  const csv = await app.receiveFile(() => app.pressMenuItem('CSV'));

  assert.match(csv.text, /,82,53\.\d+,-12\.\d+,on,on,Cell under-voltage,/);
});

testApp('sees why the tripping pack cut off', async app => {
  await app.connectBoard('tripping');
  await app.pressButton('Diagnostics');

  assert.match(
    await app.getText(/cell 7 at/).textContent(),
    /cell 7 at 2\.4\d\d V/,
  );
});
