import {type QueryClient, queryOptions} from '@tanstack/react-query';

import type {Project} from '../../models/api';
import type {Api} from '../api/Api';
import {ApiError} from '../api/ApiError';
import {getScopeProjectId, queryKeys} from './queryKeys';

export function getProjectsQuery(api: Api) {
  return queryOptions({
    queryKey: queryKeys.projects,
    async queryFn({client, signal}) {
      const projects = await api.projects.listProjects();
      if (!signal.aborted) {
        alignProjectScopes(client, projects);
      }
      return projects;
    },
  });
}

export function getProjectQuery(api: Api, projectId: string) {
  return queryOptions({
    queryKey: queryKeys.project(projectId),
    queryFn: () => api.projects.getProject(projectId),
  });
}

export function getMembersQuery(api: Api, projectId: string) {
  return queryOptions({
    queryKey: queryKeys.members(projectId),
    queryFn: () => api.projects.listMembers(projectId),
  });
}

/** Lets every listed project open offline, and drops those no longer listed. */
function alignProjectScopes(queryClient: QueryClient, projects: Project[]) {
  const listedIds = new Set<string | null>(projects.map(({id}) => id));
  queryClient.removeQueries({
    queryKey: queryKeys.projectScopes,
    predicate: query =>
      query.getObserversCount() === 0 &&
      !listedIds.has(getScopeProjectId(query.queryKey)),
  });
  for (const project of projects) {
    queryClient.setQueryData(queryKeys.project(project.id), project);
  }
}

/** Writes a created or changed project to its detail and to the list. */
export function applyProjectUpdate(queryClient: QueryClient, project: Project) {
  // A list request that started before the change would undo it.
  void queryClient.cancelQueries({queryKey: queryKeys.projects});
  queryClient.setQueryData(queryKeys.project(project.id), project);
  queryClient.setQueryData<Project[]>(queryKeys.projects, projects =>
    projects?.some(({id}) => id === project.id)
      ? projects.map(other => (other.id === project.id ? project : other))
      : projects && [project, ...projects],
  );
  void queryClient.invalidateQueries({queryKey: queryKeys.projects});
}

/** Forgets a project that the user has lost access to. Its open screens get a 403. */
export function purgeProject(queryClient: QueryClient, projectId: string) {
  const queries = queryClient
    .getQueryCache()
    .findAll({queryKey: queryKeys.projectScope(projectId)});
  for (const query of queries) {
    void query.cancel({silent: true});
    query.setState({
      data: undefined,
      dataUpdatedAt: 0,
      error: new ApiError('not_a_member', 403),
      fetchStatus: 'idle',
      status: 'error',
    });
  }
  queryClient.setQueryData<Project[]>(queryKeys.projects, projects =>
    projects?.filter(({id}) => id !== projectId),
  );
}
