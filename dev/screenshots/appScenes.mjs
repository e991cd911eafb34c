export async function captureEmptyTabs(app, captureState) {
  for (const tab of ['Profiles', 'Snapshots', 'Transfers']) {
    await app.openTab(tab);
    await captureState(`${tab.toLowerCase()}-empty`);
  }
}

export async function captureSettings(app, captureState) {
  await app.openTab('Settings');
  await captureState('app-settings', { isMain: true });
  await app.pressText('About Cellwright');
  await captureState('app-about');
}

export async function captureStartup(app, captureState) {
  await app.callSimulator(
    'adapters.database.execute',
    'PRAGMA user_version = 999',
  );
  await app.restartApp();
  await app.waitForText('Update Cellwright');
  await captureState('app-database-error');

  await app.page.evaluate(() => {
    window.cellwright.adapters.database.execute = () => new Promise(() => {});
  });
  await app.restartApp();
  await captureState('app-launch');
}

export async function captureErrorBoundary(app, captureState) {
  await app.connectBoard('healthy');
  await app.pressButton('Save Snapshot');
  await app.waitForText('Snapshot saved');
  await app.callSimulator(
    'adapters.database.execute',
    "UPDATE snapshots SET status = '{}'",
  );
  await app.restartApp();
  await app.openTab('Snapshots');
  await app.waitForText('Something went wrong');
  await captureState('app-error-boundary');
  // React logs the error that this scene provokes.
  app.consoleErrors.length = 0;
}
