import {millisecondsInDay} from 'date-fns/constants';
import {v4 as createUuid} from 'uuid';

import type {ReceivedInvite, User} from '../../../models/api';
import {ApiError} from '../../../services/api/ApiError';
import type {TeamApi} from '../../../services/api/endpoints/team';
import {
  type MemoryServer,
  requireProject,
  requireWritableProject,
} from '../memoryServer';
import type {MemoryState, StoredInvite} from '../memoryState';
import {readMember, readProject} from './projects';

const INVITE_LIFETIME_MS = 7 * millisecondsInDay;

function requireFound<Item>(item: Item | undefined): Item {
  if (item === undefined) {
    throw new ApiError('not_found', 404);
  }
  return item;
}

function readReceivedInvite(
  state: MemoryState,
  invite: StoredInvite,
  user: User,
): ReceivedInvite {
  if (invite.email !== user.email) {
    throw new ApiError('invite_wrong_account', 403);
  }
  const project = requireFound(
    state.projects.find(({id}) => id === invite.projectId),
  );
  return {
    ...invite,
    projectName: project.name,
    projectStatus: project.status,
    siteAddress: project.siteAddress,
  };
}

export function createMemoryTeamApi({
  state,
  getTimestamp,
  handle,
  publishEvent,
}: MemoryServer): TeamApi {
  const findMembership = (projectId: string, userId: string) =>
    requireFound(
      state.memberships.find(
        member => member.projectId === projectId && member.userId === userId,
      ),
    );
  const findInvite = (inviteId: string) =>
    requireFound(state.invites.find(({id}) => id === inviteId));
  const listOpenInvites = (projectId: string) =>
    state.invites.filter(
      invite =>
        invite.projectId === projectId &&
        ['pending', 'expired'].includes(invite.status),
    );

  function changeTeam<Result>(
    projectId: string,
    applyChange: (user: User) => Result,
  ) {
    return handle(user => {
      requireWritableProject(state, projectId, user, ['manager']);
      const result = applyChange(user);
      publishEvent(projectId, {type: 'team'});
      return result;
    });
  }

  function setCompletion(projectId: string, completedAt: string | null) {
    return handle(user => {
      const {project} = requireProject(state, projectId, user, ['manager']);
      project.status = completedAt ? 'completed' : 'active';
      project.completedAt = completedAt;
      publishEvent(projectId, {type: 'project'});
      return readProject(state, projectId, user);
    });
  }

  return {
    changeRole: (projectId, userId, role) =>
      changeTeam(projectId, () => {
        findMembership(projectId, userId).role = role;
      }),
    removeMember: (projectId, userId) =>
      handle(user => {
        const removed = findMembership(projectId, userId);
        requireWritableProject(state, projectId, user, [
          userId === user.id ? removed.role : 'manager',
        ]);
        state.memberships = state.memberships.filter(item => item !== removed);
        publishEvent(projectId, {type: 'team'});
      }),
    listInvites: projectId =>
      handle(user => {
        requireProject(state, projectId, user, ['manager']);
        return listOpenInvites(projectId);
      }),
    sendInvite: (projectId, {email, role}) =>
      changeTeam(projectId, user => {
        const isMember = state.memberships.some(
          member =>
            member.projectId === projectId &&
            readMember(state, member).email === email,
        );
        if (isMember) {
          throw new ApiError('already_a_member', 409);
        }
        const createdAt = getTimestamp();
        const expiresAtMs = Date.parse(createdAt) + INVITE_LIFETIME_MS;
        const previous = listOpenInvites(projectId).find(
          other => other.email === email,
        );
        const invite: StoredInvite = {
          id: previous?.id ?? createUuid(),
          token: createUuid(),
          projectId,
          email,
          role,
          status: 'pending',
          inviterName: user.displayName,
          createdAt,
          expiresAt: new Date(expiresAtMs).toISOString(),
        };
        state.invites = [
          ...state.invites.filter(other => other !== previous),
          invite,
        ];
        const text = `https://trenchlog.example/invite/${invite.token}`;
        state.mails.push({kind: 'invite', email, text});
        return invite;
      }),
    revokeInvite: (projectId, inviteId) =>
      changeTeam(projectId, () => {
        findInvite(inviteId).status = 'revoked';
      }),
    listReceivedInvites: () =>
      handle(user =>
        state.invites
          .filter(({email}) => email === user.email)
          .filter(({status}) => status === 'pending')
          .map(invite => readReceivedInvite(state, invite, user)),
      ),
    findInvite: token =>
      handle(user => {
        const invite = state.invites.find(other => other.token === token);
        return readReceivedInvite(state, requireFound(invite), user);
      }),
    acceptInvite: inviteId =>
      handle(user => {
        const invite = findInvite(inviteId);
        const {projectId, role, status} = invite;
        if (status !== 'pending') {
          const reason = status === 'accepted' ? 'already_accepted' : status;
          throw new ApiError(`invite_${reason}`, 409);
        }
        invite.status = 'accepted';
        const addedAt = getTimestamp();
        state.memberships.push({projectId, userId: user.id, role, addedAt});
        publishEvent(projectId, {type: 'team'});
        return readProject(state, projectId, user);
      }),
    checkCompletion: projectId =>
      handle(() => {
        const welds = state.welds
          .filter(weld => weld.projectId === projectId)
          .filter(weld => weld.receivedPhotoCount < weld.photoCount);
        return {
          incompleteWelds: welds,
          incompleteWeldCount: welds.length,
          missingPhotoCount: welds.reduce(
            (sum, weld) => sum + weld.photoCount - weld.receivedPhotoCount,
            0,
          ),
        };
      }),
    completeProject: projectId => setCompletion(projectId, getTimestamp()),
    reopenProject: projectId => setCompletion(projectId, null),
  };
}
