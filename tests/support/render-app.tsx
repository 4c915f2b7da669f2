import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../src/app/app';
import { startRuntime } from './start-runtime';

/**
 * Renders the whole app on a simulated car; the options are those of `startRuntime`.
 * The car runs on the virtual clock, and the UI's own timers on real time, so
 * use `advance` for the car and `findBy...` for the screen.
 */
export async function renderApp(options = {}) {
  const harness = await startRuntime(options);
  const loadRuntime = async () => harness.runtime;

  render(<App loadRuntime={loadRuntime} />);
  await screen.findByRole('tab', { name: 'Dashboard' });

  return {
    ...harness,
    advance: durationMs => act(() => harness.clock.advance(durationMs)),
    advanceUntil: isMet => act(() => harness.advanceUntil(isMet)),
    connect: () => act(() => harness.connect())
  };
}

/** Presses a control and lets the promises that it starts settle. */
export async function pressByRole(role, name) {
  const control = await screen.findByRole(role, { name });

  await act(async () => fireEvent.press(control));
}

export const pressButton = name => pressByRole('button', name);

export const openTab = name => pressByRole('tab', name);

export async function chooseMenuItem(menuLabel, name) {
  await pressButton(menuLabel);
  await pressByRole('menuitem', name);
}

export async function typeText(label, text) {
  const input = await screen.findByLabelText(label);

  await act(async () => fireEvent.changeText(input, text));
}
