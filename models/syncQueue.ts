import type {Weld, WeldInput} from './api';

export type SyncState = 'local' | 'uploading' | 'error' | 'synced';

/** `error` is retried with backoff; `rejected` waits for the user. */
export type Upload =
  | {state: 'local' | 'uploading'; failureCount: number}
  | {state: 'error'; failureCount: number; code: string; nextAttemptMs: number}
  | {state: 'rejected'; code: string}
  | {state: 'synced'};

export const PENDING_UPLOAD: Upload = {state: 'local', failureCount: 0};

export type CapturedPhoto = {
  id: string;
  /** The name of the JPEG in the `documents` directory. */
  fileName: string;
  takenAt: string;
  byteCount: number;
};

/** What the wizard saves. It never changes afterwards. */
export type CapturedWeld = {
  id: string;
  projectName: string;
  timeZone: string;
  input: WeldInput;
  photos: CapturedPhoto[];
};

export type QueuedPhoto = CapturedPhoto & {upload: Upload};

export type QueueEntry = Omit<CapturedWeld, 'photos'> & {
  queuedAtMs: number;
  /** The upload of the record. */
  upload: Upload;
  /** The server's answer to the record, once there is one. */
  serverWeld: Weld | null;
  photos: QueuedPhoto[];
};

/** The record if `photo` is null, and otherwise that photo. */
export type QueueItem = {
  id: string;
  entry: QueueEntry;
  photo: QueuedPhoto | null;
  upload: Upload;
};

export function createQueueEntry(
  weld: CapturedWeld,
  queuedAtMs: number,
): QueueEntry {
  return {
    ...weld,
    queuedAtMs,
    upload: PENDING_UPLOAD,
    serverWeld: null,
    photos: weld.photos.map(photo => ({...photo, upload: PENDING_UPLOAD})),
  };
}

export function getItems(entry: QueueEntry): QueueItem[] {
  return [
    {id: entry.id, entry, photo: null, upload: entry.upload},
    ...entry.photos.map(photo => ({
      id: photo.id,
      entry,
      photo,
      upload: photo.upload,
    })),
  ];
}

export function getUnsentItems(entry: QueueEntry): QueueItem[] {
  return getItems(entry).filter(item => item.upload.state !== 'synced');
}

/** Cheaper than `getUnsentItems`, for code that runs on each change of the queue. */
export function countUnsentUploads(entry: QueueEntry): number {
  const recordCount = entry.upload.state === 'synced' ? 0 : 1;
  return recordCount + entry.photos.length - countSentPhotos(entry);
}

/** False once only the user can move the weld on. */
export function canProgress(entry: QueueEntry): boolean {
  return (
    entry.upload.state !== 'rejected' &&
    getUnsentItems(entry).some(({upload}) => upload.state !== 'rejected')
  );
}

/** Returns `entry` itself if `getUpload` changes nothing. */
export function mapUploads(
  entry: QueueEntry,
  getUpload: (upload: Upload, itemId: string) => Upload,
): QueueEntry {
  const upload = getUpload(entry.upload, entry.id);
  const photos = entry.photos.map(photo => {
    const photoUpload = getUpload(photo.upload, photo.id);
    return photoUpload === photo.upload
      ? photo
      : {...photo, upload: photoUpload};
  });
  const isUnchanged =
    upload === entry.upload &&
    photos.every((photo, index) => photo === entry.photos[index]);
  return isUnchanged ? entry : {...entry, upload, photos};
}

/** The oldest waiting record, or else the oldest waiting photo of a sent record. */
export function findNextItem(
  entries: QueueEntry[],
  canSendPhoto: boolean,
): QueueItem | undefined {
  const isWaiting = ({upload}: {upload: Upload}) => upload.state === 'local';
  const hasWaitingPhoto = ({upload, photos}: QueueEntry) =>
    canSendPhoto && upload.state === 'synced' && photos.some(isWaiting);
  const entry = entries.find(isWaiting) ?? entries.find(hasWaitingPhoto);
  return entry && getItems(entry).find(isWaiting);
}

/** Never `synced`: a weld is synced once it has left the queue. */
export function getSyncState(entry: QueueEntry): SyncState {
  const states = getUnsentItems(entry).map(item => item.upload.state);
  if (states.includes('error') || states.includes('rejected')) {
    return 'error';
  }
  return states.length === 0 || states.includes('uploading')
    ? 'uploading'
    : 'local';
}

export function countSentPhotos(entry: QueueEntry): number {
  return entry.photos.filter(photo => photo.upload.state === 'synced').length;
}

/** Stores the answer to the record. Its photo count overrules the phone's. */
export function applyServerWeld(
  entry: QueueEntry,
  serverWeld: Weld,
): QueueEntry {
  const {receivedPhotoCount} = serverWeld;
  const hasAllPhotos = receivedPhotoCount >= entry.photos.length;
  // For example after the server was restored from a backup.
  const hasLostPhotos = receivedPhotoCount < countSentPhotos(entry);
  const updated = mapUploads(entry, upload => {
    if (hasAllPhotos) {
      return {state: 'synced'};
    }
    return hasLostPhotos && upload.state === 'synced' ? PENDING_UPLOAD : upload;
  });
  return {...updated, serverWeld};
}

/** The weld as lists show it. Its `componentId` is empty until the server assigns one. */
export function toWeld(
  entry: QueueEntry,
  welder: {id: string; displayName: string | null},
): Weld {
  if (entry.serverWeld) {
    return {...entry.serverWeld, receivedPhotoCount: countSentPhotos(entry)};
  }
  return {
    ...entry.input,
    id: entry.id,
    componentId: '',
    welderId: welder.id,
    welderName: welder.displayName,
    status: 'valid',
    invalidReason: null,
    note: null,
    receivedPhotoCount: 0,
    createdAt: new Date(entry.queuedAtMs).toISOString(),
  };
}
