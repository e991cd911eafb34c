import { screen } from '@testing-library/react-native';
import {
  createDalyBoard,
  createJbdBoard,
  createJkBoard,
} from '../../dev/simulator';
import {
  advanceTime,
  completeTransfer,
  CONFIRMATION_LABEL,
  doubleTapButton,
  getButton,
  getSharedFile,
  pressButton,
  pressRole,
  shareRecord,
  simulateEvent,
  startInConnectedEditor,
  startInReview,
  typeText,
  waitForReview,
  waitForText,
} from '../support/app';
import { JbdRegister, listWriteRequests } from '../support/boards';
import { buildProfile } from '../support/buildProfile';

function createProfileOptions(overrides) {
  return { profiles: [buildProfile(overrides)] };
}

function getConfirmation() {
  return screen.getByRole('checkbox', { name: CONFIRMATION_LABEL });
}

describe('diff', () => {
  test('lowering charge over-temperature from 70 to 45 °C moves its release to 40 °C', async () => {
    await startInReview();

    expect(
      screen.getByLabelText('Charge over-temp. release from 60 °C to 40 °C'),
    ).toBeOnTheScreen();
  });

  test('the release that moved is saved on the board', async () => {
    const { board } = await startInReview();

    await completeTransfer();

    const releaseDecikelvin =
      board.getSavedRegisters()[JbdRegister.CHARGE_OVER_TEMPERATURE_RELEASE];
    expect(releaseDecikelvin).toBe(2731 + 400);
  });

  test.each([
    [/^This will stop discharging/, { dischargeOverCurrentA: 10 }],
    [/^The charge limit goes up/, { chargeOverCurrentA: 80 }],
    [/clears the board’s protection counters/, {}],
  ])('warns %s', async (expectedWarning, params) => {
    await startInReview(createProfileOptions({ params }));

    expect(screen.queryAllByText(expectedWarning)).not.toHaveLength(0);
  });

  test('a failed read can be retried', async () => {
    const { board } = await startInConnectedEditor();
    board.setFault('noReply');
    await pressButton('Transfer');
    await waitForText('Device did not respond');

    board.setFault(null);
    await pressButton('Try again');

    expect(await waitForText(CONFIRMATION_LABEL)).toBeOnTheScreen();
  });
});

describe('refusals', () => {
  const EXCESSIVE_CURRENT = createProfileOptions({
    params: { chargeOverCurrentA: 400 },
  });

  test('an NMC profile is refused for an LFP pack', async () => {
    await startInReview(createProfileOptions({ chemistry: 'NMC' }));

    expect(screen.getByText('Not safe for LFP cells')).toBeOnTheScreen();
    expect(screen.queryByText('Send')).not.toBeOnTheScreen();
  });

  test('400 A is refused with the limit of the register, before any write', async () => {
    const { board } = await startInReview(EXCESSIVE_CURRENT);

    expect(screen.getByText(/to 327\.67 A, not 400 A/)).toBeOnTheScreen();
    expect(board.parameterWrites).toEqual([]);
  });

  test('a refused value can be corrected and transferred', async () => {
    await startInReview(EXCESSIVE_CURRENT);

    await pressButton('Edit profile');
    await typeText('Charge over-current', '40');
    await pressButton('Transfer');
    await waitForReview();

    expect(
      screen.getByLabelText('Charge over-current from 60 A to 40 A'),
    ).toBeOnTheScreen();
  });

  test('an invalid profile is refused', async () => {
    await startInReview(
      createProfileOptions({ params: { shortCircuitA: null } }),
    );

    expect(screen.getByText('The profile is not valid')).toBeOnTheScreen();
  });

  test.each([
    ['Daly', createDalyBoard],
    ['JK02_24S', () => createJkBoard({ variant: 'JK02_24S' })],
  ])(
    'a %s board is read-only and receives no write frame',
    async (_, createBoard) => {
      const { board } = await startInReview({ board: createBoard() });

      expect(
        screen.getByText('This board is read-only in Cellwright'),
      ).toBeOnTheScreen();
      expect(listWriteRequests(board)).toEqual([]);
    },
  );
});

describe('unsupported parameters', () => {
  test('are refused by name', async () => {
    await startInReview({ board: createJkBoard() });

    expect(
      screen.getByText(/^Cellwright cannot set: .*Short circuit/),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Send')).not.toBeOnTheScreen();
  });

  test('are left out once after a double tap', async () => {
    await startInReview({ board: createJkBoard() });

    await doubleTapButton(/^Leave out/);

    expect(screen.getByText(/Short circuit/)).not.toHaveTextContent(
      /Short circuit.*Short circuit/,
    );
  });

  describe('that the user leaves out', () => {
    const OMITTED_LABELS = /Pack over-voltage, .*Short circuit/;

    async function startAfterOmitting() {
      const app = await startInReview({
        board: createJkBoard({ settingsPasscode: '' }),
      });
      await pressButton(/^Leave out/);
      return app;
    }

    test('are listed in the diff', async () => {
      await startAfterOmitting();

      expect(screen.getByText(OMITTED_LABELS)).toBeOnTheScreen();
    });

    test('are listed in the result', async () => {
      await startAfterOmitting();

      await completeTransfer();

      expect(screen.getByText(OMITTED_LABELS)).toBeOnTheScreen();
    });

    test('are listed in the record', async () => {
      const app = await startAfterOmitting();
      await completeTransfer();

      await shareRecord();

      expect(getSharedFile(app).text).toMatch(OMITTED_LABELS);
    });
  });
});

describe('confirmation', () => {
  test('a chemistry mismatch needs its own', async () => {
    await startInReview({
      board: createJbdBoard({ pack: { chemistry: 'NMC' } }),
    });
    await pressRole('checkbox', CONFIRMATION_LABEL);
    expect(getButton('Send')).toBeDisabled();

    await pressRole('checkbox', 'I checked that the cells are LFP');

    expect(getButton('Send')).toBeEnabled();
  });

  test('is cleared by a reconnect', async () => {
    const { board } = await startInReview();
    await pressRole('checkbox', CONFIRMATION_LABEL);

    await simulateEvent(board.dropLink);
    await pressButton('Reconnect');
    await waitForReview();

    expect(getConfirmation()).not.toBeChecked();
  });

  test('is cleared by an edit', async () => {
    await startInConnectedEditor();
    await pressButton('Transfer');
    await waitForReview();
    await pressRole('checkbox', CONFIRMATION_LABEL);

    await pressButton('Back');
    await typeText('Charge over-current', '40');
    await pressButton('Transfer');
    await waitForReview();

    expect(getConfirmation()).not.toBeChecked();
  });
});

describe('a load above the new limit that starts during the review', () => {
  beforeEach(async () => {
    const { board } = await startInReview();
    await pressRole('checkbox', CONFIRMATION_LABEL);
    board.pack.update({ currentA: -105 });
    await advanceTime(2000);
  });

  test('adds the trip warning', () => {
    expect(screen.getByText('This will stop discharging.')).toBeOnTheScreen();
  });

  test('clears the confirmation', () => {
    expect(getButton('Send')).toBeDisabled();
  });
});
