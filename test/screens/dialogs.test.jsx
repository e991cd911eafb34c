import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { Dialog, Modal } from 'react-native-paper';
import {
  chooseProfileAction,
  getField,
  pressButton,
  PROFILE_NAME,
  simulateEvent,
  startConnected,
  startInLibrary,
  typeText,
} from '../support/app';

// On iOS, Paper resolves a percentage against the content, which clips it.
test.each([
  ['menu', () => pressButton(`Actions for ${PROFILE_NAME}`)],
  ['dialog', () => chooseProfileAction('Delete')],
])('a %s is sized in points', async (kind, openOverlay) => {
  await startInLibrary();

  await openOverlay();

  const { contentContainerStyle } = screen.UNSAFE_getByType(Modal).props;
  expect(StyleSheet.flatten(contentContainerStyle)).toMatchObject({
    width: expect.any(Number),
    maxHeight: expect.any(Number),
  });
});

test('the back button keeps the text typed into a dialog', async () => {
  await startConnected();
  await pressButton('Rename device');
  await typeText('Nickname', 'Barn rack A');

  await simulateEvent(screen.UNSAFE_getByType(Dialog).props.onDismiss);

  expect(getField('Nickname')).toHaveDisplayValue('Barn rack A');
});

test('a snackbar is announced to the screen reader', async () => {
  await startInLibrary();

  await chooseProfileAction('Duplicate');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Profile duplicated',
  );
});
