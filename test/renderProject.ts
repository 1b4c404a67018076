import {act} from '@testing-library/react-native';

import type {Weld} from '../models/api';
import {flushPromises} from './fakes/manualClock';
import {renderApp} from './renderApp';
import type {TestEnvironment} from './testEnvironment';
import {pressButton, runAction} from './userActions';

/** Starts the app and opens the project of `buildProject` on its Live tab. */
export async function renderProject(environment: TestEnvironment) {
  await renderApp(environment);
  await pressButton(/Bypass Road North/);
  await act(flushPromises);
  return environment;
}

/** Stores a new or changed weld on the server and announces it, as an upload from another phone does. */
export async function publishWeld({backend}: TestEnvironment, weld: Weld) {
  const {state} = backend;
  state.welds = [...state.welds.filter(({id}) => id !== weld.id), weld];
  await runAction(() =>
    backend.publishEvent(weld.projectId, {type: 'weld', weld}),
  );
}
