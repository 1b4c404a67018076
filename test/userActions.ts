import {act, fireEvent, screen} from '@testing-library/react-native';

import {flushPromises} from './fakes/manualClock';
import type {TestEnvironment} from './testEnvironment';

/** Waits for the button, presses it, and lets its handler settle. */
export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', {name}));
  await act(flushPromises);
}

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
