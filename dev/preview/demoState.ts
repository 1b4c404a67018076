import {v4 as createUuid} from 'uuid';

import type {User} from '../../models/api';
import {createMemoryState, type MemoryState} from '../memory-api/memoryState';
import {SAMPLE_ACCOUNTS, type SampleAccountName} from '../samples/accounts';
import {PHOTO_HEIGHT, PHOTO_WIDTH} from '../samples/drawings';
import {createSampleProjects} from '../samples/projects';
import type {SampleWeld} from '../samples/welds';

function addWeld(
  state: MemoryState,
  sample: SampleWeld,
  componentId: string,
  getUser: (name: SampleAccountName) => User,
) {
  const {id, input, note, invalidReason} = sample;
  const welder = getUser(sample.welder);
  state.welds.push({
    ...input,
    id,
    componentId,
    welderId: welder.id,
    welderName: welder.displayName,
    status: invalidReason ? 'invalid' : 'valid',
    invalidReason,
    note,
    receivedPhotoCount: sample.photos.length,
    createdAt: input.startedAt,
  });
  for (const {variant, ...photo} of sample.photos) {
    const url = `/sample-photos/${variant}`;
    state.photos.push({
      ...photo,
      weldId: id,
      width: PHOTO_WIDTH,
      height: PHOTO_HEIGHT,
      url,
      thumbnailUrl: url,
    });
  }
  const entries = [
    ['note', note],
    ['invalidation', invalidReason],
  ] as const;
  for (const [kind, text] of entries) {
    if (text) {
      state.history.push({
        id: createUuid(),
        weldId: id,
        kind,
        text,
        actorName: getUser('manager').displayName,
        createdAt: sample.reviewedAt,
      });
    }
  }
}

export function createDemoState(nowMs: number): MemoryState {
  const state = createMemoryState();

  function getUser(name: SampleAccountName): User {
    const account = SAMPLE_ACCOUNTS[name];
    let user = state.users.find(({email}) => email === account.email);
    if (!user) {
      const createdAt = new Date(nowMs).toISOString();
      user = {
        ...account,
        id: createUuid(),
        deletionRequestedAt: null,
        createdAt,
      };
      state.users.push(user);
    }
    return user;
  }

  for (const sample of createSampleProjects(nowMs)) {
    const {input, createdAt, completedAt} = sample;
    const status = completedAt ? 'completed' : 'active';
    state.projects.push({...input, status, createdAt, completedAt});
    for (const {account, role} of sample.members) {
      const userId = getUser(account).id;
      state.memberships.push({
        projectId: input.id,
        userId,
        role,
        addedAt: createdAt,
      });
    }
    const componentIds: Record<string, string> = {};
    for (const weld of sample.welds) {
      const componentId = (componentIds[weld.input.barcode] ??= createUuid());
      addWeld(state, weld, componentId, getUser);
    }
  }
  return state;
}
