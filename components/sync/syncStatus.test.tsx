import {screen} from '@testing-library/react-native';

import {captureWeld, PROJECT_ID} from '../../test/factories';
import {renderApp} from '../../test/renderApp';
import {renderScreen} from '../../test/renderScreen';
import {createTestEnvironment} from '../../test/testEnvironment';
import {runAction} from '../../test/userActions';
import {openPairedProject} from '../../test/wizardPage';
import {SyncBadge} from './SyncBadge';

test('counts an unsent weld with two photos once, for its project only', async () => {
  const {device, setOnline, userServices} = await renderScreen(
    <>
      <SyncBadge projectId={PROJECT_ID} />
      <SyncBadge projectId="other" />
    </>,
  );
  const weld = await captureWeld(device.files, {photoCount: 2});
  await runAction(() => setOnline(false));

  await runAction(() => userServices.sync.enqueueWeld(weld));

  expect(screen.getByText('1 to send')).toBeOnTheScreen();
  expect(screen.getByText('Synced')).toBeOnTheScreen();
});

test('shows the cached projects and the offline notice after an offline start', async () => {
  const environment = await renderApp();
  await screen.findByText('Bypass Road North');
  await runAction(() => environment.clock.advanceTime(1000));
  screen.unmount();
  environment.setOnline(false);

  await renderApp(environment);

  expect(await screen.findByText('Bypass Road North')).toBeOnTheScreen();
  expect(screen.getByText(/^Offline\./)).toBeOnTheScreen();
});

test('explains the sign-in after the server has ended the session', async () => {
  const environment = await createTestEnvironment();
  environment.backend.state.sessions = [];

  await renderApp(environment);

  expect(await screen.findByText(/Your session has ended/)).toBeOnTheScreen();
});

test('counts unsent welds in the project header and leads to the queue', async () => {
  const page = await openPairedProject();
  await runAction(() => page.setOnline(false));
  await page.recordWeld();
  expect(screen.getByText('0 welds · 1 to send')).toBeOnTheScreen();

  await page.press('More actions');
  await page.press('Sync queue');

  expect(screen.getByText('1 weld to send')).toBeOnTheScreen();
});
