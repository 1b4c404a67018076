import {screen, waitFor} from '@testing-library/react-native';

import type {CreateApi} from '../../services/api/Api';
import {ApiError} from '../../services/api/ApiError';
import {POLL_INTERVAL_MS} from '../../services/live/liveConnection';
import {WRITE_DELAY_MS} from '../../services/queries/queryPersistence';
import {
  buildProject,
  buildWeld,
  captureWeld,
  PROJECT_ID,
} from '../../test/factories';
import {publishWeld, renderProject} from '../../test/renderProject';
import {renderScreen} from '../../test/renderScreen';
import {
  createTestEnvironment,
  type TestEnvironment,
} from '../../test/testEnvironment';
import {runAction} from '../../test/userActions';
import {openPairedProject} from '../../test/wizardPage';
import {ProjectProvider} from '../projects/ProjectProvider';
import {LiveScreen} from './LiveScreen';
import {LiveUpdates} from './LiveUpdates';
import * as resultRowModule from './ResultRow';

const earlierWeld = buildWeld({
  unitWeldNo: 7001,
  startedAt: '2026-07-01T08:00:00Z',
});
const newWeld = buildWeld({unitWeldNo: 7002});

const renderFeed = async (welds = [earlierWeld]) =>
  renderProject(
    await createTestEnvironment({welds: welds.map(weld => ({...weld}))}),
  );

async function renderFeedWithoutSocket() {
  const environment = await createTestEnvironment({welds: [{...earlierWeld}]});
  const createApi: CreateApi = context => ({
    ...environment.backend.createApi(context),
    live: {streamEvents: () => Promise.reject(new ApiError('network'))},
  });
  return renderProject({
    ...environment,
    backend: {...environment.backend, createApi},
  });
}

const advanceTime = ({clock}: TestEnvironment, durationMs: number) =>
  runAction(() => clock.advanceTime(durationMs));

test('invites a welder to record the first weld', async () => {
  await renderFeed([]);

  expect(
    await screen.findByRole('button', {name: 'Record the first weld'}),
  ).toBeVisible();
});

test('tells a viewer of an empty project to wait for the crew', async () => {
  await renderProject(
    await createTestEnvironment({projects: [buildProject({role: 'viewer'})]}),
  );

  expect(
    await screen.findByText(/as soon as the crew records them/),
  ).toBeVisible();
});

test('counts aborted welds as failed and leaves out invalid and older ones', async () => {
  await renderFeed([
    buildWeld(),
    buildWeld({result: 'aborted'}),
    buildWeld({status: 'invalid'}),
    buildWeld({startedAt: '2026-06-30T10:00:00Z'}),
  ]);

  expect(await screen.findByLabelText(/Today: 1 OK, 1 failed/)).toBeVisible();
});

test('shows a weld from another phone with the new counts', async () => {
  const environment = await renderFeed();

  await publishWeld(environment, newWeld);

  expect(await screen.findByText('7002')).toBeVisible();
  expect(await screen.findByLabelText(/Today: 2 OK/)).toBeVisible();
});

test('renders no other row again for a live event', async () => {
  const environment = await renderFeed();
  await screen.findByText('7001');
  const renderRow = jest.spyOn(resultRowModule, 'ResultRow');

  await publishWeld(environment, {...newWeld, componentType: 'tee'});
  await screen.findByLabelText(/Today: 2 OK/);

  const renderedTitles = renderRow.mock.calls.map(([{title}]) => title);
  renderRow.mockRestore();
  expect(renderedTitles).toEqual(['Tee d110']);
});

test('shows 1 of 2 photos until the second one arrives', async () => {
  const weld = {...newWeld, photoCount: 2, receivedPhotoCount: 1};
  const environment = await renderFeed([weld]);
  await screen.findByText('1 of 2 photos received');

  await publishWeld(environment, {...weld, receivedPhotoCount: 2});
  await advanceTime(environment, 0);

  expect(screen.queryByText(/photos received/)).toBeNull();
});

test('drops the cooling line when the weld has cooled', async () => {
  const environment = await renderFeed([
    {...newWeld, durationS: 60, coolingTimeS: 120},
  ]);
  await screen.findByText(/Cooling until 12:03/);

  await advanceTime(environment, 180_000);

  expect(screen.queryByText(/Cooling until/)).toBeNull();
});

test('finds a new weld by polling while the socket is down', async () => {
  const environment = await renderFeedWithoutSocket();
  await advanceTime(environment, POLL_INTERVAL_MS);
  await publishWeld(environment, newWeld);
  expect(screen.queryByText('7002')).toBeNull();

  await advanceTime(environment, POLL_INTERVAL_MS);

  expect(await screen.findByText('7002')).toBeVisible();
});

test('finds a note by polling while the socket is down', async () => {
  const environment = await renderFeedWithoutSocket();
  await advanceTime(environment, POLL_INTERVAL_MS);
  await publishWeld(environment, {...earlierWeld, note: 'Checked on site'});

  await advanceTime(environment, POLL_INTERVAL_MS);

  expect(await screen.findByText('Checked on site')).toBeVisible();
});

test('catches up on the welds that it missed while offline', async () => {
  const environment = await renderFeed();
  await runAction(() => environment.setOnline(false));
  await publishWeld(environment, newWeld);

  await runAction(() => environment.setOnline(true));

  expect(await screen.findByText('7002')).toBeVisible();
});

test('shows the cached welds and their age after a restart without a connection', async () => {
  const environment = await renderFeed();
  await advanceTime(environment, WRITE_DELAY_MS);
  screen.unmount();
  environment.setOnline(false);

  await renderProject(environment);

  expect(await screen.findByText('7001')).toBeVisible();
  expect(screen.getByText(/^Last updated/)).toBeVisible();
});

test('shows a renamed project without a refresh', async () => {
  const {backend} = await renderFeed();

  backend.state.projects = [buildProject({name: 'Bypass Road South'})];
  await runAction(() => backend.publishEvent(PROJECT_ID, {type: 'project'}));

  expect(
    await screen.findByRole('heading', {name: 'Bypass Road South'}),
  ).toBeVisible();
});

test('closes the project when the user is removed from it', async () => {
  const {backend} = await renderFeed();

  backend.state.memberships = [];
  await runAction(() => backend.publishEvent(PROJECT_ID, {type: 'team'}));

  expect(await screen.findByText('No access')).toBeVisible();
  expect(screen.queryByText('7001')).toBeNull();
});

test('lists and counts an unsent weld once, before and after its upload', async () => {
  const {device, setOnline, userServices} = await renderScreen(
    <ProjectProvider projectId={PROJECT_ID}>
      <LiveUpdates />
      <LiveScreen />
    </ProjectProvider>,
  );
  await screen.findByText('No welds yet');
  await runAction(() => setOnline(false));
  const capturedWeld = await captureWeld(device.files, {unitWeldNo: 7002});
  await runAction(() => userServices.sync.enqueueWeld(capturedWeld));
  expect(screen.getByText('On this phone')).toBeVisible();
  expect(await screen.findByLabelText(/Today: 1 OK/)).toBeVisible();

  await runAction(() => setOnline(true));
  await waitFor(() =>
    expect(userServices.sync.hasWeld(capturedWeld.id)).toBe(false),
  );

  expect(screen.getAllByText('7002')).toHaveLength(1);
  expect(await screen.findByLabelText(/Today: 1 OK/)).toBeVisible();
});

test('counts offline a weld that was sent while its project was closed', async () => {
  const page = await openPairedProject();
  await runAction(() => page.setOnline(false));
  await page.recordWeld();
  await page.press('Back');
  await page.runAction(() => page.setOnline(true));
  await screen.findByText('Synced');
  await page.runAction(() => page.setOnline(false));

  await page.press(/Bypass Road North/);

  expect(await screen.findByLabelText(/Today: 1 OK/)).toBeVisible();
});
