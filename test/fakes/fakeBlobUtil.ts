/**
 * Stands in for react-native-blob-util. Where Android and iOS differ, each
 * call behaves like the stricter one.
 */

/** File contents by absolute path. */
export const storedFiles = new Map<string, string>();
const directories = new Set<string>();

type Transfer = {
  options: {path?: string};
  request: unknown[];
  isCancelled: boolean;
  emitProgress(transferredBytes: number, totalBytes: number): void;
  respond(status: number, body: string, headers?: object): void;
};

export const transfers: Transfer[] = [];

export function resetBlobUtil(): void {
  storedFiles.clear();
  directories.clear();
  transfers.length = 0;
}

const hasPath = (path: string) =>
  storedFiles.has(path) || directories.has(path);

function readFile(path: string) {
  const content = storedFiles.get(path);
  if (content === undefined) {
    throw new Error(`${path} does not exist`);
  }
  return content;
}

function createFile(path: string, content: string) {
  if (hasPath(path) || !directories.has(path.replace(/\/[^/]+$/, ''))) {
    throw new Error(`${path} exists or has no parent directory`);
  }
  storedFiles.set(path, content);
}

function startTransfer(options: Transfer['options'], request: unknown[]) {
  const transfer: Transfer = {
    options,
    request,
    isCancelled: false,
    emitProgress() {},
    respond() {},
  };
  transfers.push(transfer);
  const response = new Promise(resolve => {
    transfer.respond = (status, body, headers) => {
      if (options.path) {
        createFile(options.path, body);
      }
      resolve({info: () => ({status, headers}), text: () => body});
    };
  });
  const watchProgress = (listener: Transfer['emitProgress']) => {
    transfer.emitProgress = listener;
  };
  return Object.assign(response, {
    [options.path ? 'progress' : 'uploadProgress']: watchProgress,
    cancel: () => (transfer.isCancelled = true),
  });
}

export const fakeBlobUtil = {
  wrap: (path: string) => `wrapped:${path}`,
  config: (options: Transfer['options']) => ({
    fetch: (...request: unknown[]) => startTransfer(options, request),
  }),
  fs: {
    dirs: {CacheDir: '/cache', DocumentDir: '/documents'},
    df: async () => ({free: 1000, internal_free: '2000'}),
    exists: async (path: string) => hasPath(path),
    isDir: async (path: string) => directories.has(path),
    stat: async (path: string) => ({size: readFile(path).length}),
    writeFile: async (path: string, text: string) => {
      storedFiles.delete(path);
      createFile(path, text);
    },
    cp: async (source: string, path: string) =>
      createFile(path, readFile(source)),
    async mv(source: string, path: string) {
      createFile(path, readFile(source));
      storedFiles.delete(source);
    },
    async mkdir(path: string) {
      if (hasPath(path)) {
        throw new Error(`${path} exists`);
      }
      directories.add(path);
    },
    async unlink(path: string) {
      if (!storedFiles.delete(path) && !directories.delete(path)) {
        throw new Error(`${path} does not exist`);
      }
      [...storedFiles.keys()]
        .filter(filePath => filePath.startsWith(`${path}/`))
        .forEach(filePath => storedFiles.delete(filePath));
    },
  },
};
