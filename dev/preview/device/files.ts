import {del, get, keys} from 'idb-keyval';

import type {FileRef, FileStore} from '../../../services/device/files';
import {useSimulation} from '../simulation';
import {stores, writeValue} from './database';

const FREE_BYTES = 8 * 1024 ** 3;

const objectUrls = new Map<string, string>();

const getPath = (file: FileRef) => `${file.directory}/${file.name}`;

function revokeObjectUrl(path: string) {
  URL.revokeObjectURL(objectUrls.get(path) ?? '');
  objectUrls.delete(path);
}

async function deletePath(path: string) {
  await del(path, stores.files);
  revokeObjectUrl(path);
}

export async function readBlob(file: FileRef): Promise<Blob> {
  const blob = await get<Blob>(getPath(file), stores.files);
  if (!blob) {
    throw new Error(`ENOENT: cannot read "${getPath(file)}"`);
  }
  return blob;
}

export async function writeBlob(file: FileRef, blob: Blob) {
  await writeValue(stores.files, getPath(file), blob);
  revokeObjectUrl(getPath(file));
}

export const files: FileStore = {
  async importFile(temporaryUri, destination) {
    const blob = await (await fetch(temporaryUri)).blob();
    await writeBlob(destination, blob);
    URL.revokeObjectURL(temporaryUri);
    return blob.size;
  },
  writeText: (destination, text) =>
    writeBlob(destination, new Blob([text], {type: 'text/plain'})),
  async moveFile(source, destination) {
    await writeBlob(destination, await readBlob(source));
    await deletePath(getPath(source));
  },
  async getUri(file) {
    const path = getPath(file);
    const blob = await get<Blob>(path, stores.files);
    if (!blob) {
      return null;
    }
    const objectUrl = objectUrls.get(path) ?? URL.createObjectURL(blob);
    objectUrls.set(path, objectUrl);
    return objectUrl;
  },
  deleteFile: file => deletePath(getPath(file)),
  async clearCache() {
    const paths = await keys<string>(stores.files);
    await Promise.all(
      paths.filter(path => path.startsWith('cache/')).map(deletePath),
    );
  },
  getFreeBytes: async () =>
    useSimulation.getState().isStorageFull ? 0 : FREE_BYTES,
};
