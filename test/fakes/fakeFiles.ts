import type {
  DownloadRequest,
  FileRef,
  FileStore,
  FileTransfer,
  ShareSheet,
  UploadRequest,
} from '../../services/device/files';

const DEFAULT_FREE_BYTES = 8 * 1024 ** 3;
const FAKE_PHOTO_BYTE_COUNT = 400_000;

const getPath = (file: FileRef) => `${file.directory}/${file.name}`;

export function createFakeFileStore() {
  const contents = new Map<string, string>();
  let freeBytes = DEFAULT_FREE_BYTES;
  let rootUri = 'file:///app-storage';

  function writeFile(file: FileRef, content: string, byteCount: number) {
    if (byteCount > freeBytes) {
      throw new Error(`ENOSPC: cannot write "${getPath(file)}"`);
    }
    contents.set(getPath(file), content);
  }

  const fileStore: FileStore = {
    async importFile(temporaryUri, destination) {
      writeFile(destination, temporaryUri, FAKE_PHOTO_BYTE_COUNT);
      return FAKE_PHOTO_BYTE_COUNT;
    },
    async writeText(destination, text) {
      writeFile(destination, text, text.length);
    },
    async moveFile(source, destination) {
      const content = contents.get(getPath(source));
      if (content === undefined) {
        throw new Error(`ENOENT: cannot read "${getPath(source)}"`);
      }
      contents.delete(getPath(source));
      contents.set(getPath(destination), content);
    },
    getUri: async file =>
      contents.has(getPath(file)) ? `${rootUri}/${getPath(file)}` : null,
    async deleteFile(file) {
      contents.delete(getPath(file));
    },
    async clearCache() {
      [...contents.keys()]
        .filter(path => path.startsWith('cache/'))
        .forEach(path => contents.delete(path));
    },
    getFreeBytes: async () => freeBytes,
  };

  return {
    ...fileStore,
    /** The content of an imported file is its temporary URI. */
    getContent: (file: FileRef) => contents.get(getPath(file)) ?? null,
    /** Returns `directory/name` of every file. */
    getPaths: () => [...contents.keys()],
    /** A write larger than `byteCount` rejects. */
    setFreeBytes(byteCount: number) {
      freeBytes = byteCount;
    },
    /** Moves app storage, as an iOS update does. */
    setRootUri(uri: string) {
      rootUri = uri;
    },
  };
}

export type FakeFileStore = ReturnType<typeof createFakeFileStore>;

/** A download writes its URL as the content. An upload needs a handler. */
export function createFakeFileTransfer(files: FakeFileStore) {
  const uploadRequests: UploadRequest[] = [];
  const downloadRequests: DownloadRequest[] = [];
  let handleUpload: FileTransfer['uploadFile'] = async ({url}) => {
    throw new Error(`No upload handler is set for url "${url}"`);
  };
  let handleDownload: FileTransfer['downloadFile'] = ({url, destination}) =>
    files.writeText(destination, url);

  const fileTransfer: FileTransfer = {
    async uploadFile(request) {
      if (files.getContent(request.file) === null) {
        throw new Error(`ENOENT: cannot read "${getPath(request.file)}"`);
      }
      uploadRequests.push(request);
      return handleUpload(request);
    },
    async downloadFile(request) {
      downloadRequests.push(request);
      await handleDownload(request);
    },
  };

  return {
    ...fileTransfer,
    uploadRequests,
    downloadRequests,
    setUploadHandler(handler: FileTransfer['uploadFile']) {
      handleUpload = handler;
    },
    setDownloadHandler(handler: FileTransfer['downloadFile']) {
      handleDownload = handler;
    },
  };
}

export function createFakeShareSheet() {
  const sharedFiles: FileRef[] = [];
  const shareSheet: ShareSheet = {
    async shareFiles(files) {
      sharedFiles.push(...files);
    },
  };
  return {...shareSheet, sharedFiles};
}
