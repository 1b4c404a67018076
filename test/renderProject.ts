import {act, fireEvent, screen} from '@testing-library/react-native';

import type {Weld} from '../models/api';
import {flushPromises} from './fakes/manualClock';
import {renderApp} from './renderApp';
import type {TestEnvironment} from './testEnvironment';

export async function pressByRole(
  role: 'button' | 'radio' | 'tab',
  name: string | RegExp,
) {
  fireEvent.press(await screen.findByRole(role, {name}));
  await act(flushPromises);
}

/** Starts the app and opens the project of `buildProject` on its Live tab. */
export async function renderProject(environment: TestEnvironment) {
  await renderApp(environment);
  await pressByRole('button', /Bypass Road North/);
  await act(flushPromises);
  return environment;
}

/** Stores a new or changed weld on the server and announces it, as an upload from another phone does. */
export async function publishWeld({backend}: TestEnvironment, weld: Weld) {
  const {state} = backend;
  state.welds = [...state.welds.filter(({id}) => id !== weld.id), weld];
  await act(async () => {
    backend.publishEvent(weld.projectId, {type: 'weld', weld});
    await flushPromises();
  });
}
