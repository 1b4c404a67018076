import {useStore} from 'zustand';

import {countUnsentWelds} from '../../services/sync/syncEngine';
import {useUserServices} from '../ServicesContext';

/** The number of welds that the server lacks in whole or in part, in one project or in all. */
export function useUnsentCount(projectId?: string): number {
  return useStore(useUserServices().sync.store, state =>
    countUnsentWelds(state, projectId),
  );
}
