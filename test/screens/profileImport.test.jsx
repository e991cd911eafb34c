import { screen } from '@testing-library/react-native';
import { serializeProfile } from '../../src/domain/profile/profileFile';
import {
  STORAGE_ERROR,
  getAccessibleGroup,
  getButton,
  importFile,
  pressButton,
  startInLibrary,
} from '../support/app';
import { buildProfile } from '../support/buildProfile';

function createFileText(overrides) {
  return serializeProfile(buildProfile({ name: 'Imported', ...overrides }));
}

async function startInImport(content) {
  const app = await startInLibrary({ profiles: [] });
  await importFile(app, content);
  return app;
}

test('previews the values before it saves', async () => {
  const app = await startInImport(createFileText());

  expect(screen.getByText('3.650 V')).toBeOnTheScreen();
  expect(await app.profileRepository.listAll()).toEqual([]);
});

test('warns of a risky value without blocking', async () => {
  await startInImport(createFileText({ params: { cellOverVoltV: 3.8 } }));

  expect(screen.getByText(/LFP cells can be overcharged/)).toBeOnTheScreen();
  expect(getButton('Save profile')).toBeEnabled();
});

test('names a misspelled key as unknown and its field as missing', async () => {
  await startInImport(createFileText().replace('capacityAh', 'capacityAH'));

  expect(screen.getByText('capacityAH')).toBeOnTheScreen();
  expect(getAccessibleGroup('Capacity (capacityAh)')).toHaveTextContent(
    /Missing from the file/,
  );
});

test.each([
  ['The file is empty', ''],
  ['The file is too large', ' '.repeat(256 * 1024 + 1)],
  ['The file is not UTF-8 text', [0xff, 0xfe, 0x7b, 0x00]],
  ['The JSON is broken at line 2, column 1.', '{\n]'],
])('says: %s', async (expectedText, content) => {
  await startInImport(content);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('accepts another file after an unreadable one', async () => {
  const app = await startInImport('');
  app.files.setNextPick({
    name: 'other.json',
    bytes: Buffer.from(createFileText()),
  });

  await pressButton('Choose another file');
  await pressButton('Save profile');

  expect(getButton('Imported')).toBeOnTheScreen();
});

test('stays in the library when the picker is cancelled', async () => {
  const app = await startInLibrary();
  app.files.setNextPick(null);

  await pressButton('Import');

  expect(getButton('Import')).toBeEnabled();
});

test('keeps the preview when the database write fails', async () => {
  const app = await startInImport(createFileText());
  app.database.setWriteFailure(true);

  await pressButton('Save profile');

  expect(screen.getByText(STORAGE_ERROR)).toBeOnTheScreen();
  expect(getButton('Save profile')).toBeEnabled();
});
