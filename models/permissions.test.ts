import {canCreateWeld, canManageProject} from './permissions';

test.each([
  ['manager', 'active', true],
  ['welder', 'active', true],
  ['viewer', 'active', false],
  ['manager', 'completed', false],
  ['welder', 'completed', false],
])(
  'a %s on a project that is %s can create a weld: %s',
  (role, status, expected) => {
    expect(canCreateWeld({role, status})).toBe(expected);
  },
);

test.each([
  ['manager', 'active', true],
  ['welder', 'active', false],
  ['viewer', 'active', false],
  ['manager', 'completed', false],
])(
  'a %s on a project that is %s can manage it: %s',
  (role, status, expected) => {
    expect(canManageProject({role, status})).toBe(expected);
  },
);
