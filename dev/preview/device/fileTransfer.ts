import type {FileTransfer} from '../../../services/device/files';
import {readBlob, writeBlob} from './files';

/** `fetch` reports no progress, so `stallTimeoutMs` limits the whole transfer. */
export const fileTransfer: FileTransfer = {
  async uploadFile({url, headers, fields, file, stallTimeoutMs, onProgress}) {
    const form = new FormData();
    Object.entries(fields).forEach(([name, value]) => form.append(name, value));
    form.append('file', await readBlob(file), file.name);
    const response = await fetch(url, {
      method: 'POST',
      headers,
      body: form,
      signal: AbortSignal.timeout(stallTimeoutMs),
    });
    onProgress?.(1);
    return {status: response.status, body: await response.text()};
  },
  async downloadFile({url, destination, stallTimeoutMs, onProgress}) {
    const response = await fetch(url, {
      signal: AbortSignal.timeout(stallTimeoutMs),
    });
    if (response.status !== 200) {
      throw new Error(`Download failed with status ${response.status}`);
    }
    await writeBlob(destination, await response.blob());
    onProgress?.(1);
  },
};
