import {
  resetBlobUtil,
  storedFiles,
  transfers,
} from '../../test/fakes/fakeBlobUtil';
import {fileTransfer} from './fileTransfer';

jest.mock(
  'react-native-blob-util',
  () => require('../../test/fakes/fakeBlobUtil').fakeBlobUtil,
);

const PHOTO_PATH = '/documents/trenchlog/photo.jpg';
const REQUEST = {url: 'https://api.example.com/file', stallTimeoutMs: 30_000};
const UPLOAD = {
  ...REQUEST,
  headers: {Authorization: 'Bearer token'},
  fields: {id: 'photo-id'},
  file: {directory: 'documents', name: 'photo.jpg'},
};

async function waitForStart(promise) {
  const result = promise.catch(error => error);
  await jest.advanceTimersByTimeAsync(0);
  return {result, transfer: transfers[0]};
}

function startUpload(overrides = {}) {
  storedFiles.set(PHOTO_PATH, 'jpeg');
  return waitForStart(fileTransfer.uploadFile({...UPLOAD, ...overrides}));
}

function startDownload() {
  const destination = {directory: 'cache', name: 'export.pdf'};
  return waitForStart(fileTransfer.downloadFile({...REQUEST, destination}));
}

beforeEach(() => {
  jest.useFakeTimers();
  resetBlobUtil();
});

test('posts the fields and the photo as a multipart form', async () => {
  const {transfer} = await startUpload();

  expect(transfer.request).toEqual([
    'POST',
    REQUEST.url,
    {Authorization: 'Bearer token', 'Content-Type': 'multipart/form-data'},
    [
      {name: 'id', data: 'photo-id'},
      {
        name: 'file',
        filename: 'photo.jpg',
        type: 'image/jpeg',
        data: `wrapped:${PHOTO_PATH}`,
      },
    ],
  ]);
});

test('resolves an upload with an error status and its body', async () => {
  const {result, transfer} = await startUpload();

  transfer.respond(409, '{}');

  expect(await result).toEqual({status: 409, body: '{}'});
});

test('sends nothing when the photo is missing', async () => {
  await expect(fileTransfer.uploadFile(UPLOAD)).rejects.toThrow('not exist');

  expect(transfers).toEqual([]);
});

test('cancels an upload that stalls', async () => {
  const {result, transfer} = await startUpload();

  await jest.advanceTimersByTimeAsync(30_000);

  expect((await result).message).toContain('stallTimeoutMs=30000');
  expect(transfer.isCancelled).toBe(true);
});

test('continues a slow upload that makes progress', async () => {
  const {transfer} = await startUpload();

  await jest.advanceTimersByTimeAsync(29_000);
  transfer.emitProgress(1, 4);
  await jest.advanceTimersByTimeAsync(29_000);

  expect(transfer.isCancelled).toBe(false);
});

test('reports progress only when the total is known', async () => {
  const onProgress = jest.fn();
  const {transfer} = await startUpload({onProgress});

  transfer.emitProgress(1, -1);
  transfer.emitProgress(1, 4);

  expect(onProgress.mock.calls).toEqual([[0.25]]);
});

test('stores a complete download under its name', async () => {
  const {result, transfer} = await startDownload();

  transfer.respond(200, 'pdf', {'Content-Length': '3'});
  await result;

  expect([...storedFiles]).toEqual([['/cache/trenchlog/export.pdf', 'pdf']]);
});

test.each([
  ['a 403', 403, '3'],
  ['a truncated body', 200, '300'],
])(
  'rejects a download and leaves no file after %s',
  async (_, status, length) => {
    const {result, transfer} = await startDownload();

    transfer.respond(status, 'pdf', {'Content-Length': length});

    expect(await result).toBeInstanceOf(Error);
    expect(storedFiles.size).toBe(0);
  },
);
