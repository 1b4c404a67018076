import {act, fireEvent, screen} from '@testing-library/react-native';

import {flushPromises} from '../../test/fakes/manualClock';
import {renderScreen} from '../../test/renderScreen';
import {createTestEnvironment} from '../../test/testEnvironment';
import {PairingScreen} from './PairingScreen';

async function pressButton(name: string) {
  fireEvent.press(await screen.findByRole('button', {name}));
  await act(flushPromises);
}

it('lists a nearby unit with its name and serial', async () => {
  await renderScreen(<PairingScreen />);

  expect(await screen.findByText('Van 2')).toBeOnTheScreen();
  expect(screen.getByText('EF-20417')).toBeOnTheScreen();
});

it('connects to the chosen unit', async () => {
  await renderScreen(<PairingScreen />);

  await pressButton('Connect to Van 2');

  expect(screen.getByRole('heading', {name: 'Connected'})).toBeOnTheScreen();
});

it('names the last unit after a disconnect', async () => {
  await renderScreen(<PairingScreen />);
  await pressButton('Connect to Van 2');

  await pressButton('Disconnect');

  expect(screen.getByText('Last used: Van 2 · EF-20417')).toBeOnTheScreen();
});

it('says what to check when the unit does not answer', async () => {
  const {device} = await renderScreen(<PairingScreen />);
  await screen.findByText('Van 2');
  device.bluetooth.getUnit().setInRange(false);

  await pressButton('Connect to Van 2');

  expect(
    screen.getByText(/Check that it is on and close by/),
  ).toBeOnTheScreen();
});

it('explains that Bluetooth is off, and searches once it is on', async () => {
  const environment = await createTestEnvironment();
  environment.device.bluetooth.setState('off');
  await renderScreen(<PairingScreen />, {environment});
  expect(await screen.findByText('Bluetooth is off')).toBeOnTheScreen();

  act(() => environment.device.bluetooth.setState('on'));

  expect(screen.getByText('Van 2')).toBeOnTheScreen();
});

it('links to the settings when Bluetooth is denied', async () => {
  const environment = await createTestEnvironment();
  environment.device.permissions.setStatus('bluetooth', 'blocked');
  await renderScreen(<PairingScreen />, {environment});

  await pressButton('Open settings');

  expect(environment.device.permissions.getOpenSettingsCount()).toBe(1);
});
