import assert from 'node:assert/strict';
import { setUpPreview } from './setUpPreview.mjs';

const testApp = setUpPreview();

async function exportProfile(app, name) {
  await app.pressButton(`Actions for ${name}`);
  return app.receiveFile(() => app.pressMenuItem('Export'));
}

testApp(
  'exchanges a profile as a file and keeps it after a reload',
  async app => {
    await app.loadSampleProfiles();
    await app.openTab('Profiles');
    const original = await exportProfile(app, 'Camper 105 Ah');
    await app.importFile('Import', original.name, original.text);
    await app.pressButton('Save profile');
    await app.waitForText('Profile imported');
    await app.page.reload();
    await app.openTab('Profiles');

    const copy = await exportProfile(app, 'Camper 105 Ah (2)');

    assert.deepEqual(
      JSON.parse(copy.text).params,
      JSON.parse(original.text).params,
    );
  },
);

testApp('opens the profile menu with a long press', async app => {
  await app.loadSampleProfiles();
  await app.openTab('Profiles');

  await app.getText('Camper 105 Ah').click({ delay: 900 });
  await app.pressMenuItem('Duplicate');

  assert.equal(await app.getText(/\(2\)$/).textContent(), 'Camper 105 Ah (2)');
});

testApp(
  'keeps the focused field and its error in view when the view shrinks',
  async app => {
    await app.openTab('Profiles');
    await app.pressButton('New');
    await app.fillField('Capacity', '3000');

    await app.page.setViewportSize({ width: 390, height: 480 });

    const error = await app.getText('Must be 1 to 2000 Ah').elementHandle();
    await assert.doesNotReject(
      app.page.waitForFunction(element => {
        const { x, y } = element.getBoundingClientRect();
        return document.elementFromPoint(x + 4, y + 12) === element;
      }, error),
    );
  },
);
