import type {Query, QueryClient, QueryKey} from '@tanstack/react-query';

import type {Pins, Weld, WeldDetail} from '../../models/api';
import {upsertPin} from '../../models/pinColumns';
import {isOlderCopy} from '../../models/weld';
import {upsertWeld, type WeldFilter} from '../../models/weldList';
import {queryKeys} from './queryKeys';
import {findListedWeld, type WeldPages} from './welds';

function findQueries(queryClient: QueryClient, queryKey: QueryKey): Query[] {
  return queryClient.getQueryCache().findAll({queryKey});
}

/** A request in flight may have read the database before the change that is being applied. */
function runAfterFetch(query: Query, callback: () => void) {
  if (query.state.fetchStatus !== 'idle') {
    query.promise?.then(callback, callback);
  }
}

/**
 * Refetches the observed queries under `queryKey` and marks the others stale.
 * A burst of calls costs each query one request after the one in flight.
 */
export function refreshQueries(queryClient: QueryClient, queryKey: QueryKey) {
  for (const query of findQueries(queryClient, queryKey)) {
    const invalidateQuery = () => {
      void queryClient.invalidateQueries(
        {predicate: other => other === query},
        {cancelRefetch: false},
      );
    };
    runAfterFetch(query, invalidateQuery);
    invalidateQuery();
  }
}

/** Changes the data of each query under `queryKey`, but not how stale it is. */
function patchQueries<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  getPatchedData: (data: Data, queryKey: QueryKey) => Data,
) {
  for (const query of findQueries(queryClient, queryKey)) {
    const patchQuery = () => {
      const {dataUpdatedAt, isInvalidated} = query.state;
      const data = queryClient.getQueryData<Data>(query.queryKey);
      const patchedData = data && getPatchedData(data, query.queryKey);
      if (patchedData === data) {
        return;
      }
      queryClient.setQueryData(query.queryKey, patchedData, {
        updatedAt: dataUpdatedAt,
      });
      if (isInvalidated) {
        query.invalidate();
      }
    };
    runAfterFetch(query, patchQuery);
    patchQuery();
  }
}

function updateLists(queryClient: QueryClient, weld: Weld) {
  patchQueries<WeldPages>(
    queryClient,
    queryKeys.weldLists(weld.projectId),
    (data, queryKey) => {
      // `getWeldListQuery` appends the filter to the key.
      const filter = queryKey[queryKey.length - 1] as WeldFilter;
      const pages = upsertWeld(data.pages, weld, filter);
      return pages === data.pages ? data : {...data, pages};
    },
  );
}

function updateCounts(queryClient: QueryClient, weld: Weld) {
  const {projectId} = weld;
  refreshQueries(queryClient, queryKeys.project(projectId));
  refreshQueries(queryClient, queryKeys.summary(projectId));
  refreshQueries(queryClient, queryKeys.statistics(projectId));
  refreshQueries(queryClient, queryKeys.componentLists(projectId));
}

function updateOverviews(queryClient: QueryClient, weld: Weld) {
  const listedWeld = findListedWeld(queryClient, weld.projectId, weld.id);
  updateLists(queryClient, weld);
  patchQueries<Pins>(queryClient, queryKeys.pins(weld.projectId), pins =>
    upsertPin(pins, weld),
  );
  // A photo or a note changes no count.
  if (listedWeld?.status !== weld.status) {
    updateCounts(queryClient, weld);
  }
}

/** Writes a new or changed weld to every cached list, pin set and detail. */
export function applyWeldUpdate(
  queryClient: QueryClient,
  update: Weld | WeldDetail,
) {
  const detailKey = queryKeys.weld(update.projectId, update.id);
  patchQueries<WeldDetail>(queryClient, detailKey, detail =>
    isOlderCopy(update, detail) ? detail : {...detail, ...update},
  );
  if ('photos' in update) {
    const {photos, history, ...weld} = update;
    queryClient.setQueryData<WeldDetail>(
      detailKey,
      detail => detail ?? {...weld, photos, history},
    );
    updateOverviews(queryClient, weld);
    return;
  }
  // Only the detail route returns the photos and the history.
  refreshQueries(queryClient, detailKey);
  updateOverviews(queryClient, update);
}

/** Keeps the first page of each list, because a refetch reloads every cached page. */
export function trimWeldLists(queryClient: QueryClient, projectId: string) {
  patchQueries<WeldPages>(queryClient, queryKeys.weldLists(projectId), data =>
    data.pages.length > 1
      ? {pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1)}
      : data,
  );
}
