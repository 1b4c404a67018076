import type {
  CompletionCheck,
  Invite,
  InviteInput,
  Project,
  ReceivedInvite,
  Role,
} from '../../../models/api';
import {fetchAllPages} from '../fetchAllPages';
import type {HttpClient} from '../httpClient';

export interface TeamApi {
  changeRole(projectId: string, userId: string, role: Role): Promise<void>;
  /** With the user's own id, this leaves the project. */
  removeMember(projectId: string, userId: string): Promise<void>;
  /** Resolves to the pending and the expired invites. */
  listInvites(projectId: string): Promise<Invite[]>;
  /** Resends the invite if `input.email` already has one. */
  sendInvite(projectId: string, input: InviteInput): Promise<Invite>;
  revokeInvite(projectId: string, inviteId: string): Promise<void>;
  listReceivedInvites(): Promise<ReceivedInvite[]>;
  findInvite(token: string): Promise<ReceivedInvite>;
  acceptInvite(inviteId: string): Promise<Project>;
  checkCompletion(projectId: string): Promise<CompletionCheck>;
  completeProject(projectId: string): Promise<Project>;
  reopenProject(projectId: string): Promise<Project>;
}

export function createTeamApi(http: HttpClient): TeamApi {
  return {
    changeRole: (projectId, userId, role) =>
      http.send(client =>
        client.PUT('/projects/{projectId}/members/{userId}', {
          params: {path: {projectId, userId}},
          body: {role},
        }),
      ),
    removeMember: (projectId, userId) =>
      http.send(client =>
        client.DELETE('/projects/{projectId}/members/{userId}', {
          params: {path: {projectId, userId}},
        }),
      ),
    listInvites: projectId =>
      fetchAllPages(cursor =>
        http.send(client =>
          client.GET('/projects/{projectId}/invites', {
            params: {path: {projectId}, query: {cursor}},
          }),
        ),
      ),
    sendInvite: (projectId, body) =>
      http.send(client =>
        client.POST('/projects/{projectId}/invites', {
          params: {path: {projectId}},
          body,
        }),
      ),
    revokeInvite: (projectId, inviteId) =>
      http.send(client =>
        client.DELETE('/projects/{projectId}/invites/{inviteId}', {
          params: {path: {projectId, inviteId}},
        }),
      ),
    listReceivedInvites: () =>
      fetchAllPages(cursor =>
        http.send(client =>
          client.GET('/me/invites', {params: {query: {cursor}}}),
        ),
      ),
    findInvite: token =>
      http.send(client => client.POST('/me/invites/lookup', {body: {token}})),
    acceptInvite: inviteId =>
      http.send(client =>
        client.POST('/me/invites/{inviteId}/acceptance', {
          params: {path: {inviteId}},
        }),
      ),
    checkCompletion: projectId =>
      http.send(client =>
        client.GET('/projects/{projectId}/completion-check', {
          params: {path: {projectId}},
        }),
      ),
    completeProject: projectId =>
      http.send(client =>
        client.POST('/projects/{projectId}/completion', {
          params: {path: {projectId}},
        }),
      ),
    reopenProject: projectId =>
      http.send(client =>
        client.DELETE('/projects/{projectId}/completion', {
          params: {path: {projectId}},
        }),
      ),
  };
}
