import {useQuery, type QueryClient} from '@tanstack/react-query';
import {useStore} from 'zustand';

import type {Project, Weld} from '../../../models/api';
import {getRecordKey} from '../../../models/draftRecord';
import {queryKeys} from '../../../services/queries/queryKeys';
import {flattenPages, type WeldPages} from '../../../services/queries/welds';
import {getConnectedUnit} from '../../../services/welding-unit/UnitDriver';
import {useServices, useUserServices} from '../../ServicesContext';

/** A unit moves between sites, so its records may be logged in any project. */
function getCachedWelds(queryClient: QueryClient): Weld[] {
  const projects =
    queryClient.getQueryData<Project[]>(queryKeys.projects) ?? [];
  return projects
    .flatMap(({id}) =>
      queryClient.getQueriesData<WeldPages>({
        queryKey: queryKeys.weldLists(id),
      }),
    )
    .flatMap(([, pages]) => flattenPages(pages));
}

/** The connected unit's recent records that are in neither the queue nor a cached project. */
export function useUncapturedRecords() {
  const {queryClient, unit} = useServices();
  const {draft, sync} = useUserServices();
  const connected = useStore(unit.store, getConnectedUnit);

  return useQuery({
    // The list is read again when the unit finishes a weld or reconnects.
    queryKey: [
      'unitRecords',
      connected?.serial,
      connected?.status.weldNo,
      connected?.status.isWelding,
    ],
    async queryFn() {
      const records = await draft.matcher.readRecentRecords();
      const capturedWelds = [
        ...getCachedWelds(queryClient),
        ...sync.store.getState().entries.map(({input}) => input),
      ];
      const capturedKeys = new Set(capturedWelds.map(getRecordKey));
      return records.filter(record => !capturedKeys.has(getRecordKey(record)));
    },
    networkMode: 'always',
    retry: false,
    gcTime: 0,
    staleTime: 0,
    meta: {persist: false},
  });
}
