/**
 * A file in app storage. It is addressed by name because the absolute path of
 * app storage changes when iOS updates the app.
 */
export type FileRef = {
  /** The system may purge `cache`, but never `documents`. */
  directory: 'documents' | 'cache';
  name: string;
};

export interface FileStore {
  /** Moves a camera capture into app storage and returns its size in bytes. */
  importFile(temporaryUri: string, destination: FileRef): Promise<number>;
  /** Replaces `destination`. Rejects if `source` does not exist. */
  moveFile(source: FileRef, destination: FileRef): Promise<void>;
  writeText(destination: FileRef, text: string): Promise<void>;
  /** Returns a URI for `<Image>`, or null if the file does not exist. */
  getUri(file: FileRef): Promise<string | null>;
  /** Succeeds if the file does not exist. */
  deleteFile(file: FileRef): Promise<void>;
  clearCache(): Promise<void>;
  getFreeBytes(): Promise<number>;
}

type TransferOptions = {
  url: string;
  /** The transfer rejects after this long without progress. */
  stallTimeoutMs: number;
  onProgress?: (fraction: number) => void;
};

export type UploadRequest = TransferOptions & {
  headers: Record<string, string>;
  fields: Record<string, string>;
  /** Sent as the JPEG part named `file`. */
  file: FileRef;
};

export type DownloadRequest = TransferOptions & {destination: FileRef};

/** Streams files without loading them into JavaScript memory. */
export interface FileTransfer {
  /** POSTs a multipart form. Resolves for any HTTP status; rejects without one. */
  uploadFile(request: UploadRequest): Promise<{status: number; body: string}>;
  /** Rejects, leaving no file behind, unless the response is a complete 200. */
  downloadFile(request: DownloadRequest): Promise<void>;
}

export interface ShareSheet {
  /** Resolves when the sheet closes, whether or not the user shared. */
  shareFiles(files: FileRef[]): Promise<void>;
}
