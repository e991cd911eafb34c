const PROFILE_NAME = 'Home storage 280 Ah';

// Request indices, counted from Send, on a per-register and on an 0xFA board.
const TENTH_REGISTER_WRITE_INDEX = 30;
const SECOND_BLOCK_WRITE_INDEX = 4;

async function openTransfer(app, boardKey, profileName = PROFILE_NAME) {
  await app.loadSampleProfiles();
  await app.connectBoard(boardKey);
  await app.openTransfer(profileName);
}

async function printRecord(app, fileName) {
  const { text } = await app.receiveFile(() => app.pressButton('Share PDF'));
  const page = await app.page.context().browser().newPage();
  await page.setContent(text);
  await page.pdf({ path: `screenshots/${fileName}`, preferCSSPageSize: true });
  await page.close();
}

export async function captureTransferSuccess(app, captureState) {
  await openTransfer(app, 'healthy');
  await captureState('transfer-reading');
  await app.waitForText('Review before sending');
  await captureState('transfer-warnings');
  await app.pressButton('Back');
  await app.openTransfer('Rack module 100 Ah');
  await app.waitForText('Review before sending');
  await captureState('transfer-diff', { isMain: true });

  await app.callSimulator('boards.healthy.scheduleFault', {
    type: 'noReply',
    requestIndex: TENTH_REGISTER_WRITE_INDEX,
  });
  await app.confirmAndSend();
  await app.waitForText('Sending');
  await captureState('transfer-sending');
  await app.waitForText('Verifying');
  await captureState('transfer-verifying');
  await app.waitForText('Success');
  await captureState('transfer-success', { isMain: true });

  await app.pressButton('Share commissioning record');
  await app.fillField('Site', 'North barn, plant room');
  await app.fillField('Customer', 'Order 2027-0114');
  await app.fillField('Technician', 'Service team 2');
  await app.fillField('Notes', 'Busbars torqued to 6 Nm. Fuse 125 A.');
  await captureState('transfers-record-form', { isMain: true });
  await printRecord(app, 'record-single.pdf');
  await app.pressButton('Back');
  await app.pressButton('Next pack');
  await app.waitForText('Verified');
  await captureState('devices-next-pack');

  await app.pressBoard('healthy');
  await app.openTransfer('Rack module 100 Ah');
  await app.waitForText('This device already matches');
  await captureState('transfer-already-matches');
}

export async function captureRefusals(app, captureState) {
  const refusals = [
    ['cell-count', 'fifteenCells'],
    ['chemistry', 'healthy', 'Scooter 60 V'],
    ['invalid-profile', 'healthy', 'Boat house bank'],
    ['read-only', 'daly'],
    ['unsupported', 'jk'],
  ];
  for (const [stateName, boardKey, profileName] of refusals) {
    await openTransfer(app, boardKey, profileName);
    await app.waitForText('Transfer refused');
    await captureState(`transfer-refused-${stateName}`);
  }

  await app.pressButton('Back');
  await app.pressButton('Back');
  await app.openTab('Profiles');
  await app.pressText(PROFILE_NAME);
  await app.fillField('Cell over-voltage release', '3.6');
  await app.fillField('Charge over-current', '700');
  await app.pressButton('Transfer');
  await app.waitForText('Transfer refused');
  await captureState('transfer-refused-range-and-conflict');
}

export async function captureTransferFailures(app, captureState) {
  async function captureFailure(stateName) {
    await app.waitForText('Failed');
    await captureState(`transfer-failed-${stateName}`);
    await app.callSimulator('boards.jbdBlock.setFault', null);
    await app.pressButton(/and re-send$/);
    await app.pressButton(/^Leave out/);
  }

  await openTransfer(app, 'jbdBlock');
  await app.pressButton(/^Leave out/);
  // Register 0x24 is the cell over-voltage limit.
  await app.callSimulator('boards.jbdBlock.setRegister', 0x24, 3700);
  await app.confirmAndSend();
  await captureFailure('settings-changed');

  const statesByFault = {
    refusal: 'refused',
    noReply: 'no-response',
    disconnect: 'connection-lost',
    notStored: 'mismatch',
  };
  for (const [type, stateName] of Object.entries(statesByFault)) {
    await app.callSimulator('boards.jbdBlock.scheduleFault', {
      type,
      requestIndex: SECOND_BLOCK_WRITE_INDEX,
      count: 2,
    });
    await app.confirmAndSend();
    await captureFailure(stateName);
  }
  await app.confirmAndSend();
  await app.waitForText('Success');

  await app.restartApp();
  await app.openTab('Transfers');
  await captureState('transfers-list', { isMain: true });
  await app.pressText('Success');
  await captureState('transfers-detail', { isMain: true });
  await app.getText('Values').evaluate(element => element.scrollIntoView());
  await captureState('transfers-detail-values');
  await app.pressButton('Back');

  await app.openTab('Profiles');
  await app.pressButton(`Actions for ${PROFILE_NAME}`);
  await app.pressMenuItem('Delete');
  await app.pressButton('Delete');
  await app.openTab('Transfers');
  await app.pressButton('Select');
  await app.pressText('Success');
  await app.page.getByRole('checkbox').nth(1).click();
  await captureState('transfers-deleted-profile');
  await app.pressButton('Share record (2)');
  await captureState('transfers-record-of-several');
  await printRecord(app, 'record-several.pdf');
}

export async function captureTerminatedTransfer(app, captureState) {
  // A cell over-voltage limit of 4.2 V makes the board look like NMC.
  await app.callSimulator('boards.healthy.setRegister', 0x24, 4200);
  await openTransfer(app, 'healthy');
  await app.getControl('checkbox', /^I checked that the cells/).click();
  await captureState('transfer-chemistry-confirmation');
  await app.confirmAndSend();
  await app.waitForText('Sending');
  await app.restartApp();
  await captureState('devices-unfinished-transfer');
  await app.pressButton('View transfer');
  await captureState('transfer-failed-app-closed');
  await app.pressButton('Back');
  await app.pressBoard('healthy');
  await app.waitForText('State of charge');
  await captureState('status-partial-settings');
}
