import {buildProject, buildWeld, PROJECT_ID} from '../../test/factories';
import {createSyncHarness, type SyncHarness} from '../../test/syncHarness';
import {ApiError} from '../api/ApiError';
import {getProjectsQuery, purgeProject} from './projects';
import {queryKeys} from './queryKeys';
import {MAX_PERSISTED_QUERY_COUNT, WRITE_DELAY_MS} from './queryPersistence';

const PINS_KEY = queryKeys.pins(PROJECT_ID);
const LARGE_WRITE_DELAY_MS = 10_000;

let phone: SyncHarness;

const readQuery = key => phone.services.queryClient.getQueryData(key);
const getStoredKeys = () =>
  [...phone.device.storage.items.keys()].filter(key =>
    key.startsWith('queries/'),
  );

async function storeQuery(key, data) {
  phone.services.queryClient.setQueryData(key, data);
  await phone.clock.advanceTime(WRITE_DELAY_MS);
}

async function restartAfterWrite() {
  await phone.clock.advanceTime(WRITE_DELAY_MS);
  await phone.restartApp();
}

beforeEach(async () => {
  phone = await createSyncHarness();
});

test('restores a query after a restart', async () => {
  await storeQuery(queryKeys.projects, [buildProject()]);

  await phone.restartApp();

  expect(readQuery(queryKeys.projects)).toEqual([buildProject()]);
});

test('restores a value larger than 2 MB', async () => {
  const text = 'ü😀'.repeat(1_000_000);
  await storeQuery(PINS_KEY, text);

  await phone.restartApp();

  expect(readQuery(PINS_KEY) === text).toBe(true);
});

test('drops a value whose chunks come from different writes', async () => {
  const {items} = phone.device.storage;
  await storeQuery(PINS_KEY, 'a'.repeat(600_000));
  const secondKey = getStoredKeys()[1];
  const oldChunk = items.get(secondKey);
  await storeQuery(PINS_KEY, 'b'.repeat(600_000));
  await phone.clock.advanceTime(LARGE_WRITE_DELAY_MS);
  items.set(secondKey, oldChunk);

  await phone.restartApp();

  expect(readQuery(PINS_KEY)).toBeUndefined();
});

test('stores a large value once for changes in quick succession', async () => {
  await storeQuery(PINS_KEY, 'a'.repeat(450_000));
  const setItem = jest.spyOn(phone.device.storage.items, 'set');

  for (const letter of 'bcd') {
    await storeQuery(PINS_KEY, letter.repeat(450_000));
  }
  await phone.clock.advanceTime(LARGE_WRITE_DELAY_MS);

  expect(
    setItem.mock.calls.filter(([key]) => key.includes('pins')),
  ).toHaveLength(1);
});

test('deletes a large value of a purged project without the longer delay', async () => {
  await storeQuery(PINS_KEY, 'a'.repeat(600_000));
  await storeQuery(PINS_KEY, 'b'.repeat(600_000));

  purgeProject(phone.services.queryClient, PROJECT_ID);
  await phone.clock.advanceTime(WRITE_DELAY_MS);

  expect(getStoredKeys()).toEqual([]);
});

test('keeps the newest 200 welds of a list', async () => {
  const key = [...queryKeys.weldLists(PROJECT_ID), {}];
  const pages = Array.from({length: 6}, (_, index) => ({
    items: Array.from({length: 50}, () => buildWeld()),
    nextCursor: String(index + 1),
  }));
  await storeQuery(key, {pages, pageParams: [null, '1', '2', '3', '4', '5']});

  await phone.restartApp();

  expect(readQuery(key)).toEqual({
    pages: pages.slice(0, 4),
    pageParams: [null, '1', '2', '3'],
  });
});

test('evicts weld details before the lists of a project', async () => {
  await storeQuery(PINS_KEY, 'pins');
  for (let index = 0; index < MAX_PERSISTED_QUERY_COUNT; index++) {
    phone.services.queryClient.setQueryData(
      queryKeys.weld(PROJECT_ID, String(index)),
      'weld',
      {updatedAt: Date.now() + 1},
    );
  }

  await restartAfterWrite();

  expect(getStoredKeys()).toHaveLength(MAX_PERSISTED_QUERY_COUNT);
  expect(readQuery(PINS_KEY)).toBe('pins');
});

test('does not store a query that opts out', async () => {
  await phone.services.queryClient.fetchQuery({
    queryKey: PINS_KEY,
    queryFn: () => 'pins',
    meta: {persist: false},
  });

  await phone.clock.advanceTime(WRITE_DELAY_MS);

  expect(getStoredKeys()).toEqual([]);
});

test('clears queries and cached files at sign-out', async () => {
  await phone.saveWeld();
  await storeQuery(PINS_KEY, 'pins');

  await phone.switchUser('user-b');

  expect(readQuery(PINS_KEY)).toBeUndefined();
  expect(getStoredKeys()).toEqual([]);
  expect(phone.device.files.getPaths()).toEqual([]);
});

test('purges a project that answers 403', async () => {
  await storeQuery(queryKeys.projects, [buildProject()]);
  await storeQuery(PINS_KEY, 'pins');

  await phone.services.queryClient.prefetchQuery({
    queryKey: queryKeys.members(PROJECT_ID),
    queryFn: () => Promise.reject(new ApiError('not_a_member', 403)),
  });
  await restartAfterWrite();

  expect(readQuery(PINS_KEY)).toBeUndefined();
  expect(readQuery(queryKeys.projects)).toEqual([]);
});

test('keeps a project when only one weld answers 403', async () => {
  await storeQuery(PINS_KEY, 'pins');

  await phone.services.queryClient.prefetchQuery({
    queryKey: queryKeys.weld(PROJECT_ID, 'unsent'),
    queryFn: () => Promise.reject(new ApiError('not_a_member', 403)),
  });

  expect(readQuery(PINS_KEY)).toBe('pins');
});

test('purges a project that is no longer listed', async () => {
  const {api, queryClient} = phone.services;
  await storeQuery(PINS_KEY, 'pins');
  jest.spyOn(api.projects, 'listProjects').mockResolvedValue([]);

  await queryClient.fetchQuery(getProjectsQuery(api));
  await restartAfterWrite();

  expect(readQuery(PINS_KEY)).toBeUndefined();
});
