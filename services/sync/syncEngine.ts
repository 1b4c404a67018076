import type {StoreApi} from 'zustand/vanilla';

import {
  canProgress,
  type CapturedWeld,
  countUnsentUploads,
  type QueueItem,
} from '../../models/syncQueue';
import type {Device} from '../device/Device';
import type {FileRef} from '../device/files';
import type {Unsubscribe} from '../device/subscription';
import type {Network} from '../network';
import {getQueuedPhotoFile} from './photoFiles';
import {createQueue, type QueueState} from './queue';
import {createQueueStorage} from './queueStorage';
import {
  createUploader,
  type SyncOutcome,
  type UploadActivity,
  type UploaderOptions,
} from './uploader';

export interface SyncEngine {
  store: StoreApi<QueueState>;
  activity: StoreApi<UploadActivity>;
  /** Reads the stored queue. Never rejects; failures appear in `store`. */
  loadQueue(): Promise<void>;
  /** Uploads whenever the phone is online, until the result is called. */
  startSync(): Unsubscribe;
  /** Durable once it resolves, and idempotent by `weld.id`. It takes over the photo files. */
  enqueueWeld(weld: CapturedWeld): Promise<void>;
  hasWeld(weldId: string): boolean;
  watchOutcomes(listener: (outcome: SyncOutcome) => void): Unsubscribe;
  /** Retries the record and the photos of a weld, rejected ones included. */
  retryWeld(weldId: string): void;
  retryAll(): Promise<void>;
  /** Opens the share sheet with the record as JSON and the photos. */
  shareWeld(weldId: string): Promise<void>;
  /** Deletes a weld and its photos from the phone. Confirm first. */
  discardWeld(weldId: string): Promise<void>;
  discardAll(): Promise<void>;
}

export type SyncEngineOptions = Omit<UploaderOptions, 'device'> & {
  userId: string;
  network: Network;
  device: UploaderOptions['device'] &
    Pick<Device, 'appLifecycle' | 'backgroundWork' | 'shareSheet' | 'storage'>;
};

// A rejected photo repeats its record too, whose answer tells whether the
// server still needs any photo.
function isRetryable({entry, photo, upload}: QueueItem): boolean {
  const hasRejectedPhoto = entry.photos.some(
    other => other.upload.state === 'rejected',
  );
  return upload.state !== 'synced' || (!photo && hasRejectedPhoto);
}

export function createSyncEngine(options: SyncEngineOptions): SyncEngine {
  const {device, network, userId} = options;
  const storage = createQueueStorage(device.storage, userId);
  const queue = createQueue(storage, device);
  const uploader = createUploader(queue, options);

  async function loadQueue() {
    await queue.loadEntries();
    uploader.startUploads();
  }

  async function reloadUnreadableEntries() {
    const {hasLoadFailed, unreadableIds} = queue.store.getState();
    if (hasLoadFailed || unreadableIds.length > 0) {
      await loadQueue();
    }
  }

  function resumeUploads() {
    uploader.setEnabled(network.getState().isOnline);
    void reloadUnreadableEntries();
  }

  function updateBackgroundWork() {
    const {entries} = queue.store.getState();
    device.backgroundWork.setPending(entries.some(canProgress));
  }

  async function writeRecordFile(weldId: string): Promise<FileRef> {
    const entry = queue.getEntry(weldId);
    const text = entry
      ? JSON.stringify(
          {id: entry.id, projectName: entry.projectName, ...entry.input},
          null,
          2,
        )
      : await storage.readWeldText(weldId);
    if (text === null) {
      throw new Error(`Queue entry ${weldId} cannot be read from storage`);
    }
    const file: FileRef = {directory: 'cache', name: `weld-${weldId}.json`};
    await device.files.writeText(file, text);
    return file;
  }

  return {
    store: queue.store,
    activity: uploader.activity,
    loadQueue,

    startSync() {
      const subscriptions = [
        network.subscribe(resumeUploads),
        queue.store.subscribe(updateBackgroundWork),
        device.appLifecycle.watchForeground(isForeground => {
          if (isForeground) {
            resumeUploads();
          }
        }),
      ];
      updateBackgroundWork();
      uploader.setEnabled(network.getState().isOnline);
      return () => {
        subscriptions.forEach(unsubscribe => unsubscribe());
        uploader.stopUploads();
        device.backgroundWork.setPending(false);
      };
    },

    async enqueueWeld(weld) {
      await queue.addWeld(weld);
      uploader.startUploads();
    },

    hasWeld: weldId => queue.getEntry(weldId) !== undefined,

    watchOutcomes: listener =>
      uploader.activity.subscribe(({lastOutcome}, previous) => {
        if (lastOutcome && lastOutcome !== previous.lastOutcome) {
          listener(lastOutcome);
        }
      }),

    retryWeld(weldId) {
      uploader.resetUploads(
        item => item.entry.id === weldId && isRetryable(item),
      );
    },

    async retryAll() {
      uploader.resetUploads(isRetryable);
      await reloadUnreadableEntries();
    },

    async shareWeld(weldId) {
      const sharedFiles = [await writeRecordFile(weldId)];
      for (const photo of queue.getEntry(weldId)?.photos ?? []) {
        const file = getQueuedPhotoFile(photo);
        if (await device.files.getUri(file)) {
          sharedFiles.push(file);
        }
      }
      await device.shareSheet.shareFiles(sharedFiles);
    },

    discardWeld: queue.discardEntry,

    async discardAll() {
      for (const weldId of await storage.listWeldIds()) {
        await queue.discardEntry(weldId);
      }
    },
  };
}

/**
 * Counts the welds with an unsent record or photo. An unreadable entry or queue
 * counts as one weld of no known project, so that it is never taken for an empty queue.
 */
export function countUnsentWelds(
  {entries, hasLoadFailed, unreadableIds}: QueueState,
  projectId?: string,
): number {
  const unsentEntries = entries.filter(
    entry =>
      (!projectId || entry.input.projectId === projectId) &&
      countUnsentUploads(entry) > 0,
  );
  const unreadableCount = unreadableIds.length + Number(hasLoadFailed);
  return unsentEntries.length + (projectId ? 0 : unreadableCount);
}
