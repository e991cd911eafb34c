import { screen } from '@testing-library/react-native';
import {
  STORAGE_ERROR,
  advanceTime,
  getAccessibleGroup,
  getField,
  navigateToTab,
  openTab,
  pressButton,
  pressRole,
  startApp,
  startConnected,
  startInEditor,
  startInReview,
} from '../support/app';
import { countJbdPolls } from '../support/boards';

const FAHRENHEIT = { settings: { tempUnit: 'F' } };

test.each(['°F', '3 s'])('the choice %s survives a restart', async name => {
  const app = await startApp();
  await openTab('Settings');
  await pressRole('radio', name);

  await app.restart();
  await openTab('Settings');

  expect(screen.getByRole('radio', { name })).toBeChecked();
});

test('a failed write shows an error and keeps the stored choice', async () => {
  const app = await startApp();
  await openTab('Settings');
  app.settingsStorage.setWriteFailure(true);

  await pressRole('radio', '°F');

  expect(screen.getByText(STORAGE_ERROR)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: '°C' })).toBeChecked();
});

test.each([
  ['1 s', 12],
  ['3 s', 4],
])(
  'an interval of %s polls the connected board %d times in 12 s',
  async (name, expectedCount) => {
    const { board } = await startConnected();
    await navigateToTab('Settings');
    await pressRole('radio', name);
    await advanceTime(1000);

    board.clearRequests();
    await advanceTime(12000);

    expect(countJbdPolls(board)).toBe(expectedCount);
  },
);

test('About shows the version', async () => {
  await startApp();
  await openTab('Settings');

  await pressButton('About Cellwright');

  expect(screen.getByText(/^Version \d+\.\d+\.\d+$/)).toBeOnTheScreen();
});

describe('with °F', () => {
  test('Live Status shows no °C', async () => {
    await startConnected(FAHRENHEIT);

    expect(getAccessibleGroup('Max temp')).toHaveTextContent(/77\.0 °F/);
    expect(screen.queryAllByText(/°C/)).toHaveLength(0);
  });

  test('the diff is converted', async () => {
    await startInReview(FAHRENHEIT);

    expect(
      screen.getByLabelText('Charge over-temperature from 158 °F to 113 °F'),
    ).toBeOnTheScreen();
  });

  test('the editor takes °C and shows °F beside the field', async () => {
    await startInEditor(FAHRENHEIT);

    expect(getField('Charge over-temperature')).toHaveDisplayValue('45');
    expect(screen.getByText(/now 113 °F$/)).toBeOnTheScreen();
  });
});
