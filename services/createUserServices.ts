import type {Weld, WeldDetail} from '../models/api';
import type {Services} from './createServices';
import type {Unsubscribe} from './device/subscription';
import {DraftService} from './draft/DraftService';
import {queryKeys} from './queries/queryKeys';
import {getComponentsQuery, getSummaryQuery} from './queries/welds';
import {applyWeldUpdate, refreshQueries} from './queries/weldUpdates';
import {createSyncEngine, type SyncEngine} from './sync/syncEngine';

/** What belongs to one signed-in user. */
export type UserServices = {
  userId: string;
  sync: SyncEngine;
  draft: DraftService;
  /** Reads the user's stored state. Never rejects, and needs no network. */
  load(): Promise<void>;
  /** Starts the background work, until the result is called. */
  start(): Unsubscribe;
};

export function createUserServices(
  {
    api,
    device,
    network,
    queryClient,
    queryPersistence,
    serverClock,
    session,
    unit,
  }: Services,
  userId: string,
): UserServices {
  const changedProjectIds = new Set<string>();

  function cacheConfirmedWeld(weld: Weld | WeldDetail) {
    // A request that was in flight at sign-out must not refill the cache.
    if (session.store.getState().user?.id !== userId) {
      return;
    }
    applyWeldUpdate(queryClient, weld);
    changedProjectIds.add(weld.projectId);
  }

  function refreshCounts() {
    // Weld counts have changed, or a rejection shows that a project has.
    refreshQueries(queryClient, queryKeys.projects);
    // Nothing observes a closed project, and its next opening may be offline.
    for (const projectId of changedProjectIds) {
      void queryClient.prefetchQuery(getSummaryQuery(api, projectId));
      void queryClient.prefetchQuery(getComponentsQuery(api, projectId));
    }
    changedProjectIds.clear();
  }

  const sync = createSyncEngine({
    api: api.welds,
    device,
    network,
    onWeldConfirmed: cacheConfirmedWeld,
    userId,
  });
  const draft = new DraftService({device, serverClock, sync, unit, userId});

  return {
    userId,
    sync,
    draft,
    async load() {
      await Promise.all([
        queryPersistence.restoreQueries(userId),
        sync.loadQueue().then(() => draft.load()),
      ]);
    },
    start() {
      const subscriptions = [
        queryPersistence.watchQueries(userId),
        sync.watchOutcomes(refreshCounts),
        sync.startSync(),
        draft.start(),
      ];
      if (network.getState().isOnline) {
        // The stored profile stays in use if this request fails.
        session.reloadProfile().catch(() => undefined);
      }
      return () => subscriptions.forEach(unsubscribe => unsubscribe());
    },
  };
}
