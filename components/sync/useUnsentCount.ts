import {useStore} from 'zustand';

import {countUnsentItems} from '../../services/sync/syncEngine';
import {useUserServices} from '../ServicesContext';

/** The number of unsent records and photos, in one project or in all. */
export function useUnsentCount(projectId?: string): number {
  return useStore(useUserServices().sync.store, state =>
    countUnsentItems(state, projectId),
  );
}
