import {act, fireEvent, screen} from '@testing-library/react-native';

import {flushPromises} from './fakes/manualClock';
import type {TestEnvironment} from './testEnvironment';

/** Runs `action` and lets the promises and query updates that it starts settle. */
export function runAction(action: () => unknown) {
  return act(async () => {
    await action();
    await flushPromises();
  });
}

/** Waits for the control, presses it, and lets its handler settle. */
export async function pressByRole(
  role: 'button' | 'radio' | 'tab',
  name: string | RegExp,
) {
  fireEvent.press(await screen.findByRole(role, {name}));
  await act(flushPromises);
}

export const pressButton = (name: string | RegExp) =>
  pressByRole('button', name);

/** Fills in the open sign-in screen, with the code that the server issued. */
export async function signIn({backend}: TestEnvironment, email: string) {
  fireEvent.changeText(await screen.findByLabelText('Email'), email);
  await pressButton('Send code');
  fireEvent.changeText(
    await screen.findByLabelText('Sign-in code'),
    backend.state.codes[email],
  );
  await act(flushPromises);
}
