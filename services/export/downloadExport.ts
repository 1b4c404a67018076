import type {ExportInput, ExportJob} from '../../models/api';
import type {Api} from '../api/Api';
import {isTransientError} from '../api/ApiError';
import {TRANSFER_STALL_TIMEOUT_MS} from '../api/httpClient';
import type {Device} from '../device/Device';
import type {FileRef} from '../device/files';

const FIRST_POLL_DELAY_MS = 150;
export const MAX_POLL_DELAY_MS = 1_000;
/** Consecutive failures; a short gap in the signal does not end a long export. */
export const MAX_POLL_FAILURE_COUNT = 5;

export type ExportProgress = {
  stage: 'creating' | 'downloading';
  fraction: number;
};

export type ExportResult =
  | {status: 'ready'; file: FileRef}
  | {status: 'empty'}
  | {status: 'failed'; cause: 'job' | 'download'}
  | {status: 'cancelled'};

type Dependencies = {api: Api; device: Pick<Device, 'clock' | 'fileTransfer'>};

type ExportRequest = {
  projectId: string;
  input: ExportInput;
  signal: AbortSignal;
  onProgress: (progress: ExportProgress) => void;
};

/** Has the server create the file, and stores it in the cache. Rejects if a request fails. */
export async function downloadExport(
  dependencies: Dependencies,
  request: ExportRequest,
): Promise<ExportResult> {
  const {api, device} = dependencies;
  const {projectId, input, signal, onProgress} = request;

  const createdJob = await api.exports.createJob(projectId, input);
  if (!createdJob) {
    return {status: 'empty'};
  }
  const job = await waitForJob(dependencies, request, createdJob);
  if (signal.aborted) {
    return {status: 'cancelled'};
  }
  if (job.url === null) {
    return {status: 'failed', cause: 'job'};
  }

  const file: FileRef = {directory: 'cache', name: job.fileName};
  onProgress({stage: 'downloading', fraction: 0});
  try {
    await device.fileTransfer.downloadFile({
      url: job.url,
      destination: file,
      stallTimeoutMs: TRANSFER_STALL_TIMEOUT_MS,
      onProgress: fraction => onProgress({stage: 'downloading', fraction}),
    });
  } catch {
    return {status: 'failed', cause: 'download'};
  }
  return {status: 'ready', file};
}

/** Needs no timeout of its own: the server fails a job that stops progressing. */
async function waitForJob(
  {api, device}: Dependencies,
  {projectId, signal, onProgress}: ExportRequest,
  createdJob: ExportJob,
): Promise<ExportJob> {
  let job = createdJob;
  let delayMs = FIRST_POLL_DELAY_MS;
  let failureCount = 0;
  while (job.state === 'pending' && !signal.aborted) {
    onProgress({stage: 'creating', fraction: job.progress});
    await new Promise<void>(resolve => device.clock.setTimer(resolve, delayMs));
    delayMs = Math.min(delayMs * 1.5, MAX_POLL_DELAY_MS);
    try {
      job = await api.exports.getJob(projectId, job.id);
      failureCount = 0;
    } catch (error) {
      failureCount += 1;
      if (!isTransientError(error) || failureCount >= MAX_POLL_FAILURE_COUNT) {
        throw error;
      }
    }
  }
  return job;
}
