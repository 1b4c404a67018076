import {v4 as createUuid} from 'uuid';

import type {ExportJob, User} from '../../../models/api';
import {toCalendarDate} from '../../../models/calendar';
import type {ExportFilter} from '../../../models/exportOptions';
import type {ExportsApi} from '../../../services/api/endpoints/exports';
import {type MemoryServer, requireProject} from '../memoryServer';

const FILE_NAME = 'Trenchlog-demo.txt';
const FILE_TEXT =
  'The demo has no export worker. Start "npm run dev" to get real files.';

/** A job is ready at its first poll, with a text file that explains the demo's limit. */
export function createMemoryExportsApi(server: MemoryServer): ExportsApi {
  const {state} = server;

  function countWelds(projectId: string, user: User, filter: ExportFilter) {
    const {timeZone} = requireProject(state, projectId, user).project;
    return state.welds.filter(weld => {
      const date = toCalendarDate(weld.startedAt, timeZone);
      const result = weld.result === 'ok' ? 'ok' : 'failed';
      return (
        weld.projectId === projectId &&
        date >= (filter.from ?? date) &&
        date <= (filter.to ?? date) &&
        ['all', result].includes(filter.resultFilter)
      );
    }).length;
  }

  const createPendingJob = (): ExportJob => ({
    id: createUuid(),
    state: 'pending',
    progress: 0,
    fileName: FILE_NAME,
    url: null,
  });

  return {
    countWelds: (projectId, filter) =>
      server.handle(user => ({
        weldCount: countWelds(projectId, user, filter),
        maxWeldCount: 200_000,
        maxWeldCountWithPhotos: 2_000,
      })),
    createJob: (projectId, input) =>
      server.handle(user =>
        countWelds(projectId, user, input) > 0 ? createPendingJob() : undefined,
      ),
    getJob: (_projectId, id) =>
      server.handle(
        (): ExportJob => ({
          id,
          state: 'ready',
          progress: 1,
          fileName: FILE_NAME,
          url: `data:text/plain,${encodeURIComponent(FILE_TEXT)}`,
        }),
      ),
  };
}
