import type {CreateApi} from './Api';
import {createAuthApi} from './endpoints/auth';
import {createDeletionApi} from './endpoints/deletion';
import {createExportsApi} from './endpoints/exports';
import {createLiveApi} from './endpoints/live';
import {createProjectsApi} from './endpoints/projects';
import {createTeamApi} from './endpoints/team';
import {createUsersApi} from './endpoints/users';
import {createWeldsApi} from './endpoints/welds';
import {createHttpClient, type FetchRequest} from './httpClient';

export function createHttpApi(
  baseUrl: string,
  fetchRequest: FetchRequest = request => fetch(request),
): CreateApi {
  return context => {
    const http = createHttpClient(
      baseUrl.replace(/\/$/, ''),
      context,
      fetchRequest,
    );
    return {
      auth: createAuthApi(http),
      deletion: createDeletionApi(http),
      exports: createExportsApi(http),
      live: createLiveApi(http),
      projects: createProjectsApi(http),
      team: createTeamApi(http),
      users: createUsersApi(http),
      welds: createWeldsApi(http),
    };
  };
}
