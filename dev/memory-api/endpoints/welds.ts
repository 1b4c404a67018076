import {v4 as createUuid} from 'uuid';

import type {
  User,
  Weld,
  WeldDetail,
  WeldHistoryEntry,
  WeldInput,
} from '../../../models/api';
import {ApiError} from '../../../services/api/ApiError';
import type {WeldsApi} from '../../../services/api/endpoints/welds';
import type {FileRef} from '../../../services/device/files';
import {
  type MemoryServer,
  requireProject,
  requireWritableProject,
} from '../memoryServer';
import {createMemoryWeldReports} from './weldReports';

const PHOTO_SIZE = {width: 1920, height: 1440};

export function createMemoryWeldsApi(
  server: MemoryServer,
  storePhoto: (file: FileRef) => Promise<string | null>,
): WeldsApi {
  const {state, getTimestamp, handle} = server;

  function requireWeld(weldId: string, user: User): Weld {
    const weld = state.welds.find(({id}) => id === weldId);
    if (!weld) {
      throw new ApiError('not_a_member', 403);
    }
    requireProject(state, weld.projectId, user);
    return weld;
  }

  function requireWeldingAccess(projectId: string, user: User) {
    requireWritableProject(state, projectId, user, ['manager', 'welder']);
  }

  function readDetail(weld: Weld): WeldDetail {
    return {
      ...weld,
      photos: state.photos.filter(({weldId}) => weldId === weld.id),
      history: state.history.filter(({weldId}) => weldId === weld.id),
    };
  }

  function publishWeld(weld: Weld) {
    server.publishEvent(weld.projectId, {type: 'weld', weld});
  }

  function addWeld(id: string, input: WeldInput, user: User): Weld {
    requireWeldingAccess(input.projectId, user);
    const weldWithSameBarcode = state.welds.find(
      ({projectId, barcode}) =>
        projectId === input.projectId && barcode === input.barcode,
    );
    const weld: Weld = {
      ...input,
      id,
      componentId: weldWithSameBarcode?.componentId ?? createUuid(),
      welderId: user.id,
      welderName: user.displayName,
      status: 'valid',
      invalidReason: null,
      note: null,
      receivedPhotoCount: 0,
      createdAt: getTimestamp(),
    };
    state.welds.push(weld);
    publishWeld(weld);
    return weld;
  }

  function annotateWeld(
    weldId: string,
    entry: Pick<WeldHistoryEntry, 'kind' | 'text'>,
    changes: Partial<Weld>,
  ) {
    return handle(user => {
      const weld = requireWeld(weldId, user);
      requireWritableProject(state, weld.projectId, user, ['manager']);
      state.history.push({
        ...entry,
        id: createUuid(),
        weldId,
        actorName: user.displayName,
        createdAt: getTimestamp(),
      });
      publishWeld(Object.assign(weld, changes));
      return readDetail(weld);
    });
  }

  return {
    ...createMemoryWeldReports(server),
    putWeld: (weldId, input) =>
      handle(user => {
        requireProject(state, input.projectId, user);
        const weld = state.welds.find(({id}) => id === weldId);
        if (!weld) {
          return addWeld(weldId, input, user);
        }
        const repeated = {...weld, ...input, welderId: user.id};
        if (JSON.stringify(repeated) !== JSON.stringify(weld)) {
          throw new ApiError('weld_conflict', 409);
        }
        return weld;
      }),
    async uploadPhoto(weldId, {id, takenAt, file, onProgress}) {
      const url = await storePhoto(file);
      if (!url) {
        throw new ApiError('file_missing');
      }
      onProgress?.(0.5);
      await handle(user => {
        const weld = requireWeld(weldId, user);
        if (state.photos.some(photo => photo.id === id)) {
          return;
        }
        requireWeldingAccess(weld.projectId, user);
        const links = {url, thumbnailUrl: url};
        state.photos.push({id, weldId, takenAt, ...links, ...PHOTO_SIZE});
        weld.receivedPhotoCount++;
        publishWeld(weld);
      });
    },
    getWeld: weldId => handle(user => readDetail(requireWeld(weldId, user))),
    addNote: (weldId, text) =>
      annotateWeld(weldId, {kind: 'note', text}, {note: text}),
    invalidateWeld: (weldId, reason) =>
      annotateWeld(
        weldId,
        {kind: 'invalidation', text: reason},
        {status: 'invalid', invalidReason: reason},
      ),
  };
}
