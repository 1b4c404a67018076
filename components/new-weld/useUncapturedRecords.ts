import {useQuery} from '@tanstack/react-query';
import {useStore} from 'zustand';

import {getRecordKey} from '../../models/draftRecord';
import {getCachedWeldsOfAllProjects} from '../../services/draft/cachedWelds';
import {getConnectedUnit} from '../../services/welding-unit/UnitDriver';
import {useServices, useUserServices} from '../ServicesContext';

/** The connected unit's recent records that are in neither the queue nor a cached project. */
export function useUncapturedRecords() {
  const {queryClient, unit} = useServices();
  const {draft, sync} = useUserServices();
  const connected = useStore(unit.store, getConnectedUnit);

  return useQuery({
    // The list is read again when the unit finishes a weld or reconnects.
    queryKey: ['unitRecords', connected?.serial, connected?.status.weldNo, connected?.status.isWelding],
    async queryFn() {
      const records = await draft.matcher.readRecentRecords();
      const capturedWelds = [...getCachedWeldsOfAllProjects(queryClient), ...sync.store.getState().entries.map(({input}) => input)];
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
