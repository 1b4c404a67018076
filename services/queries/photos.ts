import {keepPreviousData, queryOptions} from '@tanstack/react-query';

import type {Photo} from '../../models/api';
import type {CapturedPhoto} from '../../models/syncQueue';
import {TRANSFER_STALL_TIMEOUT_MS} from '../api/httpClient';
import type {Services} from '../createServices';
import type {FileRef} from '../device/files';
import {
  getPhotoCacheFile,
  getQueuedPhotoFile,
  type PhotoSize,
} from '../sync/photoFiles';

/** A photo on the server, or one that is still in this phone's queue. */
export type PhotoSource = Photo | CapturedPhoto;

type Dependencies = Pick<Services, 'api' | 'device'>;

async function findLocalUri(
  {device}: Dependencies,
  photo: PhotoSource,
  size: PhotoSize,
): Promise<string | null> {
  const candidates: FileRef[] = [
    ...('fileName' in photo ? [getQueuedPhotoFile(photo)] : []),
    getPhotoCacheFile(photo.id, size),
    getPhotoCacheFile(photo.id, 'full'),
  ];
  const uris = await Promise.all(
    candidates.map(file => device.files.getUri(file)),
  );
  return uris.find(uri => uri !== null) ?? null;
}

async function downloadPhoto(
  {api, device}: Dependencies,
  photo: Photo,
  size: PhotoSize,
) {
  const downloadFile = ({url, thumbnailUrl}: Photo) =>
    device.fileTransfer.downloadFile({
      url: size === 'full' ? url : thumbnailUrl,
      destination: getPhotoCacheFile(photo.id, size),
      stallTimeoutMs: TRANSFER_STALL_TIMEOUT_MS,
    });
  try {
    await downloadFile(photo);
  } catch {
    // Signed links expire while a weld stays open or cached.
    const {photos} = await api.welds.getWeld(photo.weldId);
    await downloadFile(photos.find(({id}) => id === photo.id) ?? photo);
  }
}

/** The URI of a photo's file on the phone. It is downloaded once and kept by id. */
export function getPhotoUriQuery(
  services: Dependencies,
  photo: PhotoSource,
  size: PhotoSize,
) {
  return queryOptions({
    // The file moves when its weld leaves the queue.
    queryKey: ['photoUri', photo.id, size, 'fileName' in photo],
    async queryFn() {
      if ('url' in photo && !(await findLocalUri(services, photo, size))) {
        await downloadPhoto(services, photo, size);
      }
      const uri = await findLocalUri(services, photo, size);
      if (uri === null) {
        throw new Error(`The file of photo ${photo.id} does not exist`);
      }
      return uri;
    },
    networkMode: 'offlineFirst',
    placeholderData: keepPreviousData,
    // The system may purge the cache directory, so a URI is not kept.
    gcTime: 0,
    meta: {persist: false},
  });
}
