import {act, render} from '@testing-library/react-native';

import {App} from '../App';
import {flushPromises} from './fakes/manualClock';
import {createTestEnvironment, type TestEnvironment} from './testEnvironment';

/** Renders the whole app. By default a manager with one project is signed in. */
export async function renderApp(environment?: TestEnvironment) {
  const testEnvironment = environment ?? (await createTestEnvironment());
  render(
    <App
      device={testEnvironment.device}
      createApi={testEnvironment.backend.createApi}
    />,
  );
  await act(flushPromises);
  return testEnvironment;
}
