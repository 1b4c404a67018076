import {z} from 'zod';
import {createStore, type StoreApi} from 'zustand/vanilla';

import type {SignInResult, User} from '../../models/api';
import type {CredentialStore} from '../api/authorizer';
import type {Device} from '../device/Device';
import {parseJson} from '../parseJson';
import {createTaskQueue} from '../taskQueue';

export type SessionState =
  | {status: 'loading'; user: null}
  | {status: 'signedOut'; user: null; isExpired: boolean}
  | {status: 'signedIn'; user: User};

/** Holds the tokens and the profile, and mirrors them to the keychain. */
export interface SessionStore extends CredentialStore {
  store: StoreApi<SessionState>;
  restoreSession(): Promise<void>;
  beginSession(session: SignInResult): Promise<void>;
  /** Ignores a profile that is not the signed-in user's. */
  setUser(user: User): Promise<void>;
  endSession(): Promise<void>;
}

const userIdSchema = z.object({id: z.string()});

const storedSessionSchema = z.object({
  version: z.literal(1),
  accessToken: z.string(),
  refreshToken: z.string(),
  user: z.custom<User>(user => userIdSchema.safeParse(user).success),
});

export function createSessionStore({
  crashReporter,
  secureStorage,
}: Pick<Device, 'crashReporter' | 'secureStorage'>): SessionStore {
  const store = createStore<SessionState>(() => ({
    status: 'loading',
    user: null,
  }));
  let session: SignInResult | null = null;
  // Writes are ordered, so a slow token write cannot undo a later sign-out.
  const runInOrder = createTaskQueue();

  function publishSession(next: SignInResult | null, isExpired = false) {
    session = next;
    store.setState(
      next
        ? {status: 'signedIn', user: next.user}
        : {status: 'signedOut', user: null, isExpired},
      true,
    );
  }

  function saveSession(next: SignInResult | null, isExpired = false) {
    publishSession(next, isExpired);
    return runInOrder(() =>
      next
        ? secureStorage.writeSecret(JSON.stringify({...next, version: 1}))
        : secureStorage.deleteSecret(),
    ).catch(() => crashReporter.reportFailure('storage', 'session_write'));
  }

  return {
    store,
    async restoreSession() {
      const secret = await secureStorage.readSecret().catch(() => {
        crashReporter.reportFailure('storage', 'session_read');
        return null;
      });
      publishSession(parseJson(secret, storedSessionSchema));
    },
    beginSession: next => saveSession(next),
    endSession: () => saveSession(null),
    expireSession: () => saveSession(null, true),
    getCredentials: () =>
      session && {
        userId: session.user.id,
        accessToken: session.accessToken,
        refreshToken: session.refreshToken,
      },
    async replaceTokens(tokens) {
      if (session) {
        await saveSession({...session, ...tokens});
      }
    },
    async setUser(user) {
      if (session?.user.id === user.id) {
        await saveSession({...session, user});
      }
    },
  };
}
