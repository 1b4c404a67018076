import {QueryCache, QueryClient} from '@tanstack/react-query';

import {hasErrorCode, isTransientError} from '../api/ApiError';
import {purgeProject} from './projects';
import {getScopeProjectId, isWeldDetailKey, queryKeys} from './queryKeys';

const STALE_TIME_MS = 10_000;
const MAX_RETRY_COUNT = 1;

export function createQueryClient(): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    queryCache: new QueryCache({
      onError(error, query) {
        const projectId = getScopeProjectId(query.queryKey);
        if (!projectId || !hasErrorCode(error, 'not_a_member')) {
          return;
        }
        // The server gives the same answer for a weld that it has not received.
        if (isWeldDetailKey(query.queryKey)) {
          void queryClient.invalidateQueries({
            queryKey: queryKeys.project(projectId),
          });
        } else {
          purgeProject(queryClient, projectId);
        }
      },
    }),
    defaultOptions: {
      queries: {
        // The cache is the offline copy; `queryPersistence` bounds it.
        gcTime: Infinity,
        staleTime: STALE_TIME_MS,
        retry: (failureCount, error) =>
          failureCount < MAX_RETRY_COUNT && isTransientError(error),
      },
      // Offline, a form must show its error at once instead of waiting.
      mutations: {networkMode: 'always', gcTime: 0},
    },
  });
  return queryClient;
}
