import type {Page, Role, User, Weld} from '../../models/api';
import type {ApiContext} from '../../services/api/Api';
import {ApiError} from '../../services/api/ApiError';
import type {MemoryState, StoredProject} from './memoryState';

const DEFAULT_PAGE_SIZE = 50;

export type ProjectEvent =
  | {type: 'weld'; weld: Weld}
  | {type: 'project'}
  | {type: 'team'};

/** What the endpoints of one client use in place of an HTTP client. */
export type MemoryServer = {
  state: MemoryState;
  context: ApiContext;
  getTimestamp(): string;
  /** Runs `handler` as the signed-in user, through the simulated network. */
  handle<Result>(handler: (user: User) => Result): Promise<Result>;
  handleAnonymously<Result>(handler: () => Result): Promise<Result>;
  publishEvent(projectId: string, event: ProjectEvent): void;
  watchEvents(
    listener: (projectId: string, event: ProjectEvent) => void,
  ): () => void;
};

export function requireProject(
  state: MemoryState,
  projectId: string,
  user: User,
  allowedRoles: Role[] = ['manager', 'welder', 'viewer'],
): {project: StoredProject; role: Role} {
  const project = state.projects.find(({id}) => id === projectId);
  const role = state.memberships.find(
    member => member.projectId === projectId && member.userId === user.id,
  )?.role;
  if (!project || !role) {
    throw new ApiError('not_a_member', 403);
  }
  if (!allowedRoles.includes(role)) {
    throw new ApiError('role_not_allowed', 403);
  }
  return {project, role};
}

export function requireWritableProject(
  state: MemoryState,
  projectId: string,
  user: User,
  allowedRoles: Role[],
): StoredProject {
  const {project} = requireProject(state, projectId, user, allowedRoles);
  if (project.status === 'completed') {
    throw new ApiError('project_completed', 409);
  }
  return project;
}

/** The cursor is the id of the last item of the previous page. */
export function paginate<Item extends {id: string}>(
  items: Item[],
  {cursor, limit}: {cursor?: string; limit?: number},
): Page<Item> {
  const start = items.findIndex(({id}) => id === cursor) + 1;
  const end = start + (limit ?? DEFAULT_PAGE_SIZE);
  const lastItem = end < items.length ? items[end - 1] : undefined;
  return {items: items.slice(start, end), nextCursor: lastItem?.id ?? null};
}
