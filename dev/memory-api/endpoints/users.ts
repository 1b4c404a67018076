import type {UsersApi} from '../../../services/api/endpoints/users';
import type {MemoryServer} from '../memoryServer';

export function createMemoryUsersApi({handle}: MemoryServer): UsersApi {
  return {
    getProfile: () => handle(user => user),
    updateProfile: input => handle(user => Object.assign(user, input)),
  };
}
