import { createJbdBoard } from '../../../dev/simulator';
import { buildProfile } from '../buildProfile';
import { startApp } from './appHarness';
import {
  openTab,
  pressButton,
  pressRole,
  typeText,
  waitForText,
} from './interactions';

export const PROFILE_NAME = buildProfile().name;
export const CONFIRMATION_LABEL = 'I confirm these protection changes';
export const STORAGE_ERROR = /^Could not use the phone’s storage/;

export async function scanAndSelect(board) {
  await pressButton('Scan');
  await waitForText(/^Scanning · [1-9]/);
  await pressButton(board.name);
}

export function waitForReading() {
  return waitForText(/cells? · live$/);
}

/** From Devices to Live Status with its first reading. */
export async function connectBoard(board) {
  await scanAndSelect(board);
  await waitForReading();
}

/** Starts on Live Status of `board`, with `profile` in the library. */
export async function startConnected({
  board = createJbdBoard(),
  otherBoards = [],
  profile = buildProfile(),
} = {}) {
  const app = await startApp({
    boards: [board, ...otherBoards],
    profiles: [profile],
  });
  await connectBoard(board);
  return { ...app, board };
}

export function waitForReview() {
  return waitForText(/^(Send|Verify|Transfer refused)$/);
}

/** From Live Status to the diff, or the refusal, of the stored profile. */
export async function openReview() {
  await pressButton('Transfer a profile');
  await pressRole('menuitem', PROFILE_NAME);
  await waitForReview();
}

export async function startInReview(options) {
  const app = await startConnected(options);
  await openReview();
  return app;
}

export async function confirmAndSend() {
  await pressRole('checkbox', CONFIRMATION_LABEL);
  await pressButton('Send');
}

export async function completeTransfer() {
  await confirmAndSend();
  await waitForText('Success');
}

export async function startAfterTransfer(options) {
  const app = await startInReview(options);
  await completeTransfer();
  return app;
}

/** From a screen that Live Status opened to the tab `tabName`. */
export async function leaveForTab(tabName) {
  await pressButton('Back');
  await pressButton('Back');
  await openTab(tabName);
}

export async function startInLibrary(profiles = [buildProfile()]) {
  const app = await startApp({ profiles });
  await openTab('Profiles');
  return app;
}

export async function startInEditor() {
  const app = await startInLibrary();
  await pressButton(PROFILE_NAME);
  return app;
}

export async function chooseProfileAction(actionName) {
  await pressButton(`Actions for ${PROFILE_NAME}`);
  await pressRole('menuitem', actionName);
}

export function importFile(app, content) {
  app.files.setNextPick({ name: 'pack.json', bytes: Buffer.from(content) });
  return pressButton('Import');
}

export async function submitPasscode(passcode) {
  await waitForText('This device is locked');
  await typeText('Passcode', passcode);
  await pressButton('Unlock');
}
