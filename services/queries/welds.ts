import {
  type InfiniteData,
  infiniteQueryOptions,
  type QueryClient,
  queryOptions,
  replaceEqualDeep,
} from '@tanstack/react-query';

import type {Page, Weld} from '../../models/api';
import type {WeldFilter} from '../../models/weldList';
import type {Api} from '../api/Api';
import {fetchAllPages} from '../api/fetchAllPages';
import {queryKeys} from './queryKeys';

/** The server's maximum. The feed's first page is also the offline copy. */
export const PAGE_SIZE = 200;
const SEARCH_GC_TIME_MS = 60_000;

export type WeldPages = InfiniteData<Page<Weld>>;

export function flattenPages(data: WeldPages | undefined): Weld[] {
  return data?.pages.flatMap(page => page.items) ?? [];
}

/**
 * The default structural sharing compares by index, so one new weld at the top
 * would give every row a new object and defeat its memoisation.
 */
function shareWeldsById(oldData: WeldPages | undefined, newData: WeldPages) {
  const oldWelds = new Map(flattenPages(oldData).map(weld => [weld.id, weld]));
  const pages = newData.pages.map(page => ({
    ...page,
    items: page.items.map(weld =>
      replaceEqualDeep(oldWelds.get(weld.id), weld),
    ),
  }));
  const sharedData = {...newData, pages};
  // A refetch that brings no change then renders nothing.
  return oldData && replaceEqualDeep(oldData, sharedData) === oldData
    ? oldData
    : sharedData;
}

export function getWeldListQuery(
  api: Api,
  projectId: string,
  filter: WeldFilter = {},
) {
  return infiniteQueryOptions({
    queryKey: [...queryKeys.weldLists(projectId), filter],
    queryFn: ({pageParam}) =>
      api.welds.listWelds(projectId, {
        ...filter,
        cursor: pageParam || undefined,
        limit: PAGE_SIZE,
      }),
    initialPageParam: '',
    getNextPageParam: page => page.nextCursor,
    // react-query types both arguments as unknown.
    structuralSharing: (oldData, newData) =>
      shareWeldsById(oldData as WeldPages | undefined, newData as WeldPages),
  });
}

export function getWeldQuery(api: Api, projectId: string, weldId: string) {
  return queryOptions({
    queryKey: queryKeys.weld(projectId, weldId),
    queryFn: () => api.welds.getWeld(weldId),
  });
}

/** All components. A barcode names a product, so a project has few of them. */
export function getComponentsQuery(api: Api, projectId: string) {
  return queryOptions({
    queryKey: queryKeys.componentLists(projectId),
    queryFn: () =>
      fetchAllPages(cursor =>
        api.welds.listComponents(projectId, {cursor, limit: PAGE_SIZE}),
      ),
  });
}

/** The ids of the components whose barcode or traceability codes contain `search`. */
export function getComponentSearchQuery(
  api: Api,
  projectId: string,
  search: string,
) {
  return queryOptions({
    queryKey: [...queryKeys.componentLists(projectId), search],
    async queryFn() {
      const components = await fetchAllPages(cursor =>
        api.welds.listComponents(projectId, {search, cursor, limit: PAGE_SIZE}),
      );
      return components.map(({id}) => id);
    },
    gcTime: SEARCH_GC_TIME_MS,
    meta: {persist: false},
  });
}

export function getPinsQuery(api: Api, projectId: string) {
  return queryOptions({
    queryKey: queryKeys.pins(projectId),
    queryFn: () => api.welds.getPins(projectId),
    // About 1 MB for 10,000 welds. Live events patch it and each new connection
    // invalidates it, so opening the map or the wizard must not reload it.
    staleTime: Infinity,
    // Comparing every element would cost more than the patch that changes one.
    structuralSharing: false,
  });
}

export function getSummaryQuery(api: Api, projectId: string) {
  return queryOptions({
    queryKey: queryKeys.summary(projectId),
    queryFn: () => api.welds.getSummary(projectId),
  });
}

export function getStatisticsQuery(api: Api, projectId: string) {
  return queryOptions({
    queryKey: queryKeys.statistics(projectId),
    queryFn: () => api.welds.getStatistics(projectId),
  });
}

/** Looks through the project's cached lists, for a weld whose detail is not cached. */
export function findListedWeld(
  queryClient: QueryClient,
  projectId: string,
  weldId: string,
): Weld | undefined {
  return queryClient
    .getQueriesData<WeldPages>({queryKey: queryKeys.weldLists(projectId)})
    .flatMap(([, data]) => flattenPages(data))
    .find(({id}) => id === weldId);
}
