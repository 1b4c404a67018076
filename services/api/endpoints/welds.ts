import type {
  Component,
  Page,
  Pins,
  ProjectSummary,
  Statistics,
  Weld,
  WeldDetail,
  WeldInput,
} from '../../../models/api';
import type {WeldFilter} from '../../../models/weldList';
import type {FileRef} from '../../device/files';
import {ApiError} from '../ApiError';
import type {HttpClient} from '../httpClient';

type PageQuery = {cursor?: string; limit?: number};

export type PhotoUpload = {
  id: string;
  takenAt: string;
  file: FileRef;
  onProgress?: (fraction: number) => void;
};

export interface WeldsApi {
  /** Idempotent by `weldId`. */
  putWeld(weldId: string, input: WeldInput): Promise<Weld>;
  /** Idempotent by `photo.id`. */
  uploadPhoto(weldId: string, photo: PhotoUpload): Promise<void>;
  getWeld(weldId: string): Promise<WeldDetail>;
  addNote(weldId: string, text: string): Promise<WeldDetail>;
  invalidateWeld(weldId: string, reason: string): Promise<WeldDetail>;
  listWelds(
    projectId: string,
    query?: WeldFilter & PageQuery,
  ): Promise<Page<Weld>>;
  listComponents(
    projectId: string,
    query?: {search?: string} & PageQuery,
  ): Promise<Page<Component>>;
  getPins(projectId: string): Promise<Pins>;
  getSummary(projectId: string): Promise<ProjectSummary>;
  getStatistics(projectId: string): Promise<Statistics>;
}

/** The phone deletes its copy after an upload, so a bare 200 is not enough. */
function assertAcknowledged(response: {id?: unknown} | null, id: string) {
  if (response?.id !== id) {
    throw new ApiError('invalid_response');
  }
}

export function createWeldsApi(http: HttpClient): WeldsApi {
  return {
    async putWeld(weldId, body) {
      const weld = await http.send(client =>
        client.PUT('/welds/{weldId}', {params: {path: {weldId}}, body}),
      );
      assertAcknowledged(weld, weldId);
      return weld;
    },
    async uploadPhoto(weldId, {id, takenAt, file, onProgress}) {
      const photo = await http.uploadFile({
        path: `/welds/${weldId}/photos`,
        fields: {id, takenAt},
        file,
        onProgress,
      });
      assertAcknowledged(photo, id);
    },
    async getWeld(weldId) {
      const weld = await http.send(client =>
        client.GET('/welds/{weldId}', {params: {path: {weldId}}}),
      );
      assertAcknowledged(weld, weldId);
      return weld;
    },
    addNote: (weldId, text) =>
      http.send(client =>
        client.POST('/welds/{weldId}/notes', {
          params: {path: {weldId}},
          body: {text},
        }),
      ),
    invalidateWeld: (weldId, reason) =>
      http.send(client =>
        client.POST('/welds/{weldId}/invalidation', {
          params: {path: {weldId}},
          body: {reason},
        }),
      ),
    listWelds: (projectId, query) =>
      http.send(client =>
        client.GET('/projects/{projectId}/welds', {
          params: {path: {projectId}, query},
        }),
      ),
    listComponents: (projectId, query) =>
      http.send(client =>
        client.GET('/projects/{projectId}/components', {
          params: {path: {projectId}, query},
        }),
      ),
    getPins: projectId =>
      http.send(client =>
        client.GET('/projects/{projectId}/pins', {params: {path: {projectId}}}),
      ),
    getSummary: projectId =>
      http.send(client =>
        client.GET('/projects/{projectId}/summary', {
          params: {path: {projectId}},
        }),
      ),
    getStatistics: projectId =>
      http.send(client =>
        client.GET('/projects/{projectId}/statistics', {
          params: {path: {projectId}},
        }),
      ),
  };
}
