import {screen} from '@testing-library/react-native';

import {buildProject, buildUser} from '../../test/factories';
import {renderScreen} from '../../test/renderScreen';
import {createTestEnvironment} from '../../test/testEnvironment';
import {ProjectsScreen} from './ProjectsScreen';

async function renderProjects(status, options) {
  await renderScreen(<ProjectsScreen status={status} />, {
    environment: await createTestEnvironment(options),
  });
}

test('tells a user who manages no projects to ask for an invite', async () => {
  await renderProjects('active', {
    user: buildUser({canCreateProjects: false}),
    projects: [],
  });

  expect(
    await screen.findByText('Ask your manager for an invite'),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Create project'})).toBeNull();
});

test('lists only completed projects under Completed', async () => {
  const projects = [
    buildProject(),
    buildProject({id: 'completed', name: 'Mill Lane', status: 'completed'}),
  ];

  await renderProjects('completed', {projects});

  expect(await screen.findByText('Mill Lane')).toBeOnTheScreen();
  expect(screen.queryByText('Bypass Road North')).toBeNull();
});
