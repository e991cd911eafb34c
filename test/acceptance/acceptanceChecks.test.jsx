import { screen } from '@testing-library/react-native';
import { createJbdBoard } from '../../dev/simulator';
import { serializeProfile } from '../../src/domain/profile/profileFile';
import {
  PROFILE_NAME,
  advanceTime,
  countCellBars,
  chooseProfileAction,
  completeTransfer,
  deleteProfile,
  fillRequiredFields,
  getButton,
  getSharedFile,
  importFile,
  installApp,
  navigateToTab,
  openTab,
  pressButton,
  pressRole,
  readLogs,
  startAfterTransfer,
  startApp,
  startConnected,
  startInEditor,
  startInLibrary,
  startInReview,
  typeText,
} from '../support/app';
import { JbdRegister, listWriteRequests } from '../support/boards';
import { buildProfile } from '../support/buildProfile';

test('1. Empty start', async () => {
  await startApp();

  await openTab('Profiles');

  expect(
    screen.getByText('No profiles yet. Create one or import a file.'),
  ).toBeOnTheScreen();
  expect(getButton('New')).toBeEnabled();
  expect(getButton('Import')).toBeEnabled();
});

test('2. Profile creation', async () => {
  const app = await startInLibrary({ profiles: [] });
  await pressButton('New');
  await pressRole('radio', 'LFP');
  await typeText('Cells in series', '16');
  await fillRequiredFields('Garage');

  await pressButton('Save');
  expect(getButton('Garage')).toHaveTextContent(/LFP.*16 cells/);

  await app.restart();
  await openTab('Profiles');
  expect(getButton('Garage')).toHaveTextContent(/LFP.*16 cells/);
});

test('3. Ordering validation', async () => {
  await startInEditor();

  await typeText('Cell over-voltage', '3.40');
  await typeText('Cell over-voltage release', '3.50');

  expect(
    screen.getByText('Must be below the over-voltage limit, 3.40 V'),
  ).toBeOnTheScreen();
  expect(getButton('Save')).toBeDisabled();
});

test('4. Permission denied', async () => {
  const app = await installApp();
  app.permissions.setStatus('denied');

  await app.start();
  await pressButton('Open settings');

  expect(
    screen.getByText(/^Cellwright uses Bluetooth to find/),
  ).toBeOnTheScreen();
  expect(app.permissions.openSettingsCount).toBe(1);
});

test('5. Live status', async () => {
  const pack = { socPct: 82, packVoltageV: 53.1, cellCount: 16 };

  await startConnected({ board: createJbdBoard({ pack }) });

  expect(screen.getByLabelText('State of charge 82 %')).toHaveTextContent(
    /82 %/,
  );
  expect(screen.getByText('53.1 V')).toBeOnTheScreen();
  expect(countCellBars()).toBe(16);
});

test('6. Stale banner', async () => {
  const { board } = await startConnected();

  board.setFault('noReply');
  await advanceTime(6000);

  expect(screen.getByText('Readings are stale')).toBeOnTheScreen();
});

test('7. Successful transfer', async () => {
  const app = await startInReview();
  expect(
    screen.getByLabelText('Cell over-voltage from 3.750 V to 3.650 V'),
  ).toBeOnTheScreen();
  expect(getButton('Send')).toBeDisabled();

  await completeTransfer();

  expect(await readLogs(app)).toMatchObject([
    { state: 'success', readBackValues: { cellOverVoltV: 3.65 } },
  ]);
  expect(app.board.getSavedRegisters()[JbdRegister.CELL_OVER_VOLTAGE]).toBe(
    3650,
  );
});

test('8. Cell-count mismatch', async () => {
  const board = createJbdBoard({ pack: { cellCount: 15 } });

  await startInReview({ board });

  expect(
    screen.getByText(/^The profile is for 16 cells, but the device has 15/),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Send')).not.toBeOnTheScreen();
  expect(listWriteRequests(board)).toEqual([]);
});

test('9. Export and import', async () => {
  const app = await startInLibrary();
  await chooseProfileAction('Export');

  await importFile(app, getSharedFile(app).text);
  await pressButton('Save profile');

  const { params } = buildProfile();
  expect(getButton(`${PROFILE_NAME} (2)`)).toBeOnTheScreen();
  expect(await app.profileRepository.listAll()).toMatchObject([
    { params },
    { params },
  ]);
});

test('10. Bad import', async () => {
  const app = await startInLibrary({ profiles: [] });

  await importFile(app, serializeProfile({ ...buildProfile(), cellCount: 40 }));

  expect(screen.getByText('This file cannot be imported')).toBeOnTheScreen();
  expect(screen.getByText('Cells in series (cellCount)')).toBeOnTheScreen();
  expect(screen.queryByText('Save profile')).not.toBeOnTheScreen();
});

test('11. Snapshot', async () => {
  const listReadings = () =>
    screen
      .getAllByLabelText(/^(State of charge|Cell \d+,)/)
      .map(({ props }) => props['aria-label']);
  const app = await startConnected();
  const liveReadings = listReadings();

  await pressButton('Save Snapshot');
  app.board.pack.update({ socPct: 60, packVoltageV: 52, currentA: 5 });
  await advanceTime(2000);
  await pressButton(/^Today/);
  expect(listReadings()).toEqual(liveReadings);
  expect(screen.getByText('53.1 V')).toBeOnTheScreen();
  expect(screen.getByText('−12.4 A')).toBeOnTheScreen();

  await pressButton('Share');
  await pressRole('menuitem', 'CSV');
  expect(getSharedFile(app)).toMatchObject({
    mimeType: 'text/csv',
    text: expect.stringContaining(',82,53.1,-12.4,'),
  });
});

test('12. Delete profile', async () => {
  await startAfterTransfer();
  await navigateToTab('Profiles');

  await deleteProfile();
  expect(screen.queryByText(PROFILE_NAME)).not.toBeOnTheScreen();

  await openTab('Transfers');
  expect(getButton(/^deleted profile/)).toHaveTextContent(/Success/);
});
