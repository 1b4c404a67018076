import {createStore, type StoreApi} from 'zustand/vanilla';

import type {Weld, WeldDetail} from '../../models/api';
import {getRetryDelayMs} from '../../models/retrySchedule';
import {
  applyServerWeld,
  countSentPhotos,
  countUnsentUploads,
  findNextItem,
  getItems,
  mapUploads,
  PENDING_UPLOAD,
  type QueuedPhoto,
  type QueueEntry,
  type QueueItem,
  type Upload,
} from '../../models/syncQueue';
import {ApiError, isTransientError} from '../api/ApiError';
import type {WeldsApi} from '../api/endpoints/welds';
import type {CancelTimer} from '../device/clock';
import type {Device} from '../device/Device';
import {getQueuedPhotoFile} from './photoFiles';
import type {Queue} from './queue';

const MAX_REQUEST_COUNT = 3;
// One less, so that slow photos never delay the record of a new weld.
const MAX_PHOTO_REQUEST_COUNT = 2;

/** What happened between two idle moments of the uploader. */
export type SyncOutcome = {
  syncedWeldCount: number;
  rejectedItemCount: number;
  /** Items whose first attempt failed. Later failures are not counted. */
  failedItemCount: number;
};

export type UploadActivity = {
  /** Items confirmed since the uploader was last idle. */
  sentItemCount: number;
  /** From 0 to 1, by the id of each photo in flight. */
  photoProgress: Record<string, number>;
  lastOutcome: SyncOutcome | null;
};

export type UploaderOptions = {
  api: Pick<WeldsApi, 'getWeld' | 'putWeld' | 'uploadPhoto'>;
  device: Pick<Device, 'clock' | 'crashReporter' | 'files'>;
  /** Called with each newer server state, before the weld leaves the queue. */
  onWeldConfirmed(weld: Weld | WeldDetail): void;
};

export interface Uploader {
  activity: StoreApi<UploadActivity>;
  /** While disabled, no request starts and no item waits in backoff. */
  setEnabled(isEnabled: boolean): void;
  /** Also leaves confirmed welds in the queue, until `setEnabled` is called again. */
  stopUploads(): void;
  startUploads(): void;
  /** Makes the items due at once and restarts their backoff. */
  resetUploads(isSelected: (item: QueueItem) => boolean): void;
}

const createOutcome = (): SyncOutcome => ({
  syncedWeldCount: 0,
  rejectedItemCount: 0,
  failedItemCount: 0,
});

export function createUploader(
  queue: Queue,
  {api, device, onWeldConfirmed}: UploaderOptions,
): Uploader {
  const activity = createStore<UploadActivity>(() => ({
    sentItemCount: 0,
    photoProgress: {},
    lastOutcome: null,
  }));
  const activeItems = new Set<QueueItem>();
  const finishingIds = new Set<string>();
  const retryTimers = new Map<string, CancelTimer>();
  const reportedCodes = new Set<string>();
  let outcome = createOutcome();
  let isEnabled = false;
  let isStopped = false;

  function updateEntry(id: string, update: (entry: QueueEntry) => QueueEntry) {
    queue.updateEntries(entry => (entry.id === id ? update(entry) : entry));
  }

  function setUpload(item: QueueItem, next: Upload) {
    updateEntry(item.entry.id, entry =>
      mapUploads(entry, (upload, id) => (id === item.id ? next : upload)),
    );
  }

  function setPhotoProgress(photoId: string, fraction: number | null) {
    const photoProgress = {...activity.getState().photoProgress};
    if (fraction === null) {
      delete photoProgress[photoId];
    } else {
      photoProgress[photoId] = fraction;
    }
    activity.setState({photoProgress});
  }

  // A fault in the caches must not hold up an upload.
  function publishWeld(weld: Weld | WeldDetail) {
    try {
      onWeldConfirmed(weld);
    } catch {
      device.crashReporter.reportFailure('sync', 'cache_update');
    }
  }

  async function sendRecord({id, input}: QueueEntry) {
    const serverWeld = await api.putWeld(id, input);
    publishWeld(serverWeld);
    updateEntry(id, entry => applyServerWeld(entry, serverWeld));
  }

  async function sendPhoto(weldId: string, photo: QueuedPhoto) {
    const file = getQueuedPhotoFile(photo);
    if (!(await device.files.getUri(file))) {
      throw new ApiError('file_missing');
    }
    try {
      await api.uploadPhoto(weldId, {
        id: photo.id,
        takenAt: photo.takenAt,
        file,
        onProgress: fraction => setPhotoProgress(photo.id, fraction),
      });
    } finally {
      setPhotoProgress(photo.id, null);
    }
  }

  function scheduleRetry(item: QueueItem, code: string, failureCount: number) {
    const delayMs = getRetryDelayMs(failureCount);
    const nextAttemptMs = device.clock.getTimeMs() + delayMs;
    setUpload(item, {state: 'error', failureCount, code, nextAttemptMs});
    const cancelTimer = device.clock.setTimer(() => {
      retryTimers.delete(item.id);
      setUpload(item, {state: 'local', failureCount});
      startUploads();
    }, delayMs);
    retryTimers.set(item.id, cancelTimer);
  }

  function recordFailure(item: QueueItem, error: unknown) {
    const entry = queue.getEntry(item.entry.id);
    const upload =
      entry && getItems(entry).find(({id}) => id === item.id)?.upload;
    if (upload?.state !== 'uploading') {
      return;
    }
    const code = error instanceof ApiError ? error.code : 'unexpected';
    if (!isTransientError(error)) {
      outcome.rejectedItemCount++;
      setUpload(item, {state: 'rejected', code});
    } else if (isEnabled) {
      outcome.failedItemCount += upload.failureCount === 0 ? 1 : 0;
      scheduleRetry(item, code, upload.failureCount + 1);
    } else {
      setUpload(item, PENDING_UPLOAD);
      return;
    }
    if (!reportedCodes.has(code)) {
      reportedCodes.add(code);
      device.crashReporter.reportFailure('sync', code);
    }
  }

  async function uploadItem(item: QueueItem) {
    const {entry, photo, upload} = item;
    const failureCount = upload.state === 'local' ? upload.failureCount : 0;
    activeItems.add(item);
    setUpload(item, {state: 'uploading', failureCount});
    try {
      await (photo ? sendPhoto(entry.id, photo) : sendRecord(entry));
      setUpload(item, {state: 'synced'});
      activity.setState(state => ({sentItemCount: state.sentItemCount + 1}));
    } catch (error) {
      recordFailure(item, error);
    }
    await queue.saveProgress(entry.id);
    activeItems.delete(item);
    startUploads();
  }

  async function finishEntry(entry: QueueEntry) {
    finishingIds.add(entry.id);
    // The answer to the record may be hours old, and it has no photo links.
    const weld = await api.getWeld(entry.id).catch(
      () =>
        entry.serverWeld && {
          ...entry.serverWeld,
          receivedPhotoCount: countSentPhotos(entry),
        },
    );
    // Removal moves the photos to the cache, which a sign-out has just cleared.
    if (!isStopped) {
      if (weld) {
        publishWeld(weld);
      }
      await queue.removeSyncedEntry(entry);
      outcome.syncedWeldCount++;
    }
    finishingIds.delete(entry.id);
    startUploads();
  }

  function findFinishedEntry() {
    const activeIds = [...activeItems].map(item => item.entry.id);
    return queue.store
      .getState()
      .entries.find(
        entry =>
          countUnsentUploads(entry) === 0 &&
          !finishingIds.has(entry.id) &&
          !activeIds.includes(entry.id),
      );
  }

  function startNextRequest(): boolean {
    const finishedEntry = findFinishedEntry();
    if (finishedEntry) {
      void finishEntry(finishedEntry);
      return true;
    }
    const activePhotos = [...activeItems].filter(({photo}) => photo);
    const item = findNextItem(
      queue.store.getState().entries,
      activePhotos.length < MAX_PHOTO_REQUEST_COUNT,
    );
    if (item) {
      void uploadItem(item);
    }
    return item !== undefined;
  }

  const countRequests = () => activeItems.size + finishingIds.size;

  function startUploads() {
    let hasMore = isEnabled;
    while (hasMore && countRequests() < MAX_REQUEST_COUNT) {
      hasMore = startNextRequest();
    }
    if (countRequests() === 0) {
      const hasOutcome = Object.values(outcome).some(count => count > 0);
      const lastOutcome = hasOutcome
        ? outcome
        : activity.getState().lastOutcome;
      outcome = createOutcome();
      activity.setState({sentItemCount: 0, lastOutcome});
    }
  }

  function resetUploads(isSelected: (item: QueueItem) => boolean) {
    queue.updateEntries(entry => {
      const selectedIds = getItems(entry)
        .filter(isSelected)
        .map(item => item.id);
      for (const id of selectedIds) {
        retryTimers.get(id)?.();
        retryTimers.delete(id);
      }
      return mapUploads(entry, (upload, id) => {
        if (!selectedIds.includes(id)) {
          return upload;
        }
        return upload.state === 'uploading'
          ? {...upload, failureCount: 0}
          : PENDING_UPLOAD;
      });
    });
    startUploads();
  }

  function setEnabled(newIsEnabled: boolean) {
    isEnabled = newIsEnabled;
    isStopped = false;
    resetUploads(({upload}) => 'failureCount' in upload);
  }

  return {
    activity,
    startUploads,
    resetUploads,
    setEnabled,
    stopUploads() {
      setEnabled(false);
      isStopped = true;
    },
  };
}
