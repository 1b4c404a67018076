import {queryOptions} from '@tanstack/react-query';

import type {ExportFilter} from '../../models/exportOptions';
import type {Api} from '../api/Api';
import {queryKeys} from './queryKeys';

const REFETCH_INTERVAL_MS = 5_000;

export function getExportCountQuery(
  api: Api,
  projectId: string,
  {from, to, resultFilter}: ExportFilter,
) {
  const filter = {from, to, resultFilter};
  return queryOptions({
    queryKey: [...queryKeys.exportCounts(projectId), filter],
    queryFn: () => api.exports.countWelds(projectId, filter),
    // The count must follow uploads that finish while the screen is open.
    refetchInterval: REFETCH_INTERVAL_MS,
    gcTime: 0,
    meta: {persist: false},
  });
}
