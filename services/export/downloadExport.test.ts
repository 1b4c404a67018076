import {PROJECT_ID} from '../../test/factories';
import {createFakeDevice} from '../../test/fakes/fakeDevice';
import {ApiError} from '../api/ApiError';
import {
  downloadExport,
  MAX_POLL_DELAY_MS,
  MAX_POLL_FAILURE_COUNT,
} from './downloadExport';

const PENDING_JOB = {id: 'job', state: 'pending', progress: 0, url: null};
const READY_JOB = {state: 'ready', fileName: 'a.pdf', url: 'https://a.test'};

async function runExport(getJob) {
  const device = createFakeDevice();
  const api = {exports: {createJob: async () => PENDING_JOB, getJob}};
  const result = downloadExport(
    {api, device},
    {
      projectId: PROJECT_ID,
      input: {format: 'pdf'},
      signal: new AbortController().signal,
      onProgress: () => {},
    },
  ).catch(error => error);
  for (let index = 0; index <= MAX_POLL_FAILURE_COUNT; index++) {
    await device.clock.advanceTime(MAX_POLL_DELAY_MS);
  }
  return result;
}

test('keeps polling through a short network failure', async () => {
  const getJob = jest
    .fn()
    .mockRejectedValueOnce(new ApiError('network'))
    .mockResolvedValue(READY_JOB);

  expect(await runExport(getJob)).toEqual({
    status: 'ready',
    file: {directory: 'cache', name: 'a.pdf'},
  });
});

test('rejects after repeated network failures', async () => {
  const getJob = jest.fn().mockRejectedValue(new ApiError('network'));

  expect(await runExport(getJob)).toMatchObject({code: 'network'});
  expect(getJob).toHaveBeenCalledTimes(MAX_POLL_FAILURE_COUNT);
});

test('rejects at once when the server refuses the poll', async () => {
  const getJob = jest.fn().mockRejectedValue(new ApiError('not_a_member', 403));

  expect(await runExport(getJob)).toMatchObject({code: 'not_a_member'});
  expect(getJob).toHaveBeenCalledTimes(1);
});
