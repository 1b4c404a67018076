import {type QueryClient, queryOptions} from '@tanstack/react-query';

import type {Api} from '../api/Api';
import {queryKeys} from './queryKeys';

/** For answers that a decision rests on, where an old one would mislead. */
const UNCACHED = {gcTime: 0, staleTime: 0, meta: {persist: false}};

export function getInvitesQuery(api: Api, projectId: string) {
  return queryOptions({
    queryKey: queryKeys.invites(projectId),
    queryFn: () => api.team.listInvites(projectId),
  });
}

export function getReceivedInvitesQuery(api: Api) {
  return queryOptions({
    queryKey: queryKeys.receivedInvites,
    queryFn: () => api.team.listReceivedInvites(),
  });
}

export function getLinkedInviteQuery(api: Api, token: string) {
  return queryOptions({
    ...UNCACHED,
    queryKey: queryKeys.linkedInvite(token),
    queryFn: () => api.team.findInvite(token),
  });
}

export function getCompletionCheckQuery(api: Api, projectId: string) {
  return queryOptions({
    ...UNCACHED,
    queryKey: queryKeys.completionCheck(projectId),
    queryFn: () => api.team.checkCompletion(projectId),
  });
}

export function getDeletionCheckQuery(api: Api) {
  return queryOptions({
    ...UNCACHED,
    queryKey: queryKeys.deletionCheck,
    queryFn: () => api.deletion.checkDeletion(),
  });
}

/** Refetches the members, the invites, and the project with the user's role. */
export function invalidateTeam(queryClient: QueryClient, projectId: string) {
  return Promise.all([
    queryClient.invalidateQueries({queryKey: queryKeys.members(projectId)}),
    queryClient.invalidateQueries({queryKey: queryKeys.project(projectId)}),
  ]);
}
