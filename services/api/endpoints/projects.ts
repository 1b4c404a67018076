import type {
  Member,
  Project,
  ProjectCreate,
  ProjectInput,
} from '../../../models/api';
import {fetchAllPages} from '../fetchAllPages';
import type {HttpClient} from '../httpClient';

export interface ProjectsApi {
  listProjects(): Promise<Project[]>;
  getProject(projectId: string): Promise<Project>;
  /** Idempotent by `input.id`. */
  createProject(input: ProjectCreate): Promise<Project>;
  updateProject(projectId: string, input: ProjectInput): Promise<Project>;
  listMembers(projectId: string): Promise<Member[]>;
}

export function createProjectsApi(http: HttpClient): ProjectsApi {
  return {
    listProjects: () =>
      fetchAllPages(cursor =>
        http.send(client =>
          client.GET('/projects', {params: {query: {cursor}}}),
        ),
      ),
    getProject: projectId =>
      http.send(client =>
        client.GET('/projects/{projectId}', {params: {path: {projectId}}}),
      ),
    createProject: body =>
      http.send(client => client.POST('/projects', {body})),
    updateProject: (projectId, body) =>
      http.send(client =>
        client.PUT('/projects/{projectId}', {
          params: {path: {projectId}},
          body,
        }),
      ),
    listMembers: projectId =>
      fetchAllPages(cursor =>
        http.send(client =>
          client.GET('/projects/{projectId}/members', {
            params: {path: {projectId}, query: {cursor}},
          }),
        ),
      ),
  };
}
