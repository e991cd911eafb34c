import { screen } from '@testing-library/react-native';
import {
  PROFILE_NAME,
  STORAGE_ERROR,
  fillRequiredFields,
  getButton,
  getField,
  pressButton,
  pressRole,
  readStoredProfile,
  startConnected,
  startInConnectedEditor,
  startInEditor,
  startInLibrary,
  swipeBack,
  typeText,
} from '../support/app';
import { buildProfile } from '../support/buildProfile';

const DISCARD_TITLE = 'Discard your changes?';

async function startInNewProfile() {
  const app = await startInLibrary();
  await pressButton('New');
  return app;
}

describe('validation', () => {
  test('3,65 is stored as 3.65', async () => {
    const app = await startInEditor({
      profiles: [buildProfile({ params: { cellOverVoltV: 3.7 } })],
    });

    await typeText('Cell over-voltage', '3,65');
    await pressButton('Save');

    expect((await readStoredProfile(app)).params.cellOverVoltV).toBe(3.65);
  });

  // 0 is valid in this field, so text that was read as 0 would show no error.
  test.each([
    ['3,6,5', 'Must be a number'],
    ['', 'A value is required'],
  ])('%j is an error', async (text, expectedError) => {
    await startInEditor();

    await typeText('Charge under-temperature', text);

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(getButton('Save')).toBeDisabled();
  });

  test('correcting one field clears the error of another', async () => {
    await startInEditor();
    await typeText('Short circuit', '90');
    expect(getButton('Save')).toBeDisabled();

    await typeText('Discharge over-current', '80');

    expect(getButton('Save')).toBeEnabled();
  });

  test('a warning does not block Save', async () => {
    await startInEditor();

    await typeText('Charge under-temperature', '-5');

    expect(
      screen.getByText('Charging below 0 °C damages LFP cells'),
    ).toBeOnTheScreen();
    expect(getButton('Save')).toBeEnabled();
  });

  test('the name of another profile is an error in any letter case', async () => {
    await startInNewProfile();

    await typeText('Name', PROFILE_NAME.toUpperCase());

    expect(screen.getByText('Another profile has this name')).toBeOnTheScreen();
  });
});

describe('the template', () => {
  test('follows each change of chemistry', async () => {
    await startInNewProfile();

    await pressRole('radio', 'NMC');

    expect(getField('Cell over-voltage')).toHaveDisplayValue('4.20');

    await pressRole('radio', 'LTO');

    expect(getField('Cell over-voltage')).toHaveDisplayValue('2.70');
  });

  test('follows a cell count that is retyped key by key', async () => {
    await startInNewProfile();

    for (const text of ['1', '', '4']) {
      await typeText('Cells in series', text);
    }

    expect(getField('Pack over-voltage')).toHaveDisplayValue('14.6');
  });

  test('does not overwrite an edited value', async () => {
    await startInNewProfile();
    await typeText('Balance delta', '25');

    await pressRole('radio', 'NMC');

    expect(getField('Balance delta')).toHaveDisplayValue('25');
  });

  test('does not overwrite an edited value that equals another template’s', async () => {
    await startInNewProfile();
    await typeText('Balance delta', '10');

    await pressRole('radio', 'NMC');
    await pressRole('radio', 'LFP');

    expect(getField('Balance delta')).toHaveDisplayValue('10');
  });

  test('does not apply to a stored profile', async () => {
    await startInEditor();

    await pressRole('radio', 'NMC');

    expect(getField('Cell over-voltage')).toHaveDisplayValue('3.65');
  });

  test('fills the empty fields that it has a value for', async () => {
    await startInNewProfile();
    await typeText('Discharge over-current', '120');

    await pressButton('Fill empty fields from the template');

    expect(getField('Short circuit')).toHaveDisplayValue('600');
    expect(getField('Charge over-current')).toHaveDisplayValue('');
  });
});

describe('unsaved changes', () => {
  test.each([
    ['the back button', () => pressButton('Back')],
    ['the native swipe', swipeBack],
  ])('%s asks before it discards them', async (_, leaveScreen) => {
    await startInEditor();
    await typeText('Name', 'Edited');

    await leaveScreen();
    await pressButton('Discard');

    expect(getButton(PROFILE_NAME)).toBeOnTheScreen();
  });

  test('remain after Keep editing', async () => {
    await startInEditor();
    await typeText('Name', 'Edited');

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(getField('Name')).toHaveDisplayValue('Edited');
  });

  test('do not exist in an untouched new profile', async () => {
    await startInNewProfile();

    await pressButton('Back');

    expect(getButton('New')).toBeOnTheScreen();
  });

  test('remain when the database write fails', async () => {
    const app = await startInEditor();
    await typeText('Name', 'Edited');
    app.database.setWriteFailure(true);

    await pressButton('Save');

    expect(screen.getByText(STORAGE_ERROR)).toBeOnTheScreen();
    expect(getField('Name')).toHaveDisplayValue('Edited');
  });
});

describe('Transfer', () => {
  async function startAfterReturnFromTransfer() {
    const app = await startInConnectedEditor();
    await typeText('Name', 'Edited');
    await pressButton('Transfer');
    await pressButton('Back');
    return app;
  }

  test('is disabled without a device, with the reason', async () => {
    await startInEditor();

    expect(getButton('Transfer')).toBeDisabled();
    expect(screen.getByText(/^To transfer, connect/)).toBeOnTheScreen();
  });

  test('is disabled while a field is invalid', async () => {
    await startInConnectedEditor();

    await typeText('Capacity', '0');

    expect(getButton('Transfer')).toBeDisabled();
  });

  test('saves the profile, so leaving asks nothing', async () => {
    await startAfterReturnFromTransfer();

    await pressButton('Back');

    expect(getButton('Edited')).toBeOnTheScreen();
  });

  test('of a new profile, followed by Save, stores one profile', async () => {
    const app = await startConnected({ profiles: [] });
    await pressButton('Transfer a profile');
    await pressRole('menuitem', 'New profile');
    await fillRequiredFields('Garage');
    await pressButton('Transfer');
    await pressButton('Back');

    await pressButton('Save');

    expect(getButton('Transfer a profile')).toBeOnTheScreen();
    expect((await readStoredProfile(app)).name).toBe('Garage');
  });

  test('leaves later edits guarded', async () => {
    await startAfterReturnFromTransfer();
    await typeText('Name', PROFILE_NAME);

    await pressButton('Back');

    expect(screen.getByText(DISCARD_TITLE)).toBeOnTheScreen();
  });
});
