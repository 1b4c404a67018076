import type {StoreApi} from 'zustand/vanilla';

import type {ProfileInput, User} from '../../models/api';
import type {Api} from '../api/Api';
import type {SessionState, SessionStore} from './sessionStore';

export interface Session {
  store: StoreApi<SessionState>;
  requestCode(email: string): Promise<void>;
  signIn(email: string, code: string): Promise<void>;
  /** Works offline. The queue and the draft stay on the phone. */
  signOut(): Promise<void>;
  updateProfile(input: ProfileInput): Promise<void>;
  /** Fetches the profile, which another device may have changed. */
  reloadProfile(): Promise<void>;
  /** Stores a profile that another endpoint returned. */
  setUser(user: User): Promise<void>;
}

export function createSession(sessionStore: SessionStore, api: Api): Session {
  return {
    store: sessionStore.store,
    setUser: sessionStore.setUser,
    requestCode: email => api.auth.requestCode(email),
    async signIn(email, code) {
      await sessionStore.beginSession(await api.auth.signIn(email, code));
    },
    async signOut() {
      const credentials = sessionStore.getCredentials();
      await sessionStore.endSession();
      if (credentials) {
        // Offline the token is not revoked, but its only copy has been deleted.
        api.auth.signOut(credentials.refreshToken).catch(() => undefined);
      }
    },
    async updateProfile(input) {
      await sessionStore.setUser(await api.users.updateProfile(input));
    },
    async reloadProfile() {
      await sessionStore.setUser(await api.users.getProfile());
    },
  };
}
