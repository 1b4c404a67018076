import {v4 as createUuid} from 'uuid';

import type {DeletionApi} from '../../../services/api/endpoints/deletion';
import type {MemoryServer} from '../memoryServer';
import {readMember} from './projects';

/** Records requests. Erasure is a job of the real server only. */
export function createMemoryDeletionApi({
  state,
  getTimestamp,
  handle,
}: MemoryServer): DeletionApi {
  return {
    checkDeletion: () =>
      handle(user => ({
        soleManagedProjects: state.projects.flatMap(({id, name}) => {
          const members = state.memberships
            .filter(({projectId}) => projectId === id)
            .map(membership => readMember(state, membership));
          const isSoleManager = members.every(
            ({role, userId}) => role !== 'manager' || userId === user.id,
          );
          const candidates = members.filter(({userId}) => userId !== user.id);
          return isSoleManager ? [{id, name, candidates}] : [];
        }),
      })),
    requestDeletion: ({successors}) =>
      handle(user => {
        for (const membership of state.memberships) {
          if (successors[membership.projectId] === membership.userId) {
            membership.role = 'manager';
          }
        }
        const requestedAt = (user.deletionRequestedAt ??= getTimestamp());
        state.sessions = state.sessions.filter(
          ({userId}) => userId !== user.id,
        );
        return {id: createUuid(), requestedAt, state: 'open'};
      }),
    cancelDeletion: () =>
      handle(user => Object.assign(user, {deletionRequestedAt: null})),
  };
}
