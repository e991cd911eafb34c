import { screen } from '@testing-library/react-native';
import { createJbdBoard } from '../../dev/simulator';
import {
  FILE_WRITE_ERROR,
  PROFILE_NAME,
  STORAGE_ERROR,
  completeTransfer,
  getButton,
  getField,
  getSharedFile,
  navigateToTab,
  openLog,
  openReview,
  openTab,
  pressButton,
  pressRole,
  readLogs,
  shareRecord,
  startAfterTransfer,
  typeText,
  waitForReview,
  waitForText,
} from '../support/app';
import { createSecondBoard } from '../support/boards';

const RECORD_LABEL = 'Share commissioning record';
const SITE = 'Harbour Road 4';

async function startInRecordForm(options) {
  const app = await startAfterTransfer(options);
  await pressButton(RECORD_LABEL);
  await typeText('Site', SITE);
  return app;
}

async function returnToScan() {
  await pressButton('Next pack');
  await waitForText(/^Scanning · 2/);
}

async function commissionNextPack(board) {
  await returnToScan();
  await pressButton(board.name);
  await waitForReview();
  await completeTransfer();
}

describe('record', () => {
  test('is shared as a PDF with the site', async () => {
    const app = await startInRecordForm();

    await pressButton('Share PDF');

    expect(getSharedFile(app)).toMatchObject({
      mimeType: 'application/pdf',
      text: expect.stringContaining(SITE),
    });
  });

  test('has the identity of the board', async () => {
    const board = createJbdBoard({ model: 'SP04S034', barcode: 'JB0042' });
    const app = await startAfterTransfer({ board });

    await shareRecord();

    expect(getSharedFile(app).text).toMatch(/SP04S034.*JB0042/s);
  });

  test('is the same from the log after the profile is edited', async () => {
    const app = await startInRecordForm();
    await pressButton('Share PDF');
    const expectedFile = getSharedFile(app);
    app.files.exportedFiles.clear();
    await navigateToTab('Profiles');
    await pressButton(PROFILE_NAME);
    await typeText('Name', 'Edited');
    await typeText('Charge over-current', '42');
    await pressButton('Save');

    await openLog(app.board);
    await shareRecord();

    expect(getSharedFile(app)).toEqual(expectedFile);
  });

  test.each([
    ['database', STORAGE_ERROR],
    ['files', FILE_WRITE_ERROR],
  ])(
    'keeps the typed text when a write of the %s adapter fails',
    async (adapterName, expectedError) => {
      const app = await startInRecordForm();
      app[adapterName].setWriteFailure(true);

      await pressButton('Share PDF');

      expect(screen.getByText(expectedError)).toBeOnTheScreen();
      expect(getField('Site')).toHaveDisplayValue(SITE);
    },
  );

  describe('of logs with different notes', () => {
    async function shareCombinedRecord() {
      const secondBoard = createSecondBoard();
      const app = await startAfterTransfer({ otherBoards: [secondBoard] });
      await commissionNextPack(secondBoard);
      for (const [index, { id }] of (await readLogs(app)).entries()) {
        await app.transferLogRepository.saveRecordDetails([id], {
          site: SITE,
          customer: '',
          technician: '',
          notes: `Note ${index}`,
        });
      }
      await shareRecord();
      return app;
    }

    test('keeps the stored notes of each log', async () => {
      const app = await shareCombinedRecord();

      const logs = await readLogs(app);

      expect(logs.map(log => log.recordDetails.notes)).toEqual([
        'Note 0',
        'Note 1',
      ]);
    });

    test('prints each note once', async () => {
      const app = await shareCombinedRecord();

      expect(
        getSharedFile(app)
          .text.match(/Note \d/g)
          .sort(),
      ).toEqual(['Note 0', 'Note 1']);
    });
  });

  test('asks before it discards typed text', async () => {
    await startInRecordForm();

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('of a pack that already matches takes no parameter write', async () => {
    const app = await startAfterTransfer();
    await pressButton('Back');
    app.board.clearRequests();
    await openReview();

    await pressButton('Verify');
    await waitForText('Success');
    await shareRecord();

    expect(getSharedFile(app).text).toContain('The device already matched');
    expect(app.board.parameterWrites).toEqual([]);
  });
});

describe('Next pack', () => {
  async function startAfterTwoPacks() {
    const secondBoard = createSecondBoard();
    const app = await startAfterTransfer({ otherBoards: [secondBoard] });
    await commissionNextPack(secondBoard);
    return { ...app, secondBoard };
  }

  test('marks only the verified pack in the scan', async () => {
    const secondBoard = createSecondBoard();
    const { board } = await startAfterTransfer({ otherBoards: [secondBoard] });

    await returnToScan();

    expect(getButton(board.name)).toHaveTextContent(/Verified/);
    expect(getButton(secondBoard.name)).not.toHaveTextContent(/Verified/);
  });

  test('keeps the profile and gives each pack its own log', async () => {
    const app = await startAfterTwoPacks();

    expect(await readLogs(app)).toMatchObject(
      [app.board, app.secondBoard].map(({ id }) => ({
        deviceId: id,
        device: { firmwareVersion: expect.any(String) },
        profileName: PROFILE_NAME,
      })),
    );
  });

  test('keeps the site details', async () => {
    const secondBoard = createSecondBoard();
    await startInRecordForm({ otherBoards: [secondBoard] });
    await pressButton('Share PDF');
    await pressButton('Back');
    await commissionNextPack(secondBoard);

    await pressButton(RECORD_LABEL);

    expect(getField('Site')).toHaveDisplayValue(SITE);
  });

  test.each([
    ['Charge over-current', '42', '0 packs verified'],
    ['Name', 'Edited', '1 pack verified'],
  ])(
    'setting %s of the profile to %s leaves %s',
    async (label, text, expectedTitle) => {
      await startAfterTransfer();
      await pressButton('Next pack');
      await openTab('Profiles');
      await pressButton(PROFILE_NAME);

      await typeText(label, text);
      await pressButton('Save');
      await openTab('Devices');

      expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    },
  );

  test('ends with Finish, after which a pack opens Live Status', async () => {
    const secondBoard = createSecondBoard();
    await startAfterTransfer({ otherBoards: [secondBoard] });
    await returnToScan();

    await pressButton('Finish');
    await pressButton(secondBoard.name);

    expect(await waitForText('Save Snapshot')).toBeOnTheScreen();
  });

  test('the last result shares one record of all packs', async () => {
    const app = await startAfterTwoPacks();

    await shareRecord();

    expect(getSharedFile(app).text).toContain('Summary of 2 packs');
  });

  test('logs selected under Transfers are shared as one record', async () => {
    const app = await startAfterTwoPacks();
    await app.restart();
    await openTab('Transfers');

    await pressButton('Select');
    await pressRole('checkbox', app.board.name);
    await pressRole('checkbox', app.secondBoard.name);
    await pressButton('Share record (2)');
    await pressButton('Share PDF');

    expect(getSharedFile(app).text).toContain('Summary of 2 packs');
  });
});
