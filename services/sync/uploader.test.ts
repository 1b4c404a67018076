import {millisecondsInHour} from 'date-fns/constants';

import {getItems} from '../../models/syncQueue';
import {captureWeld, PROJECT_ID} from '../../test/factories';
import {flushPromises} from '../../test/fakes/manualClock';
import {createSyncHarness, type SyncHarness} from '../../test/syncHarness';
import {REQUEST_TIMEOUT_MS} from '../api/httpClient';
import {queryKeys} from '../queries/queryKeys';
import {getPhotoCacheFile} from './photoFiles';

const UNAVAILABLE = {status: 503, code: 'service_unavailable'};

let phone: SyncHarness;

beforeEach(async () => {
  phone = await createSyncHarness();
});

describe('with a working connection', () => {
  test('uploads the record unchanged, with its photos', async () => {
    const weld = await phone.saveWeld({photoCount: 2});

    expect(phone.server.readWeld(weld.id)).toMatchObject({
      ...weld.input,
      receivedPhotoCount: 2,
    });
    expect(phone.getEntries()).toEqual([]);
  });

  test('starts records before photos, oldest first', async () => {
    await phone.setOnline(false);
    const welds = [];
    for (let index = 0; index < 5; index++) {
      welds.push(await phone.saveWeld());
    }

    const startedIds = new Set();
    phone.sync.store.subscribe(({entries}) =>
      entries
        .flatMap(getItems)
        .filter(({upload}) => upload.state === 'uploading')
        .forEach(({id}) => startedIds.add(id)),
    );

    await phone.setOnline(true);

    expect([...startedIds]).toEqual([
      ...welds.map(weld => weld.id),
      ...welds.map(weld => weld.photos[0].id),
    ]);
  });

  test('moves uploaded photos to the cache', async () => {
    const weld = await phone.saveWeld();

    const {name} = getPhotoCacheFile(weld.photos[0].id, 'full');
    expect(phone.device.files.getPaths()).toEqual([`cache/${name}`]);
  });

  test('caches the confirmed weld before it leaves the queue', async () => {
    const weld = await captureWeld(phone.device.files);
    let cachedWeld;
    phone.sync.store.subscribe(({entries}) => {
      if (entries.length === 0) {
        cachedWeld = phone.services.queryClient.getQueryData(
          queryKeys.weld(PROJECT_ID, weld.id),
        );
      }
    });

    await phone.sync.enqueueWeld(weld);
    await flushPromises();

    expect(cachedWeld).toMatchObject({id: weld.id, receivedPhotoCount: 1});
  });

  test('stores one weld when Save is tapped twice', async () => {
    const weld = await captureWeld(phone.device.files);

    await Promise.all([
      phone.sync.enqueueWeld(weld),
      phone.sync.enqueueWeld(weld),
    ]);
    await flushPromises();

    expect(phone.server.countRequests('record')).toBe(1);
  });
});

describe('offline', () => {
  test('keeps the weld local and makes no attempt', async () => {
    await phone.setOnline(false);

    await phone.saveWeld();
    await phone.clock.advanceTime(millisecondsInHour);

    expect(phone.getSyncStates()).toEqual(['local']);
    expect(phone.server.countRequests('record')).toBe(0);
  });

  test('turns an error back into local', async () => {
    phone.server.setFaults(() => 'network');
    await phone.saveWeld();

    await phone.setOnline(false);

    expect(phone.getSyncStates()).toEqual(['local']);
  });

  test('uploads at once when the network returns after a cold start at a backoff of 10 min', async () => {
    phone.server.setFaults(() => UNAVAILABLE);
    await phone.saveWeld();
    await phone.clock.advanceTime(millisecondsInHour);
    await phone.setOnline(false);
    await phone.restartApp();
    phone.server.clearFaults();

    await phone.setOnline(true);

    expect(phone.server.photos.size).toBe(1);
  });
});

describe('after a transient failure', () => {
  test('retries after 5 s, 30 s, 2 min, then every 10 min', async () => {
    const attemptTimesMs = [];
    phone.server.setFaults(() => {
      attemptTimesMs.push(phone.clock.getTimeMs());
      return UNAVAILABLE;
    });

    await phone.saveWeld();
    await phone.clock.advanceTime(millisecondsInHour / 2);

    const delaysS = attemptTimesMs
      .slice(1)
      .map((timeMs, index) => (timeMs - attemptTimesMs[index]) / 1000);
    expect(delaysS).toEqual([5, 30, 120, 600, 600]);
  });

  test.each([
    ['503', UNAVAILABLE],
    ['429', {status: 429, code: 'rate_limited'}],
    ['a captive portal that answers 200 with HTML', 'portalHtml'],
    ['a captive portal that answers 200 with JSON', 'portalJson'],
    ['a proxy that answers 403', 'proxyForbidden'],
  ])('keeps record and photo for a retry after %s', async (_, fault) => {
    phone.server.setFaults(() => fault);
    await phone.saveWeld();
    phone.server.setFaults(({route}) =>
      route === 'photo' ? fault : undefined,
    );
    await phone.saveWeld();

    const [first, second] = phone.getEntries();
    expect([first.upload.state, second.photos[0].upload.state]).toEqual([
      'error',
      'error',
    ]);
  });

  test.each([
    [
      'a return to the foreground',
      () => phone.device.appLifecycle.setForeground(true),
    ],
    ['Retry', weld => phone.sync.retryWeld(weld.id)],
    ['Retry all', () => phone.sync.retryAll()],
  ])('attempts at once on %s', async (_, trigger) => {
    phone.server.setFaults(() => UNAVAILABLE);
    const weld = await phone.saveWeld();
    phone.server.clearFaults();

    trigger(weld);
    await flushPromises();

    expect(phone.getEntries()).toEqual([]);
  });

  test('stores one weld and five photos when each first response is lost', async () => {
    const answeredIds = new Set();
    phone.server.setFaults(({id}) => {
      const isFirst = !answeredIds.has(id);
      answeredIds.add(id);
      return isFirst ? 'lostResponse' : undefined;
    });

    await phone.saveWeld({photoCount: 5});
    await phone.clock.advanceTime(10_000);

    expect([phone.server.welds.size, phone.server.photos.size]).toEqual([1, 5]);
    expect(phone.getEntries()).toEqual([]);
  });

  test('is not synced while photo 2 of 2 gets 500', async () => {
    const weld = await captureWeld(phone.device.files, {photoCount: 2});
    phone.server.setFaults(({id}) =>
      id === weld.photos[1].id
        ? {status: 500, code: 'internal_error'}
        : undefined,
    );

    await phone.sync.enqueueWeld(weld);
    await flushPromises();

    expect(phone.getSyncStates()).toEqual(['error']);
    expect(phone.server.readWeld(weld.id)).toMatchObject({
      photoCount: 2,
      receivedPhotoCount: 1,
    });
  });

  test('reports each failure code once, and nothing else', async () => {
    phone.server.setFaults(() => UNAVAILABLE);

    await phone.saveWeld();
    await phone.saveWeld();

    expect(phone.device.crashReporter.failures).toEqual([
      {area: 'sync', code: 'service_unavailable'},
    ]);
  });
});

describe('when a request hangs', () => {
  test('times it out', async () => {
    phone.server.setFaults(() => 'hang');
    await phone.saveWeld();

    await phone.clock.advanceTime(REQUEST_TIMEOUT_MS);

    expect(phone.getEntries()[0].upload).toMatchObject({
      state: 'error',
      code: 'timeout',
    });
  });

  test('uploads other welds meanwhile', async () => {
    phone.server.setFaults(() => 'hang');
    const stalled = await phone.saveWeld();
    phone.server.clearFaults();

    await phone.saveWeld();

    expect(phone.getEntries().map(({id}) => id)).toEqual([stalled.id]);
  });

  test('sends a new record while five photos are stalled', async () => {
    phone.server.setFaults(({route}) =>
      route === 'photo' ? 'hang' : undefined,
    );
    await phone.saveWeld({photoCount: 5});

    const weld = await phone.saveWeld();

    expect(phone.server.welds.has(weld.id)).toBe(true);
  });
});
