import {screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';

import {renderScreen} from '../../test/renderScreen';
import {createTestEnvironment} from '../../test/testEnvironment';
import {pressButton, runAction} from '../../test/userActions';
import {PairingScreen} from './PairingScreen';

test('lists a nearby unit with its name and serial', async () => {
  await renderScreen(<PairingScreen />);

  expect(await screen.findByText('Van 2')).toBeOnTheScreen();
  expect(screen.getByText('EF-20417')).toBeOnTheScreen();
});

test('connects to the chosen unit', async () => {
  await renderScreen(<PairingScreen />);

  await pressButton('Connect to Van 2');

  expect(screen.getByRole('heading', {name: 'Connected'})).toBeOnTheScreen();
});

test('names the last unit after a disconnect', async () => {
  await renderScreen(<PairingScreen />);
  await pressButton('Connect to Van 2');

  await pressButton('Disconnect');

  expect(screen.getByText('Last used: Van 2 · EF-20417')).toBeOnTheScreen();
});

test('says what to check when the unit does not answer', async () => {
  const {device} = await renderScreen(<PairingScreen />);
  await screen.findByText('Van 2');
  device.bluetooth.getUnit().setInRange(false);

  await pressButton('Connect to Van 2');

  expect(
    screen.getByText(/Check that it is on and close by/),
  ).toBeOnTheScreen();
});

test('explains that Bluetooth is off, and searches once it is on', async () => {
  const environment = await createTestEnvironment();
  environment.device.bluetooth.setState('off');
  await renderScreen(<PairingScreen />, {environment});
  expect(await screen.findByText('Bluetooth is off')).toBeOnTheScreen();

  await runAction(() => environment.device.bluetooth.setState('on'));

  expect(screen.getByText('Van 2')).toBeOnTheScreen();
});

test('links to the settings when Bluetooth is denied', async () => {
  const environment = await createTestEnvironment();
  environment.device.permissions.setStatus('bluetooth', 'blocked');
  await renderScreen(<PairingScreen />, {environment});

  await pressButton('Open settings');

  expect(environment.device.permissions.getOpenSettingsCount()).toBe(1);
});

it('links to the settings when the permission check fails', async () => {
  const environment = await createTestEnvironment();
  jest
    .spyOn(environment.device.permissions, 'checkPermission')
    .mockRejectedValue(new Error('No activity'));

  await renderScreen(<PairingScreen />, {environment});

  expect(
    await screen.findByRole('button', {name: 'Open settings'}),
  ).toBeOnTheScreen();
});

it('shows an error when the settings cannot be opened', async () => {
  const environment = await createTestEnvironment();
  const {permissions} = environment.device;
  permissions.setStatus('bluetooth', 'blocked');
  jest
    .spyOn(permissions, 'openSettings')
    .mockRejectedValue(new Error('No activity'));
  await renderScreen(<PairingScreen />, {environment});

  await pressButton('Open settings');

  expect(screen.getByText(/^Something went wrong/)).toBeOnTheScreen();
});

test('announces the connection to the screen reader', async () => {
  await renderScreen(<PairingScreen />);
  jest.clearAllMocks();

  await pressButton('Connect to Van 2');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Connected',
  );
});
