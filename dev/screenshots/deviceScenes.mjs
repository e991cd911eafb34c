export async function captureDeviceList(app, captureState) {
  await captureState('devices-first-launch');
  await app.pressButton('Scan');
  await app.page.waitForTimeout(3000);
  await captureState('devices-scanning');
  await app.pressBoard('healthy');
  await app.pressButton('Back');
  await app.pressButton(/^Rename/);
  await app.fillField('Nickname', 'Barn rack A');
  await captureState('devices-rename');
  await app.pressButton('Save');
  await captureState('devices-connected');
  await app.pressText('Barn rack A');
  await app.pressButton('Disconnect');
  await captureState('devices-results', { isMain: true });

  await app.restartApp();
  await app.callSimulator('adapters.ble.setRadioState', 'off');
  await captureState('devices-radio-off');
}

export async function captureScanFailures(app, captureState) {
  const statesByCode = {
    LOCATION_OFF: 'location-off',
    SCAN_THROTTLED: 'scan-throttled',
  };
  for (const [code, stateName] of Object.entries(statesByCode)) {
    await app.callSimulator('adapters.ble.setScanErrorCode', code);
    await app.pressButton('Scan');
    await captureState(`devices-${stateName}`);
  }

  await app.page.evaluate(() => {
    window.cellwright.adapters.ble.startScan = async () => {};
  });
  await app.pressButton('Scan');
  await app.pressButton('Stop');
  await captureState('devices-none-found');

  await app.callSimulator('adapters.permissions.setStatus', 'denied');
  await app.restartApp();
  await captureState('devices-permission-denied');
}

export async function captureConnectionFailures(app, captureState) {
  await app.callSimulator('boards.healthy.setConnectable', false);
  await app.pressButton('Scan');
  await app.page.waitForTimeout(2000);
  await app.pressBoard('healthy');
  await captureState('devices-connecting');
  await app.waitForText('Connection timed out');
  await captureState('devices-connection-failed');
  await app.pressButton('Close');

  await app.pressBoard('jbdLocked');
  await app.waitForText('This device is locked');
  await captureState('devices-passcode');
  await app.pressButton('Cancel');
  await app.pressButton('Close');

  await app.pressBoard('jkBalancer');
  await app.waitForText('Not a supported BMS');
  await captureState('devices-unsupported');
}
