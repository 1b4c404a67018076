import BlobUtil from 'react-native-blob-util';

import type {FileRef} from '../device/files';

const FILE_SCHEME = 'file://';

export function getDirectoryPath(directory: FileRef['directory']): string {
  const {CacheDir, DocumentDir} = BlobUtil.fs.dirs;
  // A subdirectory, so that clearing the cache spares other libraries' files.
  return `${directory === 'cache' ? CacheDir : DocumentDir}/trenchlog`;
}

export function getFilePath({directory, name}: FileRef): string {
  if (/^\.{0,2}$|\//.test(name)) {
    throw new Error('FileRef.name must be a single path segment');
  }
  return `${getDirectoryPath(directory)}/${name}`;
}

/** Returns the file's path after creating its directory, which the system may have purged. */
export async function prepareFilePath(file: FileRef): Promise<string> {
  const directoryPath = getDirectoryPath(file.directory);
  try {
    await BlobUtil.fs.mkdir(directoryPath);
  } catch (error) {
    // mkdir rejects for an existing directory.
    if (!(await BlobUtil.fs.isDir(directoryPath))) {
      throw error;
    }
  }
  return getFilePath(file);
}

/** Succeeds if the path does not exist, unlike unlink on Android. */
export async function deletePath(path: string): Promise<void> {
  if (await BlobUtil.fs.exists(path)) {
    await BlobUtil.fs.unlink(path);
  }
}

export async function movePath(sourcePath: string, destination: FileRef) {
  // Checked first, so that a failed move does not cost the destination.
  if (!(await BlobUtil.fs.exists(sourcePath))) {
    throw new Error('sourcePath does not exist');
  }
  const path = await prepareFilePath(destination);
  // iOS does not move onto an existing file.
  await deletePath(path);
  await BlobUtil.fs.mv(sourcePath, path);
}

export const convertPathToUri = (path: string) =>
  FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');

export const convertUriToPath = (uri: string) =>
  decodeURIComponent(uri.replace(FILE_SCHEME, ''));
