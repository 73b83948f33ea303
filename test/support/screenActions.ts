import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

/** Longer than any animation and than the save debounce, shorter than a toast. */
const SETTLE_DURATION_MS = 600;

type Role = Parameters<typeof screen.getByRole>[0];

/** Runs pending promises and their renders, then advances the fake timers by `durationMs`. */
export async function advanceTime(durationMs = SETTLE_DURATION_MS) {
  await act(() => jest.advanceTimersByTimeAsync(0));
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressControl(role: Role, name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export async function pressText(text: string | RegExp) {
  fireEvent.press(screen.getByText(text));
  await advanceTime();
}

export async function enterText(label: string | RegExp, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

export async function changeAppState(status: AppStateStatus) {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  act(() => {
    calls.forEach(([, listener], index) => {
      const isSubscribed = results[index].value.remove.mock.calls.length === 0;
      if (isSubscribed) listener(status);
    });
  });
  await advanceTime(0);
}

export async function runAction(action: () => unknown) {
  act(() => void action());
  await advanceTime();
}

/** Both presses arrive before the next render, as they do while the JavaScript thread is busy. */
export function doubleTapButton(name: string) {
  const button = screen.getByRole('button', { name });
  return runAction(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}
