import {fireEventAsync, screen} from '@testing-library/react-native';

import {renderApp} from '../../test/renderApp';
import {pressButton} from '../../test/userActions';

async function openFormWithName(name) {
  const environment = await renderApp();
  await pressButton('Create project');
  await fireEventAsync.changeText(
    await screen.findByLabelText('Project name'),
    name,
  );
  return environment;
}

test('refuses a name of only spaces', async () => {
  await openFormWithName('   ');

  await pressButton('Save project');

  expect(
    await screen.findByText('Enter a name for the project.'),
  ).toBeOnTheScreen();
});

test('states the limit for a name that is too long', async () => {
  await openFormWithName('x'.repeat(121));

  await pressButton('Save project');

  expect(
    await screen.findByText('Use at most 120 characters.'),
  ).toBeOnTheScreen();
});

test('lists a saved project under its trimmed name', async () => {
  const {backend} = await openFormWithName(' Mill Lane ');

  await pressButton('Save project');

  expect(await screen.findByText('Mill Lane')).toBeOnTheScreen();
  expect(backend.state.projects.map(({name}) => name)).toContain('Mill Lane');
});

test('keeps the input when saving fails', async () => {
  const {backend} = await openFormWithName('Mill Lane');
  backend.setNetworkMode('refusing');

  await pressButton('Save project');

  expect(await screen.findByRole('alert')).toHaveTextContent(/not available/);
  expect(screen.getByLabelText('Project name')).toHaveDisplayValue('Mill Lane');
});

test('asks before typed text is discarded', async () => {
  await openFormWithName('Mill Lane');

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
