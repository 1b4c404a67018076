/** Everything of a project starts with `projectScope`, so it is purged together. */
export const queryKeys = {
  projects: ['projects'] as const,
  receivedInvites: ['receivedInvites'] as const,
  linkedInvite: (token: string) => ['linkedInvite', token] as const,
  deletionCheck: ['deletionCheck'] as const,
  projectScopes: ['project'] as const,
  projectScope: (projectId: string) => ['project', projectId] as const,
  project: (projectId: string) => ['project', projectId, 'detail'] as const,
  members: (projectId: string) => ['project', projectId, 'members'] as const,
  /** Below `members`, so that a change of the team refetches both. */
  invites: (projectId: string) =>
    ['project', projectId, 'members', 'invites'] as const,
  completionCheck: (projectId: string) =>
    ['project', projectId, 'completionCheck'] as const,
  /** The prefix of every paged weld list; append the filter. */
  weldLists: (projectId: string) => ['project', projectId, 'welds'] as const,
  weldDetails: (projectId: string) => ['project', projectId, 'weld'] as const,
  weld: (projectId: string, weldId: string) =>
    ['project', projectId, 'weld', weldId] as const,
  /** All components, and the prefix of each search among them. */
  componentLists: (projectId: string) =>
    ['project', projectId, 'components'] as const,
  /** The prefix of every export count; append the filter. */
  exportCounts: (projectId: string) =>
    ['project', projectId, 'exportCount'] as const,
  pins: (projectId: string) => ['project', projectId, 'pins'] as const,
  summary: (projectId: string) => ['project', projectId, 'summary'] as const,
  statistics: (projectId: string) =>
    ['project', projectId, 'statistics'] as const,
};

export function isWeldDetailKey(queryKey: readonly unknown[]): boolean {
  return queryKey[2] === 'weld';
}

export function getScopeProjectId(queryKey: readonly unknown[]): string | null {
  const [scope, projectId] = queryKey;
  return scope === 'project' && typeof projectId === 'string'
    ? projectId
    : null;
}
