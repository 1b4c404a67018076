import {v4 as createUuid} from 'uuid';

import type {SignInResult, TokenPair, User} from '../../../models/api';
import {ApiError} from '../../../services/api/ApiError';
import type {AuthApi} from '../../../services/api/endpoints/auth';
import type {MemoryServer} from '../memoryServer';
import type {MemoryState} from '../memoryState';

const normalizeEmail = (email: string) => email.trim().toLowerCase();

export function openSession(state: MemoryState, user: User): SignInResult {
  const tokens = {accessToken: createUuid(), refreshToken: createUuid()};
  state.sessions.push({...tokens, userId: user.id});
  return {...tokens, user: {...user}};
}

export function refreshSession(
  state: MemoryState,
  refreshToken: string,
): TokenPair {
  const session = state.sessions.find(s => s.refreshToken === refreshToken);
  if (!session) {
    throw new ApiError('invalid_token', 401);
  }
  session.accessToken = createUuid();
  return {accessToken: session.accessToken, refreshToken};
}

export function createMemoryAuthApi({
  state,
  getTimestamp,
  handleAnonymously,
}: MemoryServer): AuthApi {
  function addUser(email: string): User {
    const user: User = {
      id: createUuid(),
      email,
      displayName: null,
      company: null,
      canCreateProjects: !state.invites.some(
        invite => invite.email === email && invite.status === 'pending',
      ),
      deletionRequestedAt: null,
      createdAt: getTimestamp(),
    };
    state.users.push(user);
    return user;
  }

  return {
    requestCode: typedEmail =>
      handleAnonymously(() => {
        const email = normalizeEmail(typedEmail);
        const code = String(Math.floor(Math.random() * 1e6)).padStart(6, '0');
        state.codes[email] = code;
        state.mails.push({kind: 'code', email, text: code});
      }),
    signIn: (typedEmail, code) =>
      handleAnonymously(() => {
        const email = normalizeEmail(typedEmail);
        if (state.codes[email] !== code) {
          throw new ApiError('invalid_code', 400);
        }
        delete state.codes[email];
        const user = state.users.find(other => other.email === email);
        return openSession(state, user ?? addUser(email));
      }),
    signOut: refreshToken =>
      handleAnonymously(() => {
        state.sessions = state.sessions.filter(
          session => session.refreshToken !== refreshToken,
        );
      }),
  };
}
