import type {ExportCount, ExportInput, ExportJob} from '../../../models/api';
import type {ExportFilter} from '../../../models/exportOptions';
import type {HttpClient} from '../httpClient';

export interface ExportsApi {
  countWelds(projectId: string, filter: ExportFilter): Promise<ExportCount>;
  /** Resolves to undefined if no weld matches. */
  createJob(
    projectId: string,
    input: ExportInput,
  ): Promise<ExportJob | undefined>;
  getJob(projectId: string, exportId: string): Promise<ExportJob>;
}

export function createExportsApi(http: HttpClient): ExportsApi {
  return {
    countWelds: (projectId, query) =>
      http.send(client =>
        client.GET('/projects/{projectId}/export-count', {
          params: {path: {projectId}, query},
        }),
      ),
    createJob: (projectId, body) =>
      http.send(client =>
        client.POST('/projects/{projectId}/exports', {
          params: {path: {projectId}},
          body,
        }),
      ),
    getJob: (projectId, exportId) =>
      http.send(client =>
        client.GET('/projects/{projectId}/exports/{exportId}', {
          params: {path: {projectId, exportId}},
        }),
      ),
  };
}
