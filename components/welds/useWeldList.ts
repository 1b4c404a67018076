import {useInfiniteQuery} from '@tanstack/react-query';
import {useMemo} from 'react';

import {
  matchesFilter,
  mergeUnsentWelds,
  type WeldFilter,
} from '../../models/weldList';
import {flattenPages, getWeldListQuery} from '../../services/queries/welds';
import {useCurrentProject} from '../projects/ProjectProvider';
import {useServices} from '../ServicesContext';
import {useQueuedWelds} from '../sync/useQueuedWelds';

export const FEED_FILTER: WeldFilter = {};

/**
 * The welds that match `filter`, with this phone's unsent ones. While the server
 * is unreachable, it falls back on the matches in the cached feed.
 */
export function useWeldList(filter: WeldFilter, {refetchOnMount = true} = {}) {
  const {api} = useServices();
  const {id: projectId} = useCurrentProject();
  const query = useInfiniteQuery({
    ...getWeldListQuery(api, projectId, filter),
    refetchOnMount,
  });
  const {data: feed} = useInfiniteQuery({
    ...getWeldListQuery(api, projectId),
    enabled: false,
  });
  const queuedWelds = useQueuedWelds(projectId);

  const {data} = query;
  const isUnreachable = query.isPaused || query.failureCount > 0;
  const fallback = !data && isUnreachable ? feed : undefined;
  const welds = useMemo(() => {
    const cachedWelds = flattenPages(fallback).filter(weld =>
      matchesFilter(weld, filter),
    );
    if (filter.order === 'oldest') {
      cachedWelds.reverse();
    }
    return mergeUnsentWelds(
      data ? flattenPages(data) : cachedWelds,
      queuedWelds.map(({weld}) => weld),
      filter,
    );
  }, [data, fallback, filter, queuedWelds]);

  async function fetchNextPage() {
    // Cancelling a refetch would lose the changes that it is bringing.
    if (query.isRefetching) {
      await query.refetch({cancelRefetch: false});
    }
    await query.fetchNextPage({cancelRefetch: false});
  }

  return {
    query,
    queuedWelds,
    welds,
    isComplete: data !== undefined && !query.hasNextPage,
    loadNextPage() {
      if (query.hasNextPage) {
        void fetchNextPage();
      }
    },
  };
}

export type WeldListState = ReturnType<typeof useWeldList>;
