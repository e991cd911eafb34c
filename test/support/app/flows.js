import { screen } from '@testing-library/react-native';
import { createJbdBoard } from '../../../dev/simulator';
import { buildProfile } from '../buildProfile';
import { startApp } from './appHarness';
import {
  advanceTime,
  getButton,
  openTab,
  pressButton,
  pressRole,
  simulateEvent,
  typeText,
  waitForText,
} from './interactions';

export const PROFILE_NAME = buildProfile().name;
export const CONFIRMATION_LABEL = 'I confirm these protection changes';
export const STORAGE_ERROR = /^Could not use the phone’s storage/;
export const FILE_WRITE_ERROR = /^Could not write the file/;
export const FIRST_SCAN_REPORT_MS = 500;

export async function scanAndSelect(board) {
  await pressButton('Scan');
  await advanceTime(FIRST_SCAN_REPORT_MS);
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

/** Starts on Live Status of `board`. `options` are those of `installApp`. */
export async function startConnected({
  board = createJbdBoard(),
  otherBoards = [],
  ...options
} = {}) {
  const app = await startApp({
    boards: [board, ...otherBoards],
    profiles: [buildProfile()],
    ...options,
  });
  await connectBoard(board);
  return { ...app, board };
}

export function waitForReview() {
  return waitForText(/^(Send|Verify|Transfer refused)$/);
}

export async function chooseProfileToTransfer() {
  await pressButton('Transfer a profile');
  await pressRole('menuitem', PROFILE_NAME);
}

/** From Live Status to the diff, or the refusal, of the stored profile. */
export async function openReview() {
  await chooseProfileToTransfer();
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

/** `faultType` holds from the second parameter write until the result shows. */
export async function startAfterFailedTransfer(faultType) {
  const app = await startInReview();
  const unsubscribe = app.board.onParameterWrite(() =>
    app.board.setFault(faultType),
  );
  await confirmAndSend();
  await waitForText('Failed');
  unsubscribe();
  app.board.setFault(null);
  return app;
}

/** Goes back until the tab bar shows, and opens `tabName`. */
export async function navigateToTab(tabName) {
  if (screen.queryByRole('tab', { name: tabName })) {
    await openTab(tabName);
    return;
  }
  const backButton = getButton('Back');
  await pressButton('Back');
  expect(backButton).not.toBeOnTheScreen();
  await navigateToTab(tabName);
}

export async function startInLibrary(options) {
  const app = await startApp({ profiles: [buildProfile()], ...options });
  await openTab('Profiles');
  return app;
}

export async function startInEditor(options) {
  const app = await startInLibrary(options);
  await pressButton(PROFILE_NAME);
  return app;
}

export async function startInConnectedEditor() {
  const app = await startConnected();
  await navigateToTab('Profiles');
  await pressButton(PROFILE_NAME);
  return app;
}

/** Fills the fields that the template of a new profile leaves empty. */
export async function fillRequiredFields(name) {
  await typeText('Name', name);
  await typeText('Capacity', '100');
  await typeText('Charge over-current', '50');
  await typeText('Discharge over-current', '100');
  await typeText('Short circuit', '500');
}

export async function chooseProfileAction(actionName) {
  await pressButton(`Actions for ${PROFILE_NAME}`);
  await pressRole('menuitem', actionName);
}

export function importFile(app, content) {
  app.files.setNextPick({ name: 'pack.json', bytes: Buffer.from(content) });
  return pressButton('Import');
}

export async function deleteProfile() {
  await chooseProfileAction('Delete');
  await pressButton('Delete');
}

export async function readConfig() {
  await pressButton('Read Config');
  await waitForText(/^Read from /);
}

/** Opens the only transfer log of `board`. */
export async function openLog(board) {
  await navigateToTab('Transfers');
  await pressButton(board.name);
}

export async function shareRecord() {
  await pressButton('Share commissioning record');
  await pressButton('Share PDF');
}

export function setForeground(app, isForeground) {
  return simulateEvent(() => app.appState.setForeground(isForeground));
}
