import { act, fireEvent, screen } from '@testing-library/react-native';

/** Runs the timers that fall due, and the promises that they resolve. */
export function advanceClock(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceClock(0);
}

export function pressButton(name) {
  return pressControl('button', name);
}

export function openTab(name) {
  return pressControl('tab', name);
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceClock(0);
}

export function expectVisibleText(text) {
  expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
}

export function expectNoText(text) {
  expect(screen.queryAllByText(text)).toHaveLength(0);
}
