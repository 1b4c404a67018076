import {Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';

import type {FileStore} from '../device/files';
import {
  convertPathToUri,
  convertUriToPath,
  deletePath,
  getDirectoryPath,
  getFilePath,
  movePath,
  prepareFilePath,
} from './filePaths';

export const fileStore: FileStore = {
  async importFile(temporaryUri, destination) {
    await movePath(convertUriToPath(temporaryUri), destination);
    return (await BlobUtil.fs.stat(getFilePath(destination))).size;
  },
  async moveFile(source, destination) {
    await movePath(getFilePath(source), destination);
  },
  async writeText(destination, text) {
    const path = await prepareFilePath(destination);
    await BlobUtil.fs.writeFile(path, text, 'utf8');
  },
  async getUri(file) {
    const path = getFilePath(file);
    return (await BlobUtil.fs.exists(path)) ? convertPathToUri(path) : null;
  },
  async deleteFile(file) {
    await deletePath(getFilePath(file));
  },
  clearCache: () => deletePath(getDirectoryPath('cache')),
  async getFreeBytes() {
    const usage = await BlobUtil.fs.df();
    return Number(Platform.OS === 'android' ? usage.internal_free : usage.free);
  },
};
