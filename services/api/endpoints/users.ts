import type {ProfileInput, User} from '../../../models/api';
import type {HttpClient} from '../httpClient';

export interface UsersApi {
  getProfile(): Promise<User>;
  updateProfile(input: ProfileInput): Promise<User>;
}

export function createUsersApi(http: HttpClient): UsersApi {
  return {
    getProfile: () => http.send(client => client.GET('/me')),
    updateProfile: body => http.send(client => client.PUT('/me', {body})),
  };
}
