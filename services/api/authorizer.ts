import type {TokenPair} from '../../models/api';
import {ApiError, hasErrorStatus} from './ApiError';

export type Credentials = TokenPair & {userId: string};

export interface CredentialStore {
  getCredentials(): Credentials | null;
  replaceTokens(tokens: TokenPair): Promise<void>;
  /** Ends the session because the server refused its refresh token. */
  expireSession(): Promise<void>;
}

export interface Authorizer {
  /** Runs `send`, and once more with a new token if it rejects with 401. */
  runAuthorized<Result>(
    send: (accessToken: string) => Promise<Result>,
  ): Promise<Result>;
}

export function createAuthorizer(
  store: CredentialStore,
  requestTokens: (refreshToken: string) => Promise<TokenPair>,
): Authorizer {
  const pendingRefreshes = new Map<string, Promise<void>>();

  // A request must never be repeated with the token of the phone's next user.
  function requireCredentials(userId?: string): Credentials {
    const credentials = store.getCredentials();
    if (!credentials || (userId && credentials.userId !== userId)) {
      throw new ApiError('signed_out');
    }
    return credentials;
  }

  async function refreshTokens(refreshToken: string) {
    const isCurrent = () =>
      store.getCredentials()?.refreshToken === refreshToken;
    try {
      const tokens = await requestTokens(refreshToken);
      if (isCurrent()) {
        await store.replaceTokens(tokens);
      }
    } catch (error) {
      if (hasErrorStatus(error, 401) && isCurrent()) {
        await store.expireSession();
      }
      throw error;
    } finally {
      pendingRefreshes.delete(refreshToken);
    }
  }

  function joinRefresh(refreshToken: string) {
    const refresh =
      pendingRefreshes.get(refreshToken) ?? refreshTokens(refreshToken);
    pendingRefreshes.set(refreshToken, refresh);
    return refresh;
  }

  return {
    async runAuthorized(send) {
      const {userId, accessToken} = requireCredentials();
      try {
        return await send(accessToken);
      } catch (error) {
        if (!hasErrorStatus(error, 401)) {
          throw error;
        }
      }
      const current = requireCredentials(userId);
      if (current.accessToken === accessToken) {
        await joinRefresh(current.refreshToken);
      }
      return send(requireCredentials(userId).accessToken);
    },
  };
}
