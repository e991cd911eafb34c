const LONG_NAME =
  'Workshop off-grid bank, second string, winter limits (spare)';

export async function captureLibrary(app, captureState) {
  await app.loadSampleProfiles();
  await app.openTab('Profiles');
  await captureState('profiles-list', { isMain: true });
  await app.pressText('Camper 105 Ah');
  await app.fillField('Name', LONG_NAME);
  await app.pressButton('Save');
  await captureState('profiles-long-name');
  await app.pressButton(`Actions for ${LONG_NAME}`);
  await captureState('profiles-menu');
  await app.pressMenuItem('Delete');
  await captureState('profiles-delete');
  await app.pressButton('Cancel');
  await app.fillField('Search by name', 'forklift');
  await captureState('profiles-no-match');
}

export async function captureEditor(app, captureState) {
  await app.loadSampleProfiles();
  await app.openTab('Profiles');
  await app.pressButton('New');
  await captureState('editor-new');
  await app.pressButton('Back');

  await app.pressText('Home storage 280 Ah');
  await captureState('editor-transfer-disabled');
  await app.fillField('Cell over-voltage', '3.75');
  await app.openTab('Cell voltage');
  await captureState('editor-warnings');
  await app.fillField('Cell over-voltage', '3.40');
  await app.fillField('Cell over-voltage release', '3.50');
  await captureState('editor-errors', { isMain: true });
  await app.pressButton('Back');
  await captureState('editor-unsaved-changes');
}

export async function captureReadConfig(app, captureState) {
  await app.connectBoard('jk');
  await app.pressButton('Read Config');
  await app.waitForText(/^Read from/);
  await captureState('editor-from-read-config');
  await app.openTab(/^Pack voltage/);
  await captureState('editor-missing-values');
}

export async function captureImport(app, captureState) {
  await app.loadSampleProfiles();
  await app.openTab('Profiles');
  await app.pressButton('Actions for Home storage 280 Ah');
  const { name, text } = await app.receiveFile(() =>
    app.pressMenuItem('Share'),
  );

  await app.importFile(
    'Import',
    name,
    text.replace('Home storage', 'Farm shop'),
  );
  await captureState('import-preview', { isMain: true });
  await app.pressButton('Back');
  await app.importFile(
    'Import',
    name,
    text.replace('3.65', '3.75').replace('{', '{"author": "",'),
  );
  await captureState('import-warnings');
  await app.pressButton('Back');
  await app.importFile(
    'Import',
    name,
    text
      .replace(': 16', ': 40')
      .replace('shortCircuitA', 'shortCircutA')
      .replace('3.65', '"3,6,5"'),
  );
  await captureState('import-blocked');
  await app.importFile(
    'Choose another file',
    name,
    Buffer.from(`\ufeff${text}`, 'utf16le'),
  );
  await captureState('import-unreadable');
}
