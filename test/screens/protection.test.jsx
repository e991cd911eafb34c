import { screen } from '@testing-library/react-native';
import { createJkBoard } from '../../dev/simulator';
import {
  PROFILE_NAME,
  completeTransfer,
  getAccessibleGroup,
  pressButton,
  pressRole,
  simulateEvent,
  startConnected,
  waitForReview,
  waitForText,
} from '../support/app';
import { JbdRegister } from '../support/boards';

const COMPARE_LABEL = 'Compare with a profile';

async function startInProtection(options) {
  const app = await startConnected(options);
  await pressButton('Protection');
  await waitForText(COMPARE_LABEL);
  return app;
}

async function compareWithProfile() {
  await pressButton(COMPARE_LABEL);
  await pressRole('menuitem', PROFILE_NAME);
}

test('a row shows parameter, group, value and unit', async () => {
  await startInProtection();

  expect(getAccessibleGroup('3.750 V')).toHaveTextContent(
    /Over-voltage.*Cell voltage/,
  );
});

test('a parameter that the board lacks says so', async () => {
  await startInProtection({ board: createJkBoard() });

  expect(getAccessibleGroup('Short circuit')).toHaveTextContent(
    /Not on this board/,
  );
});

test('a comparison marks only the rows that differ', async () => {
  await startInProtection();

  await compareWithProfile();

  expect(getAccessibleGroup('3.750 V')).toHaveTextContent(/Profile: 3\.650 V/);
  expect(getAccessibleGroup('Protection delay')).not.toHaveTextContent(
    /Profile/,
  );
});

test('no value differs after a transfer of the compared profile', async () => {
  await startInProtection();
  await compareWithProfile();
  await pressButton('Transfer');
  await waitForReview();
  await completeTransfer();

  await pressButton('Back');

  expect(screen.queryByText('3.750 V')).not.toBeOnTheScreen();
  expect(await waitForText('No value differs')).toBeOnTheScreen();
});

test('a failed read can be retried', async () => {
  const { board } = await startConnected();
  board.setFault('noReply');
  await pressButton('Protection');
  await waitForText('Device did not respond');

  board.setFault(null);
  await pressButton('Try again');

  expect(await waitForText('3.750 V')).toBeOnTheScreen();
});

test('the values are read again after a reconnect', async () => {
  const { board } = await startInProtection();
  await simulateEvent(board.dropLink);
  board.setRegister(JbdRegister.CELL_OVER_VOLTAGE, 3710);

  await pressButton('Reconnect');

  expect(await waitForText('3.710 V')).toBeOnTheScreen();
});
