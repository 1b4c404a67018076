import BlobUtil, {
  type FetchBlobResponse,
  type StatefulPromise,
} from 'react-native-blob-util';
import {v4 as createUuid} from 'uuid';

import type {DownloadRequest, FileTransfer} from '../device/files';
import {deletePath, getFilePath, movePath, prepareFilePath} from './filePaths';

/** Awaits the task, and cancels it after `stallTimeoutMs` without progress. */
function waitForTransfer(
  task: StatefulPromise<FetchBlobResponse>,
  progressEvent: 'progress' | 'uploadProgress',
  {stallTimeoutMs, onProgress}: Omit<DownloadRequest, 'destination'>,
) {
  let timerId: ReturnType<typeof setTimeout> | undefined;
  return new Promise<FetchBlobResponse>((resolve, reject) => {
    function restartTimer() {
      clearTimeout(timerId);
      timerId = setTimeout(() => {
        reject(new Error(`No progress for stallTimeoutMs=${stallTimeoutMs}`));
        task.cancel();
      }, stallTimeoutMs);
    }

    restartTimer();
    task[progressEvent]((transferredBytes, totalBytes) => {
      restartTimer();
      // totalBytes is -1 for a response without Content-Length.
      if (totalBytes > 0) {
        onProgress?.(Math.min(transferredBytes / totalBytes, 1));
      }
    });
    task.then(resolve, reject);
  }).finally(() => clearTimeout(timerId));
}

function getContentLength(headers: Record<string, string> = {}) {
  const header = Object.entries(headers).find(
    ([name]) => name.toLowerCase() === 'content-length',
  );
  return Number(header?.[1] ?? 0);
}

/**
 * Each request also sets the native `timeout`, because Android can pause
 * JavaScript timers in the background while the transfer continues.
 */
export const fileTransfer: FileTransfer = {
  async uploadFile(request) {
    const path = getFilePath(request.file);
    // Android would send an empty part for a missing file.
    if (!(await BlobUtil.fs.exists(path))) {
      throw new Error('UploadRequest.file does not exist');
    }
    const task = BlobUtil.config({
      timeout: request.stallTimeoutMs,
      // A redirect would repeat the POST as a GET and return that status.
      followRedirect: false,
    }).fetch(
      'POST',
      request.url,
      {...request.headers, 'Content-Type': 'multipart/form-data'},
      [
        ...Object.entries(request.fields).map(([name, data]) => ({name, data})),
        {
          name: 'file',
          filename: request.file.name,
          type: 'image/jpeg',
          data: BlobUtil.wrap(path),
        },
      ],
    );
    const response = await waitForTransfer(task, 'uploadProgress', request);
    return {status: response.info().status, body: await response.text()};
  },

  async downloadFile(request) {
    const partialPath = await prepareFilePath({
      directory: request.destination.directory,
      name: `${createUuid()}.part`,
    });
    try {
      const task = BlobUtil.config({
        path: partialPath,
        timeout: request.stallTimeoutMs,
      }).fetch('GET', request.url);
      const response = await waitForTransfer(task, 'progress', request);
      const {status, headers} = response.info();
      if (status !== 200) {
        throw new Error(`Download returned status ${status}, expected 200`);
      }
      // iOS reports no error when a write fails on a full disk.
      const {size} = await BlobUtil.fs.stat(partialPath);
      const contentLength = getContentLength(headers);
      if (size < contentLength) {
        throw new Error(`Download stored ${size} of ${contentLength} bytes`);
      }
      await movePath(partialPath, request.destination);
    } finally {
      await deletePath(partialPath);
    }
  },
};
