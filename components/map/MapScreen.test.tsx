import {fireEvent, screen} from '@testing-library/react-native';

import {buildWeld, PROJECT_ID} from '../../test/factories';
import {renderProject} from '../../test/renderProject';
import {renderScreen} from '../../test/renderScreen';
import {createTestEnvironment} from '../../test/testEnvironment';
import {pressButton, pressByRole, runAction} from '../../test/userActions';
import {ProjectProvider} from '../projects/ProjectProvider';
import {MapScreen} from './MapScreen';

async function renderMap(welds, deviceOverrides = {}) {
  const environment = await createTestEnvironment({welds});
  Object.assign(environment.device, deviceOverrides);
  return renderScreen(
    <ProjectProvider projectId={PROJECT_ID}>
      <MapScreen />
    </ProjectProvider>,
    {environment},
  );
}

const findButton = name => screen.findByRole('button', {name});

test('flags a position worse than 25 m and draws its circle', async () => {
  await renderMap([buildWeld({gpsAccuracyM: 48})]);

  expect(await findButton('OK weld, position inaccurate')).toBeOnTheScreen();
  expect(screen.getByTestId('map-circle')).toBeOnTheScreen();
});

test('lists all three welds on one coordinate from a marker that shows the failure', async () => {
  const welds = [buildWeld(), buildWeld({result: 'failed'}), buildWeld()];
  const {unhandledActions} = await renderMap(welds);

  fireEvent.press(await findButton('Group of 3 welds, 1 failed'));

  expect(unhandledActions[0].payload.params.weldIds.sort()).toEqual(
    welds.map(({id}) => id).sort(),
  );
});

test('lists the welds of a spot newest first', async () => {
  const welds = [2, 3, 1].map(hour =>
    buildWeld({
      unitWeldNo: 7000 + hour,
      startedAt: `2026-07-01T0${hour}:00:00Z`,
    }),
  );
  await renderProject(await createTestEnvironment({welds}));
  await pressByRole('tab', /Map/);

  await pressButton(/^Group of 3 welds/);

  expect(
    screen.getAllByText(/^700\d$/).map(({children}) => children.join('')),
  ).toEqual(['7003', '7002', '7001']);
});

test('keeps only failed and aborted welds under the Failed filter', async () => {
  await renderMap([buildWeld(), buildWeld({result: 'aborted', lat: 48.53})]);

  fireEvent.press(await screen.findByRole('radio', {name: 'Failed'}));

  expect(await findButton('Aborted weld')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'OK weld'})).toBeNull();
});

test('offers the list when the build has no Maps key', async () => {
  await renderMap([buildWeld()], {MapView: null});

  expect(await findButton('Show all welds')).toBeOnTheScreen();
});

test('explains a denied location permission when asked for the own position', async () => {
  const {device} = await renderMap([buildWeld()]);
  device.permissions.setStatus('location', 'blocked');

  fireEvent.press(await findButton('Show my position'));

  expect(
    await screen.findByText(/allow Trenchlog to use your location/),
  ).toBeOnTheScreen();
});

test('drops the own position when another tab is opened', async () => {
  const {device} = await renderProject(
    await createTestEnvironment({welds: [buildWeld()]}),
  );
  await pressByRole('tab', /Map/);
  await findButton('OK weld');
  await runAction(() =>
    device.location.emitFix({lat: buildWeld().lat, lng: buildWeld().lng}),
  );
  expect(screen.getByLabelText('Your position')).toBeOnTheScreen();

  await pressByRole('tab', /Team/);
  await pressByRole('tab', /Map/);

  expect(screen.queryByLabelText('Your position')).toBeNull();
});
