import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {buildUser, captureWeld} from '../../test/factories';
import {renderApp} from '../../test/renderApp';
import {renderScreen} from '../../test/renderScreen';
import {addMember} from '../../test/teamFactories';
import {createTestEnvironment} from '../../test/testEnvironment';
import {pressButton, runAction} from '../../test/userActions';
import {DeleteAccountScreen} from './DeleteAccountScreen';
import {ProfileScreen} from './ProfileScreen';

/** Queues one weld with one photo, which the server then refuses to take. */
async function queueUnsentWeld({backend, device, userServices}) {
  backend.setNetworkMode('refusing');
  const weld = await captureWeld(device.files);
  await runAction(() => userServices.sync.enqueueWeld(weld));
}

async function confirmDeletion() {
  await pressButton('Request deletion');
  await pressButton('Delete my data');
}

const getStatus = ({session}) => session.store.getState().status;

describe('profile', () => {
  test('shows the saved name', async () => {
    await renderScreen(<ProfileScreen />);

    fireEvent.changeText(screen.getByLabelText('Your name'), ' Jonas Roth ');
    await pressButton('Save profile');

    expect(await screen.findByText('Jonas Roth')).toBeOnTheScreen();
    await waitFor(() =>
      expect(screen.queryByRole('button', {name: 'Save profile'})).toBeNull(),
    );
  });

  test('signs out at once when everything is sent', async () => {
    const {services} = await renderScreen(<ProfileScreen />);

    await pressButton('Sign out');

    expect(getStatus(services)).toBe('signedOut');
  });

  test('warns with the count of unsent welds before signing out', async () => {
    const rendered = await renderScreen(<ProfileScreen />);
    await queueUnsentWeld(rendered);

    await pressButton('Sign out');

    expect(
      screen.getByText('1 weld on this phone is not fully sent'),
    ).toBeOnTheScreen();
    expect(getStatus(rendered.services)).toBe('signedIn');
  });
});

describe('deletion', () => {
  test('records the request and signs out', async () => {
    const {services, user} = await renderScreen(<DeleteAccountScreen />);

    await confirmDeletion();

    await waitFor(() => expect(getStatus(services)).toBe('signedOut'));
    expect(user.deletionRequestedAt).not.toBeNull();
  });

  test('stays signed in when the request fails', async () => {
    const {backend, services} = await renderScreen(<DeleteAccountScreen />);
    await screen.findByText('What is removed');
    backend.setNetworkMode('offline');

    await confirmDeletion();

    expect(await screen.findByRole('alert')).toBeOnTheScreen();
    expect(getStatus(services)).toBe('signedIn');
  });

  test('shows a failure although Back was pressed during the request', async () => {
    const {device, services} = await renderScreen(<DeleteAccountScreen />);
    let rejectRequest;
    jest.spyOn(services.api.deletion, 'requestDeletion').mockReturnValue(
      new Promise((_, reject) => {
        rejectRequest = reject;
      }),
    );
    await confirmDeletion();

    await runAction(() => device.backButton.pressBack());
    await runAction(() => rejectRequest(new Error('Request failed')));

    expect(await screen.findByRole('alert')).toBeOnTheScreen();
  });

  test('is blocked until unsent welds are discarded', async () => {
    const rendered = await renderScreen(<DeleteAccountScreen />);
    const findSubmit = () =>
      screen.findByRole('button', {name: 'Request deletion'});
    await queueUnsentWeld(rendered);
    expect(await findSubmit()).toBeDisabled();

    await pressButton('Discard unsent welds');
    await pressButton('Discard');

    expect(await findSubmit()).toBeEnabled();
  });

  test('preselects no successor and names the consequence', async () => {
    const environment = await createTestEnvironment();
    addMember(environment, 'welder');

    await renderScreen(<DeleteAccountScreen />, {environment});

    expect(await screen.findByRole('radio')).not.toBeChecked();
    expect(screen.getByText(/project is marked completed/)).toBeOnTheScreen();
  });

  test('names the projects without a successor in the confirmation', async () => {
    await renderScreen(<DeleteAccountScreen />);

    await pressButton('Request deletion');

    expect(
      screen.getByText('No successor for Bypass Road North'),
    ).toBeOnTheScreen();
  });

  test('makes the chosen successor a manager', async () => {
    const environment = await createTestEnvironment();
    const successor = addMember(environment, 'welder');
    await renderScreen(<DeleteAccountScreen />, {environment});

    fireEvent.press(await screen.findByRole('radio', {name: /Marta Nowak/}));
    await confirmDeletion();

    expect(environment.backend.state.memberships).toContainEqual(
      expect.objectContaining({userId: successor.id, role: 'manager'}),
    );
  });

  test('opens the app again after "Keep my account"', async () => {
    const user = buildUser({deletionRequestedAt: '2025-03-01T12:00:00Z'});
    await renderApp(await createTestEnvironment({user}));
    expect(await screen.findByText(/erased on .*15/)).toBeOnTheScreen();

    await pressButton('Keep my account');

    expect(await screen.findByText('Bypass Road North')).toBeOnTheScreen();
  });
});
