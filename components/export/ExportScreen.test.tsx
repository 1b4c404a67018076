import {act, fireEvent, screen, within} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';

import {ApiError} from '../../services/api/ApiError';
import {MAX_POLL_DELAY_MS} from '../../services/export/downloadExport';
import {
  buildProject,
  buildWeld,
  captureWeld,
  PROJECT_ID,
} from '../../test/factories';
import {renderScreen} from '../../test/renderScreen';
import {createTestEnvironment} from '../../test/testEnvironment';
import {pressButton, runAction} from '../../test/userActions';
import {ExportScreen} from './ExportScreen';

const DEMO_FILE = {directory: 'cache', name: 'Trenchlog-demo.txt'};

async function renderExport(
  welds = [buildWeld(), buildWeld({startedAt: '2020-01-01T10:00:00Z'})],
) {
  const projects = [buildProject({weldCount: welds.length})];
  const environment = await createTestEnvironment({projects, welds});
  const rendered = await renderScreen(
    <ExportScreen route={{params: {projectId: PROJECT_ID}}} />,
    {environment},
  );
  await screen.findByText(/^Export [\d,]+ weld|^No welds to export/);
  return {...rendered, api: rendered.services.api.exports};
}

const getButton = name => screen.getByRole('button', {name});

function selectOption(group, name) {
  fireEvent.press(
    within(screen.getByLabelText(group)).getByRole('radio', {name}),
  );
}

async function runExport(clock, buttonName = /^Export/) {
  await pressButton(buttonName);
  await runAction(() => clock.advanceTime(MAX_POLL_DELAY_MS));
}

function typeSeparator(text) {
  selectOption('Format', /DSV/);
  selectOption('Separator', 'Other');
  fireEvent.changeText(screen.getByLabelText('Your separator'), text);
}

test('counts the welds that match the dates', async () => {
  await renderExport();
  expect(getButton('Export 2 welds')).toBeEnabled();

  selectOption('Dates', 'Today');

  expect(await screen.findByText('Export 1 weld')).toBeOnTheScreen();
});

test('downloads the file and opens the share sheet', async () => {
  const {clock, device} = await renderExport();

  await runExport(clock);

  expect(device.shareSheet.sharedFiles).toEqual([DEMO_FILE]);
  expect(screen.getByText('Your file is ready')).toBeOnTheScreen();
});

test('shares again without another download', async () => {
  const {clock, device} = await renderExport();
  await runExport(clock);

  await pressButton('Share again');

  expect(device.shareSheet.sharedFiles).toHaveLength(2);
  expect(device.fileTransfer.downloadRequests).toHaveLength(1);
});

test('offers a new export once an option changes', async () => {
  const {clock} = await renderExport();
  await runExport(clock);

  selectOption('Format', /CSV/);

  expect(getButton('Export 2 welds')).toBeEnabled();
});

test('sends the chosen options', async () => {
  const {api, clock} = await renderExport();
  const createJob = jest.spyOn(api, 'createJob');
  selectOption('Format', /DSV/);
  selectOption('Separator', 'Bar |');
  selectOption('Result', 'OK');

  await runExport(clock);

  expect(createJob).toHaveBeenCalledWith(PROJECT_ID, {
    format: 'dsv',
    delimiter: '|',
    includePhotos: false,
    resultFilter: 'ok',
  });
});

test('shows the progress of a pending job', async () => {
  const {api, clock} = await renderExport();
  jest
    .spyOn(api, 'getJob')
    .mockResolvedValue({state: 'pending', progress: 0.4});

  await runExport(clock);

  expect(
    screen.getByRole('progressbar', {name: 'Creating the file'}),
  ).toHaveAccessibilityValue({now: 40});
});

test('shares nothing after Cancel', async () => {
  const {clock, device} = await renderExport();
  await pressButton('Export 2 welds');

  await runExport(clock, 'Cancel');

  expect(device.shareSheet.sharedFiles).toEqual([]);
  expect(getButton('Export 2 welds')).toBeEnabled();
});

test('shares nothing after the screen has closed', async () => {
  const {clock, device} = await renderExport();
  await pressButton('Export 2 welds');

  screen.unmount();
  await clock.advanceTime(MAX_POLL_DELAY_MS);

  expect(device.shareSheet.sharedFiles).toEqual([]);
});

test('explains an empty range instead of exporting', async () => {
  await renderExport();

  selectOption('Result', 'Failed');

  expect(
    await screen.findByText('Choose other dates or another result.'),
  ).toBeOnTheScreen();
  expect(getButton('Export')).toBeDisabled();
});

test('explains that a new project has nothing to export', async () => {
  await renderExport([]);

  expect(screen.getByText(/as soon as the first weld/)).toBeOnTheScreen();
});

test('shows a message and no file when the server answers 204', async () => {
  const {api, clock, device} = await renderExport();
  jest.spyOn(api, 'createJob').mockResolvedValue(undefined);

  await runExport(clock);

  expect(screen.getByText('No welds to export')).toBeOnTheScreen();
  expect(device.shareSheet.sharedFiles).toEqual([]);
});

test('names a reversed range', async () => {
  await renderExport();
  selectOption('Dates', 'Choose');

  await pressButton(/^To:/);
  fireEvent.changeText(screen.getByLabelText('Date picker'), '2019-01-01');

  expect(screen.getByText(/end date is before the start/)).toBeOnTheScreen();
  expect(getButton(/^Export/)).toBeDisabled();
});

test('names an unusable separator', async () => {
  await renderExport();

  typeSeparator('"');

  expect(screen.getByText(/Quotes, letters and digits/)).toBeOnTheScreen();
  expect(getButton(/^Export/)).toBeDisabled();
});

test('states the limit of a PDF with photos', async () => {
  await renderExport(Array.from({length: 2001}, () => buildWeld()));

  fireEvent(screen.getByLabelText('Include photos'), 'valueChange', true);

  expect(screen.getByText(/holds up to 2,000 welds/)).toBeOnTheScreen();
  expect(getButton(/^Export/)).toBeDisabled();
});

test('asks for a connection while offline', async () => {
  const {setOnline} = await renderExport();

  await runAction(() => setOnline(false));

  expect(screen.getByText('You are offline')).toBeOnTheScreen();
  expect(getButton(/^Export/)).toBeDisabled();
});

test('warns about welds that are still on the phone', async () => {
  const {device, setOnline, userServices} = await renderExport();
  await runAction(() => setOnline(false));

  await act(async () =>
    userServices.sync.enqueueWeld(await captureWeld(device.files)),
  );

  expect(screen.getByText('1 weld is not fully sent')).toBeOnTheScreen();
});

test('succeeds on retry after a failed job', async () => {
  const {api, clock, device} = await renderExport();
  jest.spyOn(api, 'getJob').mockResolvedValueOnce({state: 'failed', url: null});
  await runExport(clock);
  expect(screen.getByText(/could not create the file/)).toBeOnTheScreen();

  await runExport(clock, 'Try again');

  expect(device.shareSheet.sharedFiles).toEqual([DEMO_FILE]);
});

test('explains a refused request', async () => {
  const {api, clock} = await renderExport();
  jest
    .spyOn(api, 'createJob')
    .mockRejectedValue(new ApiError('service_unavailable', 503));

  await runExport(clock);

  expect(screen.getByText(/not available right now/)).toBeOnTheScreen();
});

test('mentions storage when the download fails', async () => {
  const {clock, device} = await renderExport();
  device.files.setFreeBytes(0);

  await runExport(clock);

  expect(screen.getByText(/free storage on this phone/)).toBeOnTheScreen();
});

test('announces the progress to the screen reader', async () => {
  const {clock} = await renderExport();
  jest.clearAllMocks();

  await runExport(clock);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Creating the file',
  );
});
