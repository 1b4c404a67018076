import {useStore} from 'zustand';

import {useServices} from '../ServicesContext';

export function useIsUnitConnected(): boolean {
  return useStore(
    useServices().unit.store,
    state => state.connection.phase === 'connected',
  );
}
