import { screen } from '@testing-library/react-native';
import { createJbdBoard } from '../../dev/simulator';
import {
  completeTransfer,
  confirmAndSend,
  connectBoard,
  deleteProfile,
  getAccessibleGroup,
  getButton,
  listTexts,
  navigateToTab,
  openLog,
  openReview,
  openTab,
  pressButton,
  PROFILE_NAME,
  startAfterFailedTransfer,
  startAfterTransfer,
  startConnected,
  waitForReview,
  waitForText,
} from '../support/app';
import { createSecondBoard, listWriteRequests } from '../support/boards';

const RESTORE_LABEL = 'Restore previous settings';

async function restoreSettings() {
  await pressButton(RESTORE_LABEL);
  await waitForReview();
  await completeTransfer();
}

describe('Transfers', () => {
  test('an open tab shows a new attempt', async () => {
    const { board } = await startConnected();
    await navigateToTab('Transfers');
    expect(screen.getByText('No transfers yet')).toBeOnTheScreen();
    await openTab('Devices');
    await pressButton(board.name);

    await openReview();
    await completeTransfer();
    await navigateToTab('Transfers');

    expect(getButton(board.name)).toHaveTextContent(
      new RegExp(`Success.*${PROFILE_NAME}`),
    );
  });

  test('lists every attempt, the newest first', async () => {
    await startAfterFailedTransfer('refusal');
    await pressButton('Review and re-send');
    await waitForReview();
    await completeTransfer();

    await navigateToTab('Transfers');

    expect(listTexts(/^(Success|Failed)$/)).toEqual(['Success', 'Failed']);
  });

  test('the detail keeps its values after the profile is deleted', async () => {
    const { board } = await startAfterTransfer();
    await navigateToTab('Profiles');
    await deleteProfile();

    await openLog(board);

    expect(screen.getByText(/^deleted profile/)).toBeOnTheScreen();
    expect(
      getAccessibleGroup('Before 3.750 V · requested 3.650 V'),
    ).toHaveTextContent(/^Cell over-voltage.*3\.650 VChanged$/);
  });

  test('the detail shows the counters that the save cleared', async () => {
    const { board } = await startAfterTransfer();

    await openLog(board);

    expect(getAccessibleGroup('Restarts')).toHaveTextContent(/5$/);
  });
});

describe('restore', () => {
  const FACTORY_REGISTERS = createJbdBoard().getRegisters();

  test('from the result returns every register to its previous value', async () => {
    const { board } = await startAfterTransfer();

    await restoreSettings();

    expect(board.getSavedRegisters()).toEqual(FACTORY_REGISTERS);
  });

  test('after a dropped link reconnects first', async () => {
    const { board } = await startAfterFailedTransfer('disconnect');

    await restoreSettings();

    expect(board.getRegisters()).toEqual(FACTORY_REGISTERS);
  });

  test('that failed can be re-sent from its log', async () => {
    const app = await startAfterTransfer();
    await pressButton(RESTORE_LABEL);
    await waitForReview();
    app.board.setFault('refusal');
    await confirmAndSend();
    await waitForText('Failed');
    app.board.setFault(null);
    await app.restart();
    await openTab('Transfers');
    await pressButton('Failed');

    await pressButton('Review and re-send');
    await waitForReview();
    await completeTransfer();

    expect(app.board.getSavedRegisters()).toEqual(FACTORY_REGISTERS);
  });

  test('offers its own reversal as an undo', async () => {
    await startAfterTransfer();

    await restoreSettings();

    expect(getButton('Undo this restore')).toBeOnTheScreen();
  });

  test('from the log writes to the device of the log, not to the connected one', async () => {
    const secondBoard = createSecondBoard();
    const { board } = await startAfterTransfer({ otherBoards: [secondBoard] });
    await navigateToTab('Devices');
    await connectBoard(secondBoard);
    await openLog(board);

    await restoreSettings();

    expect(board.getSavedRegisters()).toEqual(FACTORY_REGISTERS);
    expect(listWriteRequests(secondBoard)).toEqual([]);
  });
});
