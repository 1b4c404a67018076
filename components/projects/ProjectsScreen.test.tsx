import {screen} from '@testing-library/react-native';

import {buildProject, buildUser} from '../../test/factories';
import {renderApp} from '../../test/renderApp';
import {renderScreen} from '../../test/renderScreen';
import {createTestEnvironment} from '../../test/testEnvironment';
import {pressButton} from '../../test/userActions';
import {ProjectsScreen} from './ProjectsScreen';

async function renderProjects(status, options) {
  await renderScreen(<ProjectsScreen status={status} order="activity" />, {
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

test('sorts the projects by name with the sort toggle', async () => {
  const projects = [
    buildProject({
      id: 'older',
      name: 'Abbey Lane',
      createdAt: '2026-06-01T08:00:00Z',
    }),
    buildProject({
      id: 'newer',
      name: 'Mill Lane',
      createdAt: '2026-06-02T08:00:00Z',
    }),
  ];
  const getListedNames = () =>
    screen.getAllByText(/Lane$/).map(({props}) => props.children);
  await renderApp(await createTestEnvironment({projects}));
  await screen.findByText('Mill Lane');
  expect(getListedNames()).toEqual(['Mill Lane', 'Abbey Lane']);

  await pressButton('Sort by name');

  expect(getListedNames()).toEqual(['Abbey Lane', 'Mill Lane']);
});
