import {screen} from '@testing-library/react-native';

import {buildProject, captureWeld, USER_ID} from '../../test/factories';
import {renderScreen} from '../../test/renderScreen';
import {createTestEnvironment} from '../../test/testEnvironment';
import {pressButton, runAction} from '../../test/userActions';
import {SyncQueueScreen} from './SyncQueueScreen';
import {useSyncBanners} from './useSyncBanners';

function ScreenWithBanners() {
  useSyncBanners();
  return <SyncQueueScreen />;
}

async function renderWithWeld(environment) {
  const {device, userServices} = await renderScreen(<ScreenWithBanners />, {
    environment,
  });
  const weld = await captureWeld(device.files, {unitWeldNo: 1248});
  await runAction(() => userServices.sync.enqueueWeld(weld));
}

async function renderRejectedWeld() {
  const environment = await createTestEnvironment({
    projects: [buildProject({status: 'completed'})],
  });
  await renderWithWeld(environment);
  return environment;
}

async function renderFailedWeld() {
  const environment = await createTestEnvironment();
  environment.backend.setNetworkMode('offline');
  await renderWithWeld(environment);
  return environment;
}

test('confirms an upload with a banner and the empty state', async () => {
  await renderWithWeld(await createTestEnvironment());

  expect(await screen.findByText('1 weld synced')).toBeOnTheScreen();
  expect(screen.getByText('Nothing to send')).toBeOnTheScreen();
});

test('lists the record and its photo while offline', async () => {
  const environment = await createTestEnvironment();
  environment.setOnline(false);

  await renderWithWeld(environment);

  expect(screen.getByText('Coupler d110')).toBeOnTheScreen();
  expect(screen.getByText('Waiting for signal')).toBeOnTheScreen();
  expect(screen.getByText('Photo 1 of weld 1248')).toBeOnTheScreen();
});

test('shows the cause of a failure and counts down to the next try', async () => {
  const {clock} = await renderFailedWeld();

  await runAction(() => clock.advanceTime(1000));

  expect(screen.getByText('Server not reachable')).toBeOnTheScreen();
  expect(screen.getByText('Next try in 4 s')).toBeOnTheScreen();
});

test.each(['Retry weld 1248', 'Retry photo 1 of weld 1248', 'Retry all'])(
  'uploads on "%s"',
  async name => {
    const {backend} = await renderFailedWeld();
    backend.setNetworkMode('online');

    await pressButton(name);

    expect(backend.state.photos).toHaveLength(1);
  },
);

test('offers no Delete for a weld that will be retried', async () => {
  await renderFailedWeld();

  expect(screen.queryByRole('button', {name: 'Delete'})).toBeNull();
});

test('shows the reason and the remedy of a rejection', async () => {
  await renderRejectedWeld();

  expect(screen.getByText('Project is completed')).toBeOnTheScreen();
  expect(screen.getByText(/reopen the project/)).toBeOnTheScreen();
});

test('shares a rejected weld as files', async () => {
  const {device} = await renderRejectedWeld();

  await pressButton('Share as files');

  expect(device.shareSheet.sharedFiles).toHaveLength(2);
});

test('keeps a rejected weld when the deletion is cancelled', async () => {
  await renderRejectedWeld();

  await pressButton('Delete');
  await pressButton('Keep it');

  expect(screen.getByText('Coupler d110')).toBeOnTheScreen();
});

test('deletes a rejected weld after confirmation', async () => {
  await renderRejectedWeld();

  await pressButton('Delete');
  await pressButton('Delete for good');

  expect(screen.getByText('Nothing to send')).toBeOnTheScreen();
});

test('reports an unreadable entry instead of an empty queue', async () => {
  const environment = await createTestEnvironment();
  environment.device.storage.items.set(`queue/${USER_ID}/weld/damaged`, '{');

  await renderScreen(<SyncQueueScreen />, {environment});

  expect(screen.getByText('A saved weld cannot be read')).toBeOnTheScreen();
  expect(screen.queryByText('Nothing to send')).toBeNull();
});
