import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';

import type {FileRef, ShareSheet} from '../device/files';
import {
  convertPathToUri,
  deletePath,
  getFilePath,
  prepareFilePath,
} from './filePaths';

/** On Android, react-native-share can expose only files in the cache directory. */
async function prepareShareablePath(file: FileRef) {
  if (file.directory === 'cache') {
    return getFilePath(file);
  }
  const copyPath = await prepareFilePath({...file, directory: 'cache'});
  // iOS does not copy onto an existing file.
  await deletePath(copyPath);
  await BlobUtil.fs.cp(getFilePath(file), copyPath);
  return copyPath;
}

export const shareSheet: ShareSheet = {
  async shareFiles(files) {
    const paths = await Promise.all(files.map(prepareShareablePath));
    await Share.open({urls: paths.map(convertPathToUri), failOnCancel: false});
  },
};
