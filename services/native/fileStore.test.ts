import {Platform} from 'react-native';

import {resetBlobUtil, storedFiles} from '../../test/fakes/fakeBlobUtil';
import {fileStore} from './fileStore';

jest.mock(
  'react-native-blob-util',
  () => require('../../test/fakes/fakeBlobUtil').fakeBlobUtil,
);

const PHOTO = {directory: 'documents', name: 'photo.jpg'};
const CACHED_PHOTO = {directory: 'cache', name: 'photo.jpg'};

beforeEach(resetBlobUtil);
afterEach(() => jest.restoreAllMocks());

test('moves a capture into app storage and returns its size', async () => {
  storedFiles.set('/tmp/new capture.jpg', 'jpeg');

  const byteCount = await fileStore.importFile(
    'file:///tmp/new%20capture.jpg',
    PHOTO,
  );

  expect(byteCount).toBe(4);
  expect([...storedFiles.keys()]).toEqual(['/documents/trenchlog/photo.jpg']);
});

test('replaces the destination of a move', async () => {
  await fileStore.writeText(PHOTO, 'new');
  await fileStore.writeText(CACHED_PHOTO, 'old');

  await fileStore.moveFile(PHOTO, CACHED_PHOTO);

  expect([...storedFiles]).toEqual([['/cache/trenchlog/photo.jpg', 'new']]);
});

test('keeps the destination when the source of a move is missing', async () => {
  await fileStore.writeText(CACHED_PHOTO, 'old');

  await expect(fileStore.moveFile(PHOTO, CACHED_PHOTO)).rejects.toThrow();

  expect([...storedFiles.values()]).toEqual(['old']);
});

test('escapes the name in a URI', async () => {
  const file = {directory: 'cache', name: 'Süd #2.csv'};
  await fileStore.writeText(file, '');

  expect(await fileStore.getUri(file)).toBe(
    'file:///cache/trenchlog/S%C3%BCd%20%232.csv',
  );
});

test('returns no URI for a missing file', async () => {
  expect(await fileStore.getUri(PHOTO)).toBeNull();
});

test('deletes a missing file without an error', async () => {
  await expect(fileStore.deleteFile(PHOTO)).resolves.toBeUndefined();
});

test.each(['', '.', '..', '../photo.jpg'])(
  'rejects the name %j',
  async name => {
    await expect(fileStore.deleteFile({...PHOTO, name})).rejects.toThrow(
      'single path segment',
    );
  },
);

test("clears the cache but not unsent photos or other libraries' files", async () => {
  storedFiles.set('/cache/map-tiles', '');
  await fileStore.writeText(PHOTO, '');
  await fileStore.writeText(CACHED_PHOTO, '');

  await fileStore.clearCache();

  expect([...storedFiles.keys()]).toEqual([
    '/cache/map-tiles',
    '/documents/trenchlog/photo.jpg',
  ]);
});

test.each([
  ['ios', 1000],
  ['android', 2000],
])('returns the free bytes on %s as a number', async (platform, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);

  expect(await fileStore.getFreeBytes()).toBe(expected);
});
