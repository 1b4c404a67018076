import {useMemo} from 'react';
import {useStore} from 'zustand';

import type {User, Weld} from '../../models/api';
import {
  getSyncState,
  type QueueEntry,
  type SyncState,
  toWeld,
} from '../../models/syncQueue';
import {useCurrentUser, useUserServices} from '../ServicesContext';

type QueuedWeld = QueueEntry & {weld: Weld; syncState: SyncState};

// An unchanged entry keeps its view, so that memoised rows do not re-render.
const views = new WeakMap<QueueEntry, QueuedWeld>();

function getView(entry: QueueEntry, user: User): QueuedWeld {
  const view = views.get(entry) ?? {
    ...entry,
    weld: toWeld(entry, user),
    syncState: getSyncState(entry),
  };
  views.set(entry, view);
  return view;
}

/** The welds that the server does not have in full, oldest first. */
export function useQueuedWelds(projectId?: string): QueuedWeld[] {
  const user = useCurrentUser();
  const entries = useStore(
    useUserServices().sync.store,
    state => state.entries,
  );
  return useMemo(
    () =>
      entries
        .filter(({input}) => !projectId || input.projectId === projectId)
        .map(entry => getView(entry, user)),
    [entries, projectId, user],
  );
}
