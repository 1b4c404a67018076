import {v4 as createUuid} from 'uuid';

import type {StoredInvite} from '../dev/memory-api/memoryState';
import type {Role, User} from '../models/api';
import {buildUser, PROJECT_ID} from './factories';
import type {TestEnvironment} from './testEnvironment';

/** Adds another user to the default project. */
export function addMember(
  {backend: {state}}: TestEnvironment,
  role: Role,
  overrides: Partial<User> = {},
): User {
  const user = buildUser({
    id: createUuid(),
    email: 'marta@example.com',
    displayName: 'Marta Nowak',
    ...overrides,
  });
  state.users.push(user);
  state.memberships.push({
    projectId: PROJECT_ID,
    userId: user.id,
    role,
    addedAt: user.createdAt,
  });
  return user;
}

/** Adds a pending invite to the default project. */
export function addInvite(
  {backend: {state}}: TestEnvironment,
  overrides: Partial<StoredInvite> = {},
): StoredInvite {
  const invite: StoredInvite = {
    id: createUuid(),
    token: createUuid(),
    projectId: PROJECT_ID,
    email: 'ines@example.com',
    role: 'viewer',
    status: 'pending',
    inviterName: 'Katrin Vogel',
    createdAt: '2025-03-03T12:00:00Z',
    expiresAt: '2025-03-10T12:00:00Z',
    ...overrides,
  };
  state.invites.push(invite);
  return invite;
}
