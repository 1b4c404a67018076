import {millisecondsInHour} from 'date-fns/constants';

import {captureWeld, USER_ID} from '../../test/factories';
import {flushPromises} from '../../test/fakes/manualClock';
import {createSyncHarness, type SyncHarness} from '../../test/syncHarness';
import {getQueuedPhotoFile} from './photoFiles';
import {countUnsentWelds} from './syncEngine';

const getWeldKey = weld => `queue/${USER_ID}/weld/${weld.id}`;

let phone: SyncHarness;

beforeEach(async () => {
  phone = await createSyncHarness();
});

describe('across a restart', () => {
  test('uploads photos after the documents path has changed', async () => {
    await phone.setOnline(false);
    await phone.saveWeld();
    phone.device.files.setRootUri('file:///after-update');

    await phone.restartApp();
    await phone.setOnline(true);

    expect(phone.server.photos.size).toBe(1);
  });

  test('uploads one weld after the process died while it was uploading', async () => {
    phone.server.setFaults(() => 'hang');
    const weld = await phone.saveWeld();
    phone.server.clearFaults();

    await phone.restartApp();

    expect([...phone.server.welds.keys()]).toEqual([weld.id]);
    expect(phone.getEntries()).toEqual([]);
  });

  test('uploads one weld when the process dies at any step of Save and Save is repeated', async () => {
    const STEP_COUNT = 40;
    for (let step = 1; step <= STEP_COUNT; step++) {
      const weld = await captureWeld(phone.device.files, {photoCount: 2});
      phone.process.killAfter(step);
      void phone.sync.enqueueWeld(weld);
      await flushPromises();

      await phone.restartApp();
      await phone.sync.enqueueWeld(weld);
      await flushPromises();
    }

    expect(phone.server.welds.size).toBe(STEP_COUNT);
    expect(phone.server.photos.size).toBe(2 * STEP_COUNT);
    expect(phone.getEntries()).toEqual([]);
  });

  test('does not send a confirmed photo again', async () => {
    const weld = await captureWeld(phone.device.files, {photoCount: 2});
    const [sent, unsent] = weld.photos;
    phone.server.setFaults(({id}) =>
      id === unsent.id ? 'network' : undefined,
    );
    await phone.sync.enqueueWeld(weld);
    await flushPromises();

    await phone.restartApp();

    expect(phone.server.requests.filter(({id}) => id === sent.id)).toHaveLength(
      1,
    );
  });

  test('keeps the order when the clock is set back between two welds', async () => {
    await phone.setOnline(false);
    const first = await phone.saveWeld();
    phone.clock.setTimeMs(0);
    const second = await phone.saveWeld();

    await phone.restartApp();

    expect(phone.getEntries().map(({id}) => id)).toEqual([first.id, second.id]);
  });

  test('keeps and uploads 500 welds although a value is limited to 2 MB', async () => {
    await phone.setOnline(false);
    for (let index = 0; index < 500; index++) {
      await phone.sync.enqueueWeld(await captureWeld(phone.device.files));
    }

    await phone.restartApp();
    await phone.setOnline(true);

    expect([phone.server.welds.size, phone.server.photos.size]).toEqual([
      500, 500,
    ]);
  });
});

describe('when storage is full', () => {
  test('rejects Save and leaves the photo files to the draft', async () => {
    const weld = await captureWeld(phone.device.files);
    phone.device.storage.setFull(true);

    await expect(phone.sync.enqueueWeld(weld)).rejects.toThrow('ENOSPC');

    expect(phone.getEntries()).toEqual([]);
    expect(phone.device.files.getPaths()).toHaveLength(1);
  });

  test('still uploads a weld that was saved before', async () => {
    await phone.setOnline(false);
    await phone.saveWeld();
    phone.device.storage.setFull(true);

    await phone.setOnline(true);

    expect(phone.server.photos.size).toBe(1);
    expect(phone.getEntries()).toEqual([]);
  });
});

describe.each([
  ['fails to read', key => phone.device.storage.unreadableKeys.add(key)],
  ['is truncated', key => phone.device.storage.items.set(key, '{"version":1,')],
  [
    'has a newer format version',
    key => {
      const {items} = phone.device.storage;
      items.set(key, items.get(key).replace('"version":1', '"version":2'));
    },
  ],
])('when one entry %s', (_, damageEntry) => {
  let damaged;
  let intact;

  beforeEach(async () => {
    await phone.setOnline(false);
    damaged = await phone.saveWeld();
    intact = await phone.saveWeld();
    damageEntry(getWeldKey(damaged));
    await phone.restartApp();
    await phone.setOnline(true);
  });

  test('uploads the others', () => {
    expect([...phone.server.welds.keys()]).toEqual([intact.id]);
  });

  test('keeps it, counts it as unsent and reports it', () => {
    expect(phone.device.storage.items.has(getWeldKey(damaged))).toBe(true);
    expect(countUnsentWelds(phone.sync.store.getState())).toBe(1);
    expect(phone.device.crashReporter.failures).toContainEqual({
      area: 'storage',
      code: 'queue_entry_unreadable',
    });
  });
});

describe('when storage cannot be listed', () => {
  beforeEach(async () => {
    await phone.setOnline(false);
    await phone.saveWeld();
    jest
      .spyOn(phone.device.storage, 'getAllKeys')
      .mockRejectedValue(new Error('SQLITE_BUSY'));
    await phone.restartApp();
  });

  test('does not count the queue as empty', () => {
    expect(countUnsentWelds(phone.sync.store.getState())).toBeGreaterThan(0);
  });

  test('uploads the weld once storage works again', async () => {
    jest.restoreAllMocks();

    await phone.setOnline(true);

    expect(phone.server.photos.size).toBe(1);
  });
});

test('uploads the other photo when one file is missing', async () => {
  await phone.setOnline(false);
  const {photos} = await phone.saveWeld({photoCount: 2});
  await phone.device.files.deleteFile(getQueuedPhotoFile(photos[0]));

  await phone.setOnline(true);

  expect(phone.getEntries()[0].photos.map(({upload}) => upload)).toEqual([
    {state: 'rejected', code: 'file_missing'},
    {state: 'synced'},
  ]);
});

describe('when A signs out with an unsent weld and B signs in', () => {
  let weld;

  beforeEach(async () => {
    phone.server.setFaults(({route}) =>
      route === 'record' ? 'network' : undefined,
    );
    weld = await phone.saveWeld();
    phone.server.clearFaults();
    await phone.switchUser('user-b');
  });

  test('B neither sees nor uploads it', async () => {
    await phone.sync.retryAll();
    await phone.clock.advanceTime(millisecondsInHour);

    expect(phone.getEntries()).toEqual([]);
    expect(phone.server.welds.size).toBe(0);
  });

  test('it uploads at the next sign-in of A, even if B discarded everything', async () => {
    await phone.sync.discardAll();

    await phone.switchUser(USER_ID);

    expect(phone.server.readWeld(weld.id)).toMatchObject({
      welderId: USER_ID,
      receivedPhotoCount: 1,
    });
  });
});
