import { Platform } from 'react-native';
import {
  getField,
  pressButton,
  readStoredProfile,
  startInEditor,
  typeText,
} from '../support/app';

const FIELD_LABEL = 'Charge under-temperature';
const KEYBOARDS_WITH_MINUS_KEY = {
  ios: 'numbers-and-punctuation',
  android: 'numeric',
};

test('a temperature field opens a keyboard with a minus key', async () => {
  await startInEditor();

  expect(getField(FIELD_LABEL)).toHaveProp(
    'keyboardType',
    KEYBOARDS_WITH_MINUS_KEY[Platform.OS],
  );
});

test('Save stores −20 while its field still has focus', async () => {
  const app = await startInEditor();

  await typeText(FIELD_LABEL, '-');
  await typeText(FIELD_LABEL, '-20');
  await pressButton('Save');

  expect((await readStoredProfile(app)).params.chargeUnderTempC).toBe(-20);
});
