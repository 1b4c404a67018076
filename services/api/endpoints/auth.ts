import type {SignInResult} from '../../../models/api';
import type {HttpClient} from '../httpClient';

export interface AuthApi {
  requestCode(email: string): Promise<void>;
  signIn(email: string, code: string): Promise<SignInResult>;
  signOut(refreshToken: string): Promise<void>;
}

export function createAuthApi(http: HttpClient): AuthApi {
  return {
    requestCode: email =>
      http.sendAnonymously(client =>
        client.POST('/auth/code', {body: {email}}),
      ),
    signIn: (email, code) =>
      http.sendAnonymously(client =>
        client.POST('/auth/session', {body: {email, code}}),
      ),
    signOut: refreshToken =>
      http.sendAnonymously(client =>
        client.POST('/auth/sign-out', {body: {refreshToken}}),
      ),
  };
}
