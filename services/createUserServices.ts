import type {Weld, WeldDetail} from '../models/api';
import type {Services} from './createServices';
import type {Unsubscribe} from './device/subscription';
import {queryKeys} from './queries/queryKeys';
import {createSyncEngine, type SyncEngine} from './sync/syncEngine';

/** What belongs to one signed-in user. */
export type UserServices = {
  userId: string;
  sync: SyncEngine;
  /** Reads the user's stored state. Never rejects, and needs no network. */
  load(): Promise<void>;
  /** Starts the background work, until the result is called. */
  start(): Unsubscribe;
};

export function createUserServices(
  {api, device, network, queryClient, queryPersistence, session}: Services,
  userId: string,
): UserServices {
  function cacheConfirmedWeld(weld: Weld | WeldDetail) {
    // A request that was in flight at sign-out must not refill the cache.
    if (session.store.getState().user?.id !== userId) {
      return;
    }
    if ('photos' in weld) {
      queryClient.setQueryData(queryKeys.weld(weld.projectId, weld.id), weld);
    }
    void queryClient.invalidateQueries({queryKey: queryKeys.projects});
  }

  const sync = createSyncEngine({
    api: api.welds,
    device,
    network,
    onWeldConfirmed: cacheConfirmedWeld,
    userId,
  });

  return {
    userId,
    sync,
    async load() {
      await Promise.all([
        queryPersistence.restoreQueries(userId),
        sync.loadQueue(),
      ]);
    },
    start() {
      const subscriptions = [
        queryPersistence.watchQueries(userId),
        sync.startSync(),
      ];
      if (network.getState().isOnline) {
        // The stored profile stays in use if this request fails.
        session.reloadProfile().catch(() => undefined);
      }
      return () => subscriptions.forEach(unsubscribe => unsubscribe());
    },
  };
}
