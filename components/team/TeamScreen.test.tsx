import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {buildProject, buildWeld} from '../../test/factories';
import {renderApp} from '../../test/renderApp';
import {addInvite, addMember} from '../../test/teamFactories';
import {createTestEnvironment} from '../../test/testEnvironment';
import {pressButton, runAction} from '../../test/userActions';

const COMPLETED = {status: 'completed', completedAt: '2025-03-10T12:00:00Z'};

const createEnvironment = (project = {}, welds = []) =>
  createTestEnvironment({projects: [buildProject(project)], welds});

async function openTeam(environment) {
  await renderApp(environment);
  if (environment.backend.state.projects[0].status === 'completed') {
    fireEvent.press(await screen.findByRole('tab', {name: 'Completed'}));
  }
  await pressButton(/Bypass Road North/);
  fireEvent.press(await screen.findByRole('tab', {name: 'Team'}));
  await screen.findByText('Jonas Weber (you)');
}

async function submitInvite(email) {
  await pressButton('Invite member');
  fireEvent.changeText(await screen.findByLabelText('Email'), email);
  await pressButton('Send invite');
}

describe('members', () => {
  test('offers a welder no change to the team', async () => {
    const environment = await createEnvironment({role: 'welder'});
    addMember(environment, 'manager');

    await openTeam(environment);

    expect(screen.getByText('Marta Nowak')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: /Marta Nowak/})).toBeNull();
    expect(screen.queryByRole('button', {name: 'Invite member'})).toBeNull();
  });

  test('tells the only manager why they cannot leave', async () => {
    await openTeam(await createEnvironment());

    expect(screen.getByText(/You are the only manager/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Leave project'})).toBeNull();
  });

  test('shows the new role after a change', async () => {
    const environment = await createEnvironment();
    addMember(environment, 'welder', {company: null});
    await openTeam(environment);

    await pressButton(/Marta Nowak/);
    await pressButton('Change role');
    fireEvent.press(screen.getByRole('radio', {name: /Viewer/}));
    await pressButton('Save');

    await waitFor(() =>
      expect(
        screen.getByRole('button', {name: 'Marta Nowak'}),
      ).toHaveTextContent(/Viewer/),
    );
  });

  test('drops a removed member from the list', async () => {
    const environment = await createEnvironment();
    addMember(environment, 'welder');
    await openTeam(environment);

    await pressButton(/Marta Nowak/);
    await pressButton('Remove from project');
    await pressButton('Remove');

    await waitFor(() => expect(screen.queryByText('Marta Nowak')).toBeNull());
  });

  test('explains a removal that fails offline', async () => {
    const environment = await createEnvironment();
    addMember(environment, 'welder');
    await openTeam(environment);
    environment.backend.setNetworkMode('offline');

    await pressButton(/Marta Nowak/);
    await pressButton('Remove from project');
    await pressButton('Remove');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      /cannot be reached/,
    );
  });

  test('returns to Projects after leaving', async () => {
    await openTeam(await createEnvironment({role: 'viewer'}));

    await pressButton('Leave project');
    await pressButton('Leave');

    expect(await screen.findByText('No projects yet')).toBeOnTheScreen();
  });
});

describe('invites', () => {
  test('lists an invite to a pasted address as pending', async () => {
    await openTeam(await createEnvironment());

    await submitInvite(' Ines Brandt <Ines@Example.com> ');

    expect(
      await screen.findByRole('button', {name: 'ines@example.com'}),
    ).toHaveTextContent(/Pending/);
  });

  test.each([
    ['ines@', /Enter one email address/],
    ['jonas@example.com', /already a member/],
  ])('refuses %s and keeps the text', async (email, expectedMessage) => {
    await openTeam(await createEnvironment());

    await submitInvite(email);

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(email);
  });

  test('drops the refusal once the address is edited', async () => {
    await openTeam(await createEnvironment());
    await submitInvite('jonas@example.com');
    await screen.findByRole('alert');

    await runAction(() =>
      fireEvent.changeText(screen.getByLabelText('Email'), 'ines@example.com'),
    );

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('makes an expired invite pending by resending it', async () => {
    const environment = await createEnvironment();
    addInvite(environment, {status: 'expired'});
    await openTeam(environment);

    await pressButton(/Expired on/);
    await pressButton('Resend invite');

    expect(await screen.findByText(/Pending until/)).toBeOnTheScreen();
  });

  test('drops a revoked invite from the list', async () => {
    const environment = await createEnvironment();
    addInvite(environment);
    await openTeam(environment);

    await pressButton(/ines@example.com/);
    await pressButton('Revoke invite');
    await pressButton('Revoke');

    await waitFor(() =>
      expect(screen.queryByText('ines@example.com')).toBeNull(),
    );
  });
});

describe('completion', () => {
  test('lists the photos not yet received before completing', async () => {
    const weld = {unitWeldNo: 1247, photoCount: 3, receivedPhotoCount: 1};
    await openTeam(await createEnvironment({}, [buildWeld(weld)]));

    await pressButton('More actions');
    await pressButton('Mark completed');

    expect(
      await screen.findByText('2 photos not yet received'),
    ).toBeOnTheScreen();
    expect(
      screen.getByText('Weld 1247, Jonas Weber: 1 of 3'),
    ).toBeOnTheScreen();
  });

  test('explains the read-only state to a welder, without Reopen', async () => {
    await openTeam(await createEnvironment({...COMPLETED, role: 'welder'}));

    expect(screen.getByText(/Read-only/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: /Reopen/})).toBeNull();
  });

  test('lets the manager reopen the project from Team', async () => {
    await openTeam(await createEnvironment(COMPLETED));

    await pressButton('Reopen to change the team');
    await pressButton('Reopen project');

    expect(
      await screen.findByRole('button', {name: 'Invite member'}),
    ).toBeOnTheScreen();
  });
});
