import {fireEvent, screen} from '@testing-library/react-native';

import {renderApp} from '../../test/renderApp';
import {createTestEnvironment} from '../../test/testEnvironment';

async function renderSignedOut() {
  return renderApp(await createTestEnvironment({isSignedIn: false}));
}

function submitEmail(text) {
  fireEvent.changeText(screen.getByLabelText('Email'), text);
  fireEvent.press(screen.getByRole('button', {name: 'Send code'}));
}

async function requestCode(backend, email) {
  submitEmail(email);
  await screen.findByText('Enter your code');
  return backend.state.mails.at(-1).text;
}

const enterCode = text =>
  fireEvent.changeText(screen.getByLabelText('Sign-in code'), text);

test('names the problem with an incomplete email address', async () => {
  await renderSignedOut();

  submitEmail('jonas@example');

  expect(screen.getByRole('alert')).toHaveTextContent(
    /Enter one email address/,
  );
});

test('drops the error once the address is edited', async () => {
  await renderSignedOut();
  submitEmail('jonas@example');

  fireEvent.changeText(screen.getByLabelText('Email'), 'jonas@example.com');

  expect(screen.queryByRole('alert')).toBeNull();
});

test('keeps the address and says why when the server cannot be reached', async () => {
  const {backend} = await renderSignedOut();
  backend.setNetworkMode('offline');

  submitEmail('jonas@example.com');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /cannot be reached/,
  );
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(
    'jonas@example.com',
  );
});

test('signs in with a code that was pasted with spaces', async () => {
  const {backend, user} = await renderSignedOut();
  const code = await requestCode(backend, user.email);

  enterCode(` ${code.slice(0, 3)} ${code.slice(3)}\n`);

  expect(await screen.findByText('Bypass Road North')).toBeOnTheScreen();
});

test('shows an inline error for a wrong code', async () => {
  const {backend, user} = await renderSignedOut();
  const code = await requestCode(backend, user.email);

  enterCode(code === '111111' ? '222222' : '111111');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /That code is wrong/,
  );
});

test('replaces a wrong code with one that is pasted after it', async () => {
  const {backend, user} = await renderSignedOut();
  const code = await requestCode(backend, user.email);
  const wrongCode = code === '111111' ? '222222' : '111111';
  enterCode(wrongCode);
  await screen.findByRole('alert');

  enterCode(wrongCode + code);

  expect(await screen.findByText('Bypass Road North')).toBeOnTheScreen();
});

test('requires a name after the first sign-in', async () => {
  const {backend} = await renderSignedOut();
  enterCode(await requestCode(backend, 'new@example.com'));

  fireEvent.press(await screen.findByRole('button', {name: 'Continue'}));

  expect(await screen.findByText('Enter your name.')).toBeOnTheScreen();
});
