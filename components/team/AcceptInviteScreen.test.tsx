import {fireEvent, screen} from '@testing-library/react-native';
import {Linking} from 'react-native';

import {renderApp} from '../../test/renderApp';
import {addInvite} from '../../test/teamFactories';
import {createTestEnvironment} from '../../test/testEnvironment';
import {pressButton, runAction, signIn} from '../../test/userActions';

const INVITE_TEXT = 'Katrin Vogel invited you as a viewer.';

/** The user is not a member of the project, and has an invite to it. */
async function createInvitedUser(inviteOverrides = {}, options = {}) {
  const environment = await createTestEnvironment(options);
  environment.backend.state.memberships = [];
  const invite = addInvite(environment, {
    email: environment.user.email,
    ...inviteOverrides,
  });
  return {environment, invite, url: `trenchlog://invite/${invite.token}`};
}

function launchFromUrl(environment, url) {
  Linking.getInitialURL.mockResolvedValueOnce(url);
  return renderApp(environment);
}

function emitUrl(url) {
  return runAction(() => {
    for (const [, listener] of Linking.addEventListener.mock.calls) {
      listener({url});
    }
  });
}

const findInviteHeading = () => screen.findByRole('heading', {name: 'Invite'});

beforeEach(() => Linking.addEventListener.mockClear());

test('opens the project after accepting from a link', async () => {
  const {environment, url} = await createInvitedUser();
  await launchFromUrl(environment, url);

  await pressButton('Accept invite');

  expect(await screen.findByRole('tab', {name: 'Team'})).toBeOnTheScreen();
});

test('says which address to sign in with when a link opens signed out', async () => {
  const {environment, url} = await createInvitedUser({}, {isSignedIn: false});

  await launchFromUrl(environment, url);

  expect(await screen.findByText(/^To accept your invite/)).toBeOnTheScreen();
});

test('opens a link that arrives while the app is running', async () => {
  const {environment, url} = await createInvitedUser();
  await renderApp(environment);
  await screen.findByRole('tab', {name: 'Active'});

  await emitUrl(url);

  expect(await findInviteHeading()).toBeOnTheScreen();
});

test('lists the project after accepting from Projects', async () => {
  const {environment} = await createInvitedUser();
  await renderApp(environment);

  await pressButton('Accept invite to Bypass Road North');

  expect(await screen.findByText(/1 active project/)).toBeOnTheScreen();
  expect(screen.queryByText(INVITE_TEXT)).toBeNull();
});

test.each([
  [{status: 'expired'}, 'This invite has expired'],
  [{status: 'revoked'}, 'This invite was revoked'],
  [{status: 'accepted'}, 'Already accepted'],
  [{email: 'other@example.com'}, 'This invite is for another account'],
])('explains an invite with %j', async (overrides, expectedTitle) => {
  const {environment, url} = await createInvitedUser(overrides);

  await launchFromUrl(environment, url);

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Accept invite'})).toBeNull();
});

test('explains an unknown link', async () => {
  await launchFromUrl(await createTestEnvironment(), 'trenchlog://invite/old');

  expect(
    await screen.findByText('This link no longer works'),
  ).toBeOnTheScreen();
});

test('explains an invite that is revoked while it is open', async () => {
  const {environment, invite, url} = await createInvitedUser();
  await launchFromUrl(environment, url);
  await screen.findByRole('button', {name: 'Accept invite'});
  invite.status = 'revoked';

  await pressButton('Accept invite');

  expect(await screen.findByText('This invite was revoked')).toBeOnTheScreen();
});

test('keeps a link opened while signed out through sign-in and the first profile', async () => {
  const {environment, invite, url} = await createInvitedUser(
    {email: 'ines@example.com'},
    {isSignedIn: false},
  );
  await renderApp(environment);
  await emitUrl(url);

  await signIn(environment, invite.email);
  fireEvent.changeText(await screen.findByLabelText('Your name'), 'Ines');
  await pressButton('Continue');

  expect(await findInviteHeading()).toBeOnTheScreen();
});

test('keeps the link through a change of account', async () => {
  const {environment, invite, url} = await createInvitedUser({
    email: 'ines@example.com',
  });
  await launchFromUrl(environment, url);

  await pressButton('Switch account');
  await signIn(environment, invite.email);
  fireEvent.changeText(await screen.findByLabelText('Your name'), 'Ines');
  await pressButton('Continue');

  expect(
    await screen.findByRole('button', {name: 'Accept invite'}),
  ).toBeOnTheScreen();
});

test('does not reopen a closed link at the next sign-in', async () => {
  const {environment, url} = await createInvitedUser();
  await launchFromUrl(environment, url);
  await pressButton('Close');

  await pressButton('Profile');
  await pressButton('Sign out');
  await signIn(environment, environment.user.email);

  expect(await screen.findByRole('tab', {name: 'Active'})).toBeOnTheScreen();
  expect(screen.queryByRole('heading', {name: 'Invite'})).toBeNull();
});
