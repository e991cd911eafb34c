import { screen } from '@testing-library/react-native';
import { ErrorCode } from '../../src/domain/errors';
import {
  CONFIRMATION_LABEL,
  STORAGE_ERROR,
  advanceTime,
  completeTransfer,
  confirmAndSend,
  connectBoard,
  doubleTapButton,
  getButton,
  navigateToTab,
  openReview,
  pressButton,
  pressRole,
  readLogs,
  startAfterFailedTransfer,
  startInReview,
  swipeBack,
  waitForReview,
  waitForText,
} from '../support/app';
import {
  JbdRegister,
  countJbdPolls,
  createSecondBoard,
} from '../support/boards';

const PARTIAL_TITLE = 'The device may hold partial settings';

async function startSending(options) {
  const app = await startInReview(options);
  await confirmAndSend();
  await waitForText('Sending');
  return app;
}

describe('a running transfer', () => {
  test('shows a progress bar', async () => {
    await startSending();

    expect(
      screen.getByRole('progressbar', { name: 'Transfer progress' }),
    ).toBeOnTheScreen();
  });

  test('is sent once after a double tap', async () => {
    const app = await startInReview();
    await pressRole('checkbox', CONFIRMATION_LABEL);

    await doubleTapButton('Send');
    await waitForText('Success');

    expect(await readLogs(app)).toHaveLength(1);
  });

  test.each([
    ['Success', null],
    ['Failed', 'disconnect'],
  ])('keeps the screen awake until %s', async (resultTitle, faultType) => {
    const { board, keepAwake } = await startSending();
    expect(keepAwake.isActive).toBe(true);

    board.setFault(faultType);
    await waitForText(resultTitle);

    expect(keepAwake.isActive).toBe(false);
  });

  test.each([
    ['Success', 'success', null],
    ['Failed', 'error', 'disconnect'],
  ])(
    'signals %s with the %s haptic',
    async (resultTitle, expectedType, faultType) => {
      const { board, haptics } = await startSending();

      board.setFault(faultType);
      await waitForText(resultTitle);

      expect(haptics.triggeredTypes.at(-1)).toBe(expectedType);
    },
  );

  test('pauses polling', async () => {
    const { board } = await startSending();

    board.clearRequests();
    await waitForText('Verifying');

    expect(countJbdPolls(board)).toBe(0);
  });

  test.each([
    ['the back button', () => pressButton('Back')],
    ['the native swipe', swipeBack],
  ])('blocks %s', async (_, leaveScreen) => {
    await startSending();

    await leaveScreen();

    expect(
      screen.getByText('Wait until the transfer has finished'),
    ).toBeOnTheScreen();
    expect(await waitForText('Success')).toBeOnTheScreen();
  });
});

describe('nothing is written', () => {
  test('if the board changed since the diff', async () => {
    const { board } = await startInReview();
    board.setRegister(JbdRegister.CELL_OVER_VOLTAGE, 3700);

    await confirmAndSend();

    expect(
      await waitForText('The device changed since you reviewed it'),
    ).toBeOnTheScreen();
    expect(board.parameterWrites).toEqual([]);
  });

  test('if the backup cannot be stored', async () => {
    const { board, database } = await startInReview();
    database.setWriteFailure(true);

    await confirmAndSend();
    await advanceTime(10000);

    expect(screen.getByText(STORAGE_ERROR)).toBeOnTheScreen();
    expect(board.parameterWrites).toEqual([]);
  });
});

describe('a failed transfer', () => {
  test.each([
    ['noReply', 'Device did not respond'],
    ['refusal', 'The device refused'],
    ['notStored', /Cell over-voltage is 3\.750 V instead of 3\.650 V/],
    ['disconnect', 'Connection lost'],
  ])(
    'by %s gives the reason and the partial-settings notice',
    async (faultType, expectedReason) => {
      await startAfterFailedTransfer(faultType);

      expect(screen.getByText(expectedReason)).toBeOnTheScreen();
      expect(screen.getByText(PARTIAL_TITLE)).toBeOnTheScreen();
    },
  );

  test('is no longer noted on Live Status after a re-send', async () => {
    await startAfterFailedTransfer('disconnect');

    await pressButton('Reconnect and re-send');
    await waitForReview();
    await completeTransfer();
    await pressButton('Back');

    expect(screen.queryByText(PARTIAL_TITLE)).not.toBeOnTheScreen();
  });

  test('leaves Reconnect on Live Status after a cancelled re-send from its log', async () => {
    const { board } = await startAfterFailedTransfer('disconnect');
    board.setConnectable(false);
    await pressButton('Back');
    await pressButton('View transfer');
    await pressButton('Review and re-send');

    await pressButton('Cancel');
    await pressButton('Back');

    expect(getButton('Reconnect')).toBeOnTheScreen();
  });
});

describe('after the app is killed before the save', () => {
  /** The board holds every new value, and never receives the frame that saves them. */
  async function startAfterKill(options) {
    const app = await startSending(options);
    const unsubscribe = app.board.onRequest(({ register }) => {
      if (register === JbdRegister.EXIT_FACTORY_MODE) {
        app.board.setFault('noReply');
      }
    });
    await waitForText(/^(\d+) of \1$/);
    await app.restart();
    unsubscribe();
    app.board.setFault(null);
    return app;
  }

  test('the next start shows the notice', async () => {
    await startAfterKill();

    expect(screen.getByText(new RegExp(PARTIAL_TITLE))).toBeOnTheScreen();
  });

  test('the next start marks the log as failed', async () => {
    const app = await startAfterKill();

    expect(await readLogs(app)).toMatchObject([
      { state: 'failed', error: ErrorCode.APP_TERMINATED },
    ]);
  });

  test('Live Status of that device shows the notice', async () => {
    const { board } = await startAfterKill();

    await connectBoard(board);

    expect(screen.getByText(PARTIAL_TITLE)).toBeOnTheScreen();
  });

  test('a later transfer to that device removes the notice from Devices', async () => {
    const { board } = await startAfterKill();
    await connectBoard(board);
    await openReview();

    await completeTransfer();
    await navigateToTab('Devices');

    expect(screen.queryByText(new RegExp(PARTIAL_TITLE))).not.toBeOnTheScreen();
  });

  test('a later transfer to another device leaves the notice', async () => {
    const secondBoard = createSecondBoard();
    await startAfterKill({ otherBoards: [secondBoard] });
    await connectBoard(secondBoard);
    await openReview();

    await completeTransfer();
    await navigateToTab('Devices');

    expect(screen.getByText(new RegExp(PARTIAL_TITLE))).toBeOnTheScreen();
  });

  test('a re-send saves although its diff is empty', async () => {
    const app = await startAfterKill();
    const getSavedLimitMv = () =>
      app.board.getSavedRegisters()[JbdRegister.CELL_OVER_VOLTAGE];
    await pressButton('View transfer');
    await pressButton('Review and re-send');
    await waitForText(/^Every value matches/);
    expect(getSavedLimitMv()).toBe(3750);

    await completeTransfer();

    expect(getSavedLimitMv()).toBe(3650);
  });
});
