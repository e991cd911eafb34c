import { fireEvent, screen } from '@testing-library/react-native';
import { serializeProfile } from '../../src/domain/profile/profileFile';
import {
  FILE_WRITE_ERROR,
  PROFILE_NAME,
  chooseProfileAction,
  deleteProfile,
  getButton,
  getSharedFile,
  importFile,
  listTexts,
  pressButton,
  simulateEvent,
  startInLibrary,
  typeText,
} from '../support/app';
import { buildProfile } from '../support/buildProfile';

const RACK_PROFILES = [
  buildProfile({
    id: 'a',
    name: 'Rack 2 south',
    updatedAt: '2027-01-01T00:00:00.000Z',
  }),
  buildProfile({
    id: 'b',
    name: 'Rack 10 north',
    updatedAt: '2027-03-01T00:00:00.000Z',
  }),
  buildProfile({
    id: 'c',
    name: 'Rack 1 north',
    updatedAt: '2027-02-01T00:00:00.000Z',
  }),
];

describe('list', () => {
  test('a row shows chemistry, cell count and modified date', async () => {
    await startInLibrary();

    expect(getButton(PROFILE_NAME)).toHaveTextContent(
      /LFP.*16 cells · modified 14 Mar 2026/,
    );
  });

  test('a valid profile is marked', async () => {
    await startInLibrary();

    expect(screen.getByLabelText('Valid')).toBeOnTheScreen();
  });

  test('an invalid profile is marked', async () => {
    await startInLibrary({
      profiles: [buildProfile({ params: { shortCircuitA: null } })],
    });

    expect(screen.getByLabelText('Not valid')).toBeOnTheScreen();
  });

  test('starts with the newest profile first', async () => {
    await startInLibrary({ profiles: RACK_PROFILES });

    expect(listTexts(/^Rack/)).toEqual([
      'Rack 10 north',
      'Rack 1 north',
      'Rack 2 south',
    ]);
  });

  test('sorts by name with numbers in numeric order', async () => {
    await startInLibrary({ profiles: RACK_PROFILES });

    await pressButton('Newest first');

    expect(listTexts(/^Rack/)).toEqual([
      'Rack 1 north',
      'Rack 2 south',
      'Rack 10 north',
    ]);
  });

  test('search matches any part of a name in any letter case', async () => {
    await startInLibrary({ profiles: RACK_PROFILES });

    await typeText('Search by name', 'SOUTH');

    expect(listTexts(/^Rack/)).toEqual(['Rack 2 south']);
  });

  test('a search without a match can be cleared', async () => {
    await startInLibrary();
    await typeText('Search by name', 'west');

    await pressButton('Clear search');

    expect(getButton(PROFILE_NAME)).toBeOnTheScreen();
  });

  test('a search does not hide a profile that is added to an emptied library', async () => {
    const app = await startInLibrary();
    await typeText('Search by name', PROFILE_NAME);
    await deleteProfile();

    await importFile(app, serializeProfile(buildProfile({ name: 'Imported' })));
    await pressButton('Save profile');

    expect(getButton('Imported')).toBeOnTheScreen();
  });
});

describe('menu', () => {
  test('opens on a long press', async () => {
    await startInLibrary();
    const card = getButton(PROFILE_NAME);

    await simulateEvent(() => fireEvent(card, 'longPress'));

    expect(
      screen
        .getAllByRole('menuitem')
        .map(({ props }) => props.accessibilityLabel),
    ).toEqual(['Duplicate', 'Export', 'Share', 'Delete']);
  });

  test('Duplicate numbers each copy', async () => {
    await startInLibrary();

    await chooseProfileAction('Duplicate');
    await chooseProfileAction('Duplicate');

    expect(listTexts(new RegExp(PROFILE_NAME))).toEqual([
      `${PROFILE_NAME} (3)`,
      `${PROFILE_NAME} (2)`,
      PROFILE_NAME,
    ]);
  });

  test.each(['Export', 'Share'])(
    '%s writes the file and opens the share sheet',
    async actionName => {
      const app = await startInLibrary();

      await chooseProfileAction(actionName);

      expect(getSharedFile(app)).toMatchObject({
        mimeType: 'application/json',
        text: serializeProfile(buildProfile()),
      });
    },
  );

  test('Export reports a failed file write', async () => {
    const app = await startInLibrary();
    app.files.setWriteFailure(true);

    await chooseProfileAction('Export');

    expect(screen.getByText(FILE_WRITE_ERROR)).toBeOnTheScreen();
    expect(app.share.sharedFiles).toEqual([]);
  });

  test('Delete keeps the profile when it is cancelled', async () => {
    await startInLibrary();
    await chooseProfileAction('Delete');

    await pressButton('Cancel');

    expect(getButton(PROFILE_NAME)).toBeOnTheScreen();
  });
});
