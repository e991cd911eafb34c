import { screen } from '@testing-library/react-native';
import { createJbdBoard } from '../../dev/simulator';
import { createSnapshot } from '../../src/domain/status/snapshot';
import {
  STORAGE_ERROR,
  connectBoard,
  getButton,
  getField,
  getSharedFile,
  navigateToTab,
  openTab,
  pressButton,
  pressRole,
  scrollToListEnd,
  startApp,
  startConnected,
  typeText,
  waitForText,
} from '../support/app';
import { buildStatus } from '../support/buildStatus';

async function startInSnapshot() {
  const app = await startConnected();
  await pressButton('Save Snapshot');
  await pressButton(/^Today/);
  return app;
}

async function saveNote(note) {
  await pressButton('Edit note');
  await typeText('Note', note);
  await pressButton('Save');
}

/** Snapshot n has the note "Visit n" and is n minutes old. */
function buildSnapshots(snapshotCount) {
  return Array.from({ length: snapshotCount }, (_, index) =>
    createSnapshot(
      'device-1',
      { timeMs: Date.now() - (index + 1) * 60000, status: buildStatus() },
      `Visit ${index + 1}`,
    ),
  );
}

describe('list', () => {
  test('an open Snapshots tab shows a new snapshot under its device', async () => {
    const board = createJbdBoard();
    await startApp({ boards: [board] });
    await openTab('Snapshots');
    expect(screen.getByText('No snapshots yet')).toBeOnTheScreen();
    await openTab('Devices');
    await connectBoard(board);

    await pressButton('Save Snapshot');
    await navigateToTab('Snapshots');

    expect(screen.getByRole('heading', { name: board.name })).toBeOnTheScreen();
    expect(screen.getByText('82 % · 53.1 V · −12.4 A')).toBeOnTheScreen();
  });

  test('the tab shows the three latest snapshots of a device', async () => {
    await startApp({ snapshots: buildSnapshots(4) });

    await openTab('Snapshots');

    expect(screen.getAllByText(/Visit [123]$/)).toHaveLength(3);
    expect(screen.queryByText(/Visit 4$/)).not.toBeOnTheScreen();
  });

  test('scrolling loads the snapshots beyond the first page', async () => {
    await startApp({ snapshots: buildSnapshots(31) });
    await openTab('Snapshots');
    await pressButton('Show all 31');
    expect(screen.queryByText(/Visit 31$/)).not.toBeOnTheScreen();

    await scrollToListEnd();

    expect(await waitForText(/Visit 31$/)).toBeOnTheScreen();
  });

  test('a failed save stays on Live Status with an error', async () => {
    const app = await startConnected();
    app.database.setWriteFailure(true);

    await pressButton('Save Snapshot');

    expect(screen.getByText(STORAGE_ERROR)).toBeOnTheScreen();
    expect(getButton('Save Snapshot')).toBeEnabled();
  });
});

describe('detail', () => {
  test('a saved note appears in the list', async () => {
    await startInSnapshot();

    await saveNote('Before the repair');
    await pressButton('Back');

    expect(getButton(/^Today/)).toHaveTextContent(/Before the repair/);
  });

  test('a note stays in its field when the database write fails', async () => {
    const app = await startInSnapshot();
    app.database.setWriteFailure(true);

    await saveNote('Before the repair');

    expect(screen.getByText(STORAGE_ERROR)).toBeOnTheScreen();
    expect(getField('Note')).toHaveDisplayValue('Before the repair');
  });

  test('Share as JSON holds the readings and the note', async () => {
    const app = await startInSnapshot();
    await saveNote('Before the repair');

    await pressButton('Share');
    await pressRole('menuitem', 'JSON');

    expect(JSON.parse(getSharedFile(app).text)).toMatchObject({
      deviceId: app.board.id,
      socPct: 82,
      packVoltageV: 53.1,
      note: 'Before the repair',
    });
  });

  test('Delete removes the snapshot after a confirmation', async () => {
    await startInSnapshot();

    await pressButton('Delete snapshot');
    await pressButton('Delete');

    expect(screen.getByText('No snapshots yet')).toBeOnTheScreen();
  });
});
