import type {CapturedPhoto} from '../../models/syncQueue';
import type {FileRef} from '../device/files';

export type PhotoSize = 'full' | 'thumbnail';

export function getQueuedPhotoFile(photo: CapturedPhoto): FileRef {
  return {directory: 'documents', name: photo.fileName};
}

/** Where a viewed photo is kept. An uploaded photo moves to its `full` file. */
export function getPhotoCacheFile(photoId: string, size: PhotoSize): FileRef {
  return {directory: 'cache', name: `photo-${photoId}-${size}.jpg`};
}
