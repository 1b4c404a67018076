import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import type {Project, Weld} from '../../../models/api';
import {buildProject, buildWeld} from '../../../test/factories';
import {publishWeld, renderProject} from '../../../test/renderProject';
import {createTestEnvironment} from '../../../test/testEnvironment';
import {pressButton, runAction} from '../../../test/userActions';
import {openPairedProject} from '../../../test/wizardPage';

const weld = buildWeld({unitWeldNo: 7002});
const olderWeld = buildWeld({
  unitWeldNo: 7001,
  startedAt: '2026-07-01T08:00:00Z',
});

async function renderFeed(
  changes: Partial<Weld> = {},
  project: Partial<Project> = {},
) {
  const environment = await createTestEnvironment({
    projects: [buildProject(project)],
    welds: [{...weld, ...changes}, {...olderWeld}],
  });
  environment.backend.state.photos.push({
    id: 'photo-1',
    weldId: weld.id,
    width: 1920,
    height: 1440,
    takenAt: weld.startedAt,
    url: 'https://example.com/full',
    thumbnailUrl: 'https://example.com/thumbnail',
  });
  return renderProject(environment);
}

const openWeld = () => pressButton(/7002/);

async function renderDetail(...options: Parameters<typeof renderFeed>) {
  const environment = await renderFeed(...options);
  await openWeld();
  return environment;
}

async function selectAction(name: string) {
  await pressButton('Weld actions');
  await pressButton(name);
}

test('shows an ambient temperature of zero as a value', async () => {
  await renderDetail({ambientTempC: 0});

  expect(await screen.findByText('0 °C')).toBeVisible();
});

test('says that the welder selected the record', async () => {
  await renderDetail({isRecordSelected: true});

  expect(await screen.findByText(/Selected from the unit/)).toBeVisible();
});

test('does not call a weld synced while a photo is missing', async () => {
  await renderDetail({photoCount: 2, receivedPhotoCount: 1});

  expect(await screen.findByText('1 of 2 photos received')).toBeVisible();
  expect(screen.queryByText('Synced')).toBeNull();
});

test('names the reason why the server refused the weld', async () => {
  const page = await openPairedProject();
  await page.advanceToReview();
  page.backend.state.projects[0].status = 'completed';
  await page.press('Save weld');

  await page.press(/1248/);

  expect(await screen.findByText('Project is completed')).toBeVisible();
});

test('explains why a weld without a position has no map', async () => {
  await renderDetail({lat: null, lng: null, gpsAccuracyM: null});

  expect(await screen.findByText(/saved without a position/)).toBeVisible();
});

test('shows the distance from the phone', async () => {
  const {device} = await renderDetail({lat: 48, lng: 9});

  await runAction(() => device.location.emitFix({lat: 48.001, lng: 9}));

  expect(await screen.findByText('111 m from here')).toBeVisible();
});

test('opens offline from the cached feed', async () => {
  const {setOnline} = await renderFeed();
  await runAction(() => setOnline(false));

  await openWeld();

  expect(await screen.findByText('212.4 kJ')).toBeVisible();
  expect(
    screen.getByText(/photos load when you are back online/),
  ).toBeVisible();
});

test('shows a viewed photo offline', async () => {
  const {setOnline} = await renderDetail();
  await pressButton('Photo 1 of 1');
  await pressButton('Close');
  await pressButton('Back');
  await runAction(() => setOnline(false));

  await openWeld();
  await pressButton('Photo 1 of 1');

  await waitFor(() => {
    const sources = screen
      .getAllByLabelText('Photo 1 of 1')
      .map(({props}) => props.source?.uri);
    expect(sources).toContainEqual(expect.stringMatching(/photo-1-full/));
  });
});

test('asks for a new link when the link of a photo has expired', async () => {
  const {backend, device} = await renderDetail();
  await screen.findByRole('button', {name: 'Photo 1 of 1'});
  const renewedUrl = 'https://example.com/renewed';
  backend.state.photos.forEach(photo =>
    Object.assign(photo, {url: renewedUrl}),
  );
  device.fileTransfer.setDownloadHandler(({url, destination}) =>
    url === renewedUrl
      ? device.files.writeText(destination, url)
      : Promise.reject(new Error('Status 403')),
  );

  await pressButton('Photo 1 of 1');

  await waitFor(() =>
    expect(device.files.getPaths()).toContain('cache/photo-photo-1-full.jpg'),
  );
});

test('moves to the next weld of the list that opened it', async () => {
  await renderDetail();

  await selectAction('Next weld');

  expect(screen.getByRole('heading', {name: 'Weld 7001'})).toBeVisible();
  expect(screen.getByText('2 of 2')).toBeVisible();
});

test('stays on its weld when a newer one arrives', async () => {
  const environment = await renderDetail();

  await publishWeld(
    environment,
    buildWeld({startedAt: '2026-07-01T11:00:00Z'}),
  );

  expect(screen.getByRole('heading', {name: 'Weld 7002'})).toBeVisible();
});

test('requires a reason to mark a weld invalid', async () => {
  await renderDetail();
  await selectAction('Mark as invalid');
  fireEvent.changeText(screen.getByLabelText('Reason'), '  \n');

  await pressButton('Mark invalid');

  expect(await screen.findByText('Enter the reason.')).toBeVisible();
});

test('keeps a typed note when saving fails', async () => {
  const {backend} = await renderDetail();
  await selectAction('Add a note');
  fireEvent.changeText(screen.getByLabelText('Note'), 'Check the clamp');
  backend.setNetworkMode('offline');

  await pressButton('Save note');

  expect(await screen.findByText(/cannot be reached/)).toBeVisible();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Check the clamp');
});

test('keeps a typed note when the user declines to discard it', async () => {
  await renderDetail();
  await selectAction('Add a note');
  fireEvent.changeText(screen.getByLabelText('Note'), 'Check the clamp');

  await pressButton('Cancel');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Check the clamp');
});

test.each<[string, Partial<Project>]>([
  ['a welder', {role: 'welder'}],
  ['a viewer', {role: 'viewer'}],
  ['the manager of a completed project', {status: 'completed'}],
])('offers no review actions to %s', async (_, project) => {
  const environment = await renderDetail({}, {role: project.role ?? 'manager'});
  environment.backend.state.projects = [buildProject(project)];
  await runAction(() =>
    environment.backend.publishEvent(weld.projectId, {type: 'project'}),
  );

  await pressButton('Weld actions');

  await waitFor(() =>
    expect(screen.queryByRole('button', {name: /note|invalid/})).toBeNull(),
  );
  expect(screen.getByRole('button', {name: 'Next weld'})).toBeVisible();
});
