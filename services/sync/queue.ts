import {createStore, type StoreApi} from 'zustand/vanilla';

import {
  type CapturedWeld,
  createQueueEntry,
  type QueueEntry,
} from '../../models/syncQueue';
import type {Device} from '../device/Device';
import {getPhotoCacheFile, getQueuedPhotoFile} from './photoFiles';
import type {QueueStorage} from './queueStorage';

export type QueueState = {
  /** Oldest first. */
  entries: QueueEntry[];
  /** Stored welds that could not be read. They stay in storage. */
  unreadableIds: string[];
  /** The storage could not be listed, so `entries` may be incomplete. */
  hasLoadFailed: boolean;
};

/** The queued welds of one user, in memory and in storage. It uploads nothing. */
export interface Queue {
  store: StoreApi<QueueState>;
  /** Adds the stored welds that are not in memory yet. Never rejects. */
  loadEntries(): Promise<void>;
  getEntry(weldId: string): QueueEntry | undefined;
  addWeld(weld: CapturedWeld): Promise<void>;
  updateEntries(update: (entry: QueueEntry) => QueueEntry): void;
  saveProgress(weldId: string): Promise<void>;
  /** Removes a weld that the server has in full. Never rejects. */
  removeSyncedEntry(entry: QueueEntry): Promise<void>;
  discardEntry(weldId: string): Promise<void>;
}

export function createQueue(
  storage: QueueStorage,
  {
    clock,
    crashReporter,
    files,
  }: Pick<Device, 'clock' | 'crashReporter' | 'files'>,
): Queue {
  const store = createStore<QueueState>(() => ({
    entries: [],
    unreadableIds: [],
    hasLoadFailed: false,
  }));
  // Keeps a concurrent load from restoring a weld that has just been removed.
  const removedIds = new Set<string>();

  const getEntry = (weldId: string) =>
    store.getState().entries.find(entry => entry.id === weldId);

  function insertEntries(candidates: QueueEntry[]) {
    store.setState(({entries, unreadableIds}) => {
      const knownIds = new Set(entries.map(entry => entry.id));
      const added = candidates.filter(({id}) => !knownIds.has(id));
      return {
        entries: [...entries, ...added].sort(
          (a, b) => a.queuedAtMs - b.queuedAtMs,
        ),
        unreadableIds: unreadableIds.filter(id =>
          added.every(entry => entry.id !== id),
        ),
      };
    });
  }

  function removeFromStore(weldId: string) {
    removedIds.add(weldId);
    store.setState(({entries, unreadableIds}) => ({
      entries: entries.filter(entry => entry.id !== weldId),
      unreadableIds: unreadableIds.filter(id => id !== weldId),
    }));
  }

  async function readMissingEntries() {
    const isMissing = (id: string) => !getEntry(id) && !removedIds.has(id);
    const weldIds = (await storage.listWeldIds()).filter(isMissing);
    const results = await Promise.all(weldIds.map(storage.readEntry));
    insertEntries(
      results.filter(entry => entry !== null).filter(({id}) => isMissing(id)),
    );
    return weldIds.filter(isMissing);
  }

  return {
    store,
    getEntry,

    async loadEntries() {
      try {
        const unreadableIds = await readMissingEntries();
        store.setState({unreadableIds, hasLoadFailed: false});
        if (unreadableIds.length > 0) {
          crashReporter.reportFailure('storage', 'queue_entry_unreadable');
        }
      } catch {
        store.setState({hasLoadFailed: true});
        crashReporter.reportFailure('storage', 'queue_read');
      }
    },

    async addWeld(weld) {
      if (getEntry(weld.id)) {
        return;
      }
      // Increasing even if the phone's clock is set back between two welds.
      const newestMs = store.getState().entries.at(-1)?.queuedAtMs ?? 0;
      const queuedAtMs = Math.max(clock.getTimeMs(), newestMs + 1);
      try {
        await storage.writeWeld(weld, queuedAtMs);
      } catch (error) {
        crashReporter.reportFailure('storage', 'queue_write');
        throw error;
      }
      insertEntries([createQueueEntry(weld, queuedAtMs)]);
    },

    updateEntries(update) {
      const {entries} = store.getState();
      const updated = entries.map(update);
      if (updated.some((entry, index) => entry !== entries[index])) {
        store.setState({entries: updated});
      }
    },

    async saveProgress(weldId) {
      const entry = getEntry(weldId);
      if (entry) {
        await storage
          .writeProgress(entry)
          .catch(() =>
            crashReporter.reportFailure('storage', 'progress_write'),
          );
      }
    },

    async removeSyncedEntry({id, photos}) {
      try {
        // The entry goes first: while it is stored, its files must be too.
        await storage.removeEntry(id);
        for (const photo of photos) {
          const file = getQueuedPhotoFile(photo);
          if (await files.getUri(file)) {
            await files.moveFile(file, getPhotoCacheFile(photo.id, 'full'));
          }
        }
      } catch {
        crashReporter.reportFailure('storage', 'queue_cleanup');
      }
      removeFromStore(id);
    },

    async discardEntry(weldId) {
      const photos = getEntry(weldId)?.photos ?? [];
      await storage.removeEntry(weldId);
      removeFromStore(weldId);
      await Promise.all(
        photos.map(photo => files.deleteFile(getQueuedPhotoFile(photo))),
      ).catch(() => crashReporter.reportFailure('storage', 'queue_cleanup'));
    },
  };
}
