import type {Member, Project, User} from '../../../models/api';
import type {ProjectsApi} from '../../../services/api/endpoints/projects';
import {
  type MemoryServer,
  requireProject,
  requireWritableProject,
} from '../memoryServer';
import type {Membership, MemoryState} from '../memoryState';

export function readProject(
  state: MemoryState,
  projectId: string,
  user: User,
): Project {
  const {project, role} = requireProject(state, projectId, user);
  const weldTimes = state.welds
    .filter(weld => weld.projectId === projectId)
    .map(weld => weld.startedAt)
    .sort();
  return {
    ...project,
    role,
    weldCount: weldTimes.length,
    lastWeldAt: weldTimes.at(-1) ?? null,
  };
}

export function readMember(
  state: MemoryState,
  {userId, role, addedAt}: Membership,
): Member {
  const user = state.users.find(({id}) => id === userId);
  return {
    userId,
    displayName: user?.displayName ?? null,
    email: user?.email ?? null,
    company: user?.company ?? null,
    role,
    addedAt,
  };
}

export function createMemoryProjectsApi({
  state,
  getTimestamp,
  handle,
  publishEvent,
}: MemoryServer): ProjectsApi {
  return {
    listProjects: () =>
      handle(user =>
        state.memberships
          .filter(({userId}) => userId === user.id)
          .map(({projectId}) => readProject(state, projectId, user)),
      ),
    getProject: projectId =>
      handle(user => readProject(state, projectId, user)),
    createProject: input =>
      handle(user => {
        if (!state.projects.some(({id}) => id === input.id)) {
          const createdAt = getTimestamp();
          state.projects.push({
            ...input,
            status: 'active',
            completedAt: null,
            createdAt,
          });
          state.memberships.push({
            projectId: input.id,
            userId: user.id,
            role: 'manager',
            addedAt: createdAt,
          });
        }
        return readProject(state, input.id, user);
      }),
    updateProject: (projectId, input) =>
      handle(user => {
        Object.assign(
          requireWritableProject(state, projectId, user, ['manager']),
          input,
        );
        publishEvent(projectId, {type: 'project'});
        return readProject(state, projectId, user);
      }),
    listMembers: projectId =>
      handle(user => {
        requireProject(state, projectId, user);
        return state.memberships
          .filter(membership => membership.projectId === projectId)
          .map(membership => readMember(state, membership));
      }),
  };
}
