import type {QueryClient} from '@tanstack/react-query';

import type {Weld} from '../../models/api';
import type {Api} from '../api/Api';
import {queryKeys} from '../queries/queryKeys';
import {findListedWeld} from '../queries/welds';
import {applyWeldUpdate, refreshQueries} from '../queries/weldUpdates';

const NEWEST_WELD_COUNT = 20;

export type ProjectPollerOptions = {
  api: Api;
  queryClient: QueryClient;
  projectId: string;
  signal: AbortSignal;
};

/**
 * Returns the function that stands in for live events while the socket is down.
 * Lists and pins can be large, so it reloads them only when a count has changed.
 */
export function createProjectPoller({
  api,
  queryClient,
  projectId,
  signal,
}: ProjectPollerOptions): () => void {
  let lastCounts: string | null = null;
  let isPolling = false;

  function hasChanged(weld: Weld): boolean {
    const listedWeld = findListedWeld(queryClient, projectId, weld.id);
    return (
      listedWeld?.receivedPhotoCount !== weld.receivedPhotoCount ||
      listedWeld.note !== weld.note
    );
  }

  async function pollWelds() {
    const [{weldCount, invalidCount}, newestPage] = await Promise.all([
      api.welds.getStatistics(projectId),
      api.welds.listWelds(projectId, {limit: NEWEST_WELD_COUNT}),
    ]);
    if (signal.aborted) {
      return;
    }
    for (const weld of newestPage.items.filter(hasChanged)) {
      applyWeldUpdate(queryClient, weld);
    }
    const counts = `${weldCount}/${invalidCount}`;
    if (counts !== lastCounts) {
      lastCounts = counts;
      refreshQueries(queryClient, queryKeys.projectScope(projectId));
    }
  }

  return () => {
    if (isPolling) {
      return;
    }
    isPolling = true;
    refreshQueries(queryClient, queryKeys.project(projectId));
    refreshQueries(queryClient, queryKeys.members(projectId));
    refreshQueries(queryClient, queryKeys.summary(projectId));
    refreshQueries(queryClient, queryKeys.weldDetails(projectId));
    void pollWelds()
      // The queries above fail for the same cause, and their screens show it.
      .catch(() => undefined)
      .then(() => {
        isPolling = false;
      });
  };
}
