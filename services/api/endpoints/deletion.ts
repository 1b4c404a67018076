import type {
  DeletionCheck,
  DeletionInput,
  DeletionRequest,
  User,
} from '../../../models/api';
import type {HttpClient} from '../httpClient';

export interface DeletionApi {
  checkDeletion(): Promise<DeletionCheck>;
  /** Revokes every session of the user, this one included. */
  requestDeletion(input: DeletionInput): Promise<DeletionRequest>;
  cancelDeletion(): Promise<User>;
}

export function createDeletionApi(http: HttpClient): DeletionApi {
  return {
    checkDeletion: () => http.send(client => client.GET('/me/deletion-check')),
    requestDeletion: body =>
      http.send(client => client.POST('/me/deletion-request', {body})),
    cancelDeletion: () =>
      http.send(client => client.DELETE('/me/deletion-request')),
  };
}
