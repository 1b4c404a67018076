import {buildProject} from '../test/factories';
import {sortProjects} from './projectOrder';

const getNames = projects => projects.map(({name}) => name);

test('counts the creation of a project without welds as its last activity', () => {
  const projects = [
    buildProject({name: 'Welded', lastWeldAt: '2026-06-01T08:00:00Z'}),
    buildProject({
      name: 'New',
      lastWeldAt: null,
      createdAt: '2026-06-02T08:00:00Z',
    }),
  ];

  expect(getNames(sortProjects(projects, 'activity', 'en'))).toEqual([
    'New',
    'Welded',
  ]);
});

test('sorts names by letter and number instead of by code point', () => {
  const projects = ['Zell', 'Los 10', 'Ölmühle', 'los 2'].map(name =>
    buildProject({name}),
  );

  expect(getNames(sortProjects(projects, 'name', 'de'))).toEqual([
    'los 2',
    'Los 10',
    'Ölmühle',
    'Zell',
  ]);
});
