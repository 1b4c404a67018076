import {fireEvent, screen} from '@testing-library/react-native';
import {Text} from 'react-native';

import {renderScreen} from '../test/renderScreen';
import {ErrorBoundary} from './ErrorBoundary';

async function renderFailingScreen() {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const fault = {isActive: true};
  const crashReporter = {reportRenderError: jest.fn()};
  function FailingScreen() {
    if (fault.isActive) {
      throw new Error('Render failed');
    }
    return <Text>Recovered</Text>;
  }
  await renderScreen(
    <ErrorBoundary crashReporter={crashReporter}>
      <FailingScreen />
    </ErrorBoundary>,
  );
  return {fault, crashReporter};
}

afterEach(() => jest.restoreAllMocks());

test('reports a render error', async () => {
  const {crashReporter} = await renderFailingScreen();

  expect(crashReporter.reportRenderError).toHaveBeenCalledTimes(1);
});

test('renders the screens again after Continue', async () => {
  const {fault} = await renderFailingScreen();
  fault.isActive = false;

  fireEvent.press(screen.getByRole('button', {name: 'Continue'}));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
