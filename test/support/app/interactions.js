import { act, fireEvent, screen } from '@testing-library/react-native';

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

async function advanceUntil(isDone) {
  const deadlineMs = Date.now() + WAIT_TIMEOUT_MS;
  while (!isDone() && Date.now() < deadlineMs) {
    await advanceTime(WAIT_STEP_MS);
  }
}

export async function waitForText(text) {
  await advanceUntil(() => screen.queryByText(text));
  return screen.getByText(text);
}

export function getButton(name) {
  return screen.getByRole('button', { name });
}

export function pressElement(element) {
  return simulateEvent(() => fireEvent.press(element));
}

export function pressRole(role, name) {
  return pressElement(screen.getByRole(role, { name }));
}

export function pressButton(name) {
  return pressRole('button', name);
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

/** The event of the native stack for an iOS back swipe on a guarded screen. */
export function swipeBack() {
  const elementOnScreen = getButton('Back');
  return simulateEvent(() =>
    fireEvent(elementOnScreen, 'nativeDismissCancelled', {
      nativeEvent: { dismissCount: 1 },
    }),
  );
}
