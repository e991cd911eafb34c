const SNACKBAR_MS = 5500;

function scrollToText(app, text) {
  return app.getText(text).evaluate(element => element.scrollIntoView());
}

export async function captureLiveStatus(app, captureState) {
  await app.connectBoard('healthy');
  await captureState('status-discharging', { isMain: true });
  await scrollToText(app, 'Rename device');
  await captureState('status-details');
  await app
    .getControl('button', 'Back')
    .evaluate(element => element.scrollIntoView(false));

  const cellVoltagesV = Array.from({ length: 16 }, (_, index) =>
    index === 6 ? 2.48 : 3.02 + (index % 5) / 100,
  );
  await app.callSimulator('boards.healthy.pack.update', {
    cellVoltagesV,
    socPct: 9,
    currentA: 0,
    dischargeFetOn: false,
    temperaturesC: [-6, -3],
  });
  await app.callSimulator('boards.healthy.setAlarmBits', [1, 5, 13]);
  await app.waitForText('Cell under-voltage');
  await app.page.waitForTimeout(1200);
  await captureState('status-alarms');

  await app.callSimulator('boards.healthy.setAlarmBits', []);
  await app.waitForText('No active alarms');
  await app.callSimulator('boards.healthy.setFault', 'noReply');
  await app.waitForText('Readings are stale');
  await captureState('status-stale');
  await app.callSimulator('boards.healthy.dropLink');
  await captureState('status-connection-lost');
}

export async function captureCellCounts(app, captureState) {
  await app.openTab('Settings');
  await app.pressText('°F');
  await app.openTab('Devices');
  await app.connectBoard('jbdBlock');
  await captureState('status-charging-fahrenheit');
  await app.pressButton('Back');
  await app.connectBoard('healthy');
  for (const cellCount of [1, 4, 32]) {
    await app.callSimulator('boards.healthy.pack.update', {
      cellCount,
      temperaturesC: [],
    });
    await app.waitForText(new RegExp(`· ${cellCount} cell`));
    await captureState(`status-${cellCount}-cells-no-probe`, {
      isMain: cellCount === 32,
    });
  }
}

export async function captureFirstReading(app, captureState) {
  await app.callSimulator('boards.healthy.scheduleFault', {
    type: 'noReply',
    requestIndex: 1,
    count: 4,
  });
  await app.pressButton('Scan');
  await app.pressBoard('healthy');
  await app.waitForText('Waiting for the first reading');
  await captureState('status-waiting');
}

export async function captureProtection(app, captureState) {
  await app.loadSampleProfiles();
  await app.connectBoard('healthy');
  await app.callSimulator('boards.healthy.setFault', 'noReply');
  await app.pressButton('Protection');
  await captureState('protection-loading');
  await app.getText('Device did not respond').waitFor({ timeout: 60000 });
  await captureState('protection-read-failed');
  await app.callSimulator('boards.healthy.setFault', null);
  await app.pressButton('Try again');
  await app.waitForText('Compare with a profile');
  await captureState('protection-values');
  await app.pressButton('Compare with a profile');
  await captureState('protection-profile-picker');
  await app.pressMenuItem('Home storage 280 Ah');
  await captureState('protection-compared', { isMain: true });

  await app.pressButton('Back');
  await app.pressButton('Back');
  await app.connectBoard('daly');
  await app.pressButton('Protection');
  await app.waitForText('Not on this board');
  await captureState('protection-missing-parameters');
}

export async function captureSnapshots(app, captureState) {
  await app.connectBoard('jk');
  await app.pressButton('Save Snapshot');
  await captureState('snapshots-of-device');
  await app.restartApp();
  await app.connectBoard('healthy');
  await app.pressButton('Save Snapshot');
  await app.pressText(/^Today/);
  await app.pressButton('Edit note');
  await app.fillField('Note', 'Annual service. Busbars torqued to 6 Nm.');
  await captureState('snapshots-edit-note');
  await app.pressButton('Save');
  await app.page.waitForTimeout(SNACKBAR_MS);
  await captureState('snapshots-detail', { isMain: true });
  await app.pressButton('Share');
  await captureState('snapshots-format');
  await app.restartApp();
  await app.openTab('Snapshots');
  await captureState('snapshots-list', { isMain: true });
}

export async function captureDiagnostics(app, captureState) {
  await app.connectBoard('tripping');
  await app.pressButton('Diagnostics');
  await captureState('diagnostics-collecting');
  await app.waitForText(/cell 7 at/);
  await app.page.waitForTimeout(14000);
  await captureState('diagnostics-trends', { isMain: true });
  await scrollToText(app, 'Alarm events');
  await captureState('diagnostics-events-and-counters');
}
