import { act, fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';

const FRAME_DURATION_MS = 16;
const WAIT_STEP_MS = 500;
const WAIT_TIMEOUT_MS = 40000;

/** React renders once, at the end of `durationMs`. */
export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** One frame renders an update, and a second the queries that it started. */
export async function flushUpdates() {
  await advanceTime(FRAME_DURATION_MS);
  await advanceTime(FRAME_DURATION_MS);
}

/** Runs `emitEvent`, an event of the system or a board, and renders its effects. */
export async function simulateEvent(emitEvent) {
  await act(async () => {
    emitEvent();
  });
  await flushUpdates();
}

export async function waitForText(text) {
  const deadlineMs = Date.now() + WAIT_TIMEOUT_MS;
  while (!screen.queryByText(text) && Date.now() < deadlineMs) {
    await advanceTime(WAIT_STEP_MS);
  }
  return screen.getByText(text);
}

/** The visible texts that match `pattern`, from top to bottom. */
export function listTexts(pattern) {
  return screen.getAllByText(pattern).map(({ children }) => children.join(''));
}

/** The row or tile that a screen reader announces together with `text`. */
export function getAccessibleGroup(text) {
  let element = screen.getByText(text);
  while (element.type !== 'View' || !element.props.accessible) {
    element = element.parent;
  }
  return element;
}

export function getButton(name) {
  return screen.getByRole('button', { name });
}

export function pressRole(role, name) {
  const element = screen.getByRole(role, { name });
  return simulateEvent(() => fireEvent.press(element));
}

export function pressButton(name) {
  return pressRole('button', name);
}

/** Both taps arrive before React renders the first. */
export function doubleTapButton(name) {
  const button = getButton(name);
  return simulateEvent(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

export function openTab(name) {
  return pressRole('tab', name);
}

export function getField(label) {
  return screen.getByLabelText(label);
}

/** Replaces the text of a field and leaves it focused. */
export function typeText(label, text) {
  const field = getField(label);
  return simulateEvent(() => {
    fireEvent(field, 'focus');
    fireEvent.changeText(field, text);
  });
}

/** Jest has no layout, so this reports a viewport that holds the whole list. */
export async function scrollToListEnd() {
  const list = screen
    .UNSAFE_getAllByType(FlatList)
    .at(-1)
    .findByType('RCTScrollView');
  const size = { width: 390, height: 4000 };
  fireEvent(list, 'layout', { nativeEvent: { layout: size } });
  fireEvent(list, 'contentSizeChange', size.width, size.height);
  // The list renders a page of rows in batches, one per update.
  for (let batchIndex = 0; batchIndex < 3; batchIndex += 1) {
    await advanceTime(WAIT_STEP_MS);
  }
  await simulateEvent(() =>
    fireEvent.scroll(list, {
      nativeEvent: {
        contentOffset: { x: 0, y: 0 },
        contentSize: size,
        layoutMeasurement: size,
      },
    }),
  );
}

/** The event of the native stack for an iOS back swipe on a guarded screen. */
export function swipeBack() {
  const elementOnScreen = getButton('Back');
  return simulateEvent(() =>
    fireEvent(elementOnScreen, 'nativeDismissCancelled', {
      nativeEvent: { dismissCount: 1 },
    }),
  );
}

/** Each bar is one closed subpath. */
export function countCellBars() {
  return screen
    .getAllByTestId('cell-bars')
    .flatMap(path => path.props.d.match(/z/g)).length;
}
