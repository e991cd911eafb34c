import { fireEvent, screen } from '@testing-library/react-native';
import { createDalyBoard } from '../../dev/simulator';
import {
  advanceTime,
  getButton,
  getField,
  openTab,
  pressButton,
  readConfig,
  simulateEvent,
  startConnected,
  typeText,
  waitForText,
} from '../support/app';

async function startAfterReadConfig(options) {
  const app = await startConnected({ profiles: [], ...options });
  await readConfig();
  return app;
}

test('the editor opens with the values of the board', async () => {
  await startAfterReadConfig();

  expect(getField('Cell over-voltage')).toHaveDisplayValue('3.75');
});

test('the editor says that the chemistry is inferred', async () => {
  await startAfterReadConfig();

  expect(
    screen.getByText(/^The chemistry, LFP, is inferred/),
  ).toBeOnTheScreen();
});

test('an edit survives a restart', async () => {
  const app = await startAfterReadConfig();
  await typeText('Charge over-current', '42');
  await pressButton('Save');

  await app.restart();
  await openTab('Profiles');
  await pressButton(app.board.name);

  expect(getField('Charge over-current')).toHaveDisplayValue('42');
});

test('saving an edit writes no parameter', async () => {
  const app = await startAfterReadConfig();

  await typeText('Charge over-current', '42');
  await pressButton('Save');
  await advanceTime(10000);

  expect(app.board.parameterWrites).toEqual([]);
});

test('the unedited profile changes nothing on its board', async () => {
  await startAfterReadConfig();

  await pressButton('Transfer');

  expect(await waitForText('This device already matches')).toBeOnTheScreen();
});

test('a second read is saved as a numbered copy', async () => {
  const { board } = await startAfterReadConfig();
  await pressButton('Back');

  await readConfig();

  expect(getField('Name')).toHaveDisplayValue(`${board.name} (2)`);
});

test('a second tap during the read saves no second profile', async () => {
  const app = await startConnected({ profiles: [] });
  await pressButton('Read Config');

  await readConfig();
  await advanceTime(10000);

  expect(await app.profileRepository.listAll()).toHaveLength(1);
});

test('a value that the board lacks stays empty', async () => {
  await startAfterReadConfig({ board: createDalyBoard() });

  expect(getField('Short circuit')).toHaveDisplayValue('');
});

test('one tap fills the values that the board lacks', async () => {
  await startAfterReadConfig({ board: createDalyBoard() });
  const [fillButton] = screen.getAllByText(/^Fill empty fields/);

  await simulateEvent(() => fireEvent.press(fillButton));

  expect(getButton('Save')).toBeEnabled();
});

test('a failed read shows the cause and saves nothing', async () => {
  const app = await startConnected({ profiles: [] });
  app.board.setFault('noReply');

  await pressButton('Read Config');

  expect(await waitForText(/^Device did not respond/)).toBeOnTheScreen();
  expect(await app.profileRepository.listAll()).toEqual([]);
});

test('Disconnect during the read is reported as cancelled, not as a lost link', async () => {
  await startConnected({ profiles: [] });
  await pressButton('Read Config');

  await pressButton('Disconnect');

  expect(await waitForText(/^Connection cancelled/)).toBeOnTheScreen();
});
