import {millisecondsInHour} from 'date-fns/constants';

import {captureWeld} from '../../test/factories';
import {flushPromises} from '../../test/fakes/manualClock';
import {createSyncHarness, type SyncHarness} from '../../test/syncHarness';
import {REQUEST_TIMEOUT_MS} from '../api/httpClient';

const UNAVAILABLE = {status: 503, code: 'service_unavailable'};
const COMPLETED = {status: 409, code: 'project_completed'};

let phone: SyncHarness;

beforeEach(async () => {
  phone = await createSyncHarness();
});

describe('after a rejection', () => {
  test.each([COMPLETED, {status: 403, code: 'not_a_member'}])(
    'keeps the weld with reason $code across a restart, without retrying',
    async fault => {
      phone.server.setFaults(() => fault);
      await phone.saveWeld();

      await phone.restartApp();
      await phone.clock.advanceTime(millisecondsInHour);

      expect(phone.getEntries()[0].upload).toEqual({
        state: 'rejected',
        code: fault.code,
      });
      expect(phone.server.countRequests('record')).toBe(1);
    },
  );

  test('uploads on Retry once the project is reopened', async () => {
    phone.server.setFaults(() => COMPLETED);
    const weld = await phone.saveWeld();
    phone.server.clearFaults();

    phone.sync.retryWeld(weld.id);
    await flushPromises();

    expect(phone.server.readWeld(weld.id).receivedPhotoCount).toBe(1);
  });

  test('uploads later welds', async () => {
    phone.server.setFaults(() => COMPLETED);
    await phone.saveWeld();
    phone.server.clearFaults();

    const weld = await phone.saveWeld();

    expect(phone.server.readWeld(weld.id).receivedPhotoCount).toBe(1);
  });

  test('sends the record again on Retry when the server has lost it', async () => {
    phone.server.setFaults(({route}) =>
      route === 'photo' ? {status: 403, code: 'not_a_member'} : undefined,
    );
    const weld = await phone.saveWeld();
    phone.server.clearFaults();
    phone.server.welds.clear();

    phone.sync.retryWeld(weld.id);
    await flushPromises();

    expect(phone.server.readWeld(weld.id).receivedPhotoCount).toBe(1);
  });

  test('sends a confirmed photo again on Retry when the server has lost it', async () => {
    const weld = await captureWeld(phone.device.files, {photoCount: 2});
    phone.server.setFaults(({id}) =>
      id === weld.photos[1].id ? COMPLETED : undefined,
    );
    await phone.sync.enqueueWeld(weld);
    await flushPromises();
    phone.server.clearFaults();
    phone.server.photos.clear();

    phone.sync.retryWeld(weld.id);
    await flushPromises();

    expect(phone.server.readWeld(weld.id).receivedPhotoCount).toBe(2);
  });

  test('shares the record and the photos as files', async () => {
    phone.server.setFaults(() => COMPLETED);
    const weld = await phone.saveWeld();

    await phone.sync.shareWeld(weld.id);

    const [record, photo] = phone.device.shareSheet.sharedFiles;
    expect(JSON.parse(phone.device.files.getContent(record))).toMatchObject(
      weld.input,
    );
    expect(photo.name).toBe(weld.photos[0].fileName);
  });

  test('deletes the entry and its files on discard', async () => {
    phone.server.setFaults(() => COMPLETED);
    const weld = await phone.saveWeld();

    await phone.sync.discardWeld(weld.id);
    await phone.restartApp();

    expect(phone.getEntries()).toEqual([]);
    expect(phone.device.files.getPaths()).toEqual([]);
  });
});

describe('background work', () => {
  test('is pending while a weld waits for a retry', async () => {
    phone.server.setFaults(() => UNAVAILABLE);

    await phone.saveWeld();

    expect(phone.device.backgroundWork.isPending()).toBe(true);
  });

  test('ends when the weld is uploaded', async () => {
    await phone.saveWeld();

    expect(phone.device.backgroundWork.isPending()).toBe(false);
  });

  test('ends when the weld is rejected', async () => {
    phone.server.setFaults(() => COMPLETED);

    await phone.saveWeld();

    expect(phone.device.backgroundWork.isPending()).toBe(false);
  });
});

test('leaves no photo in the cache when an upload is confirmed after sign-out', async () => {
  phone.server.setFaults(({route}) =>
    route === 'detail' ? 'hang' : undefined,
  );
  await phone.saveWeld();
  await phone.switchUser('user-b');

  await phone.clock.advanceTime(REQUEST_TIMEOUT_MS);

  expect(phone.device.files.getPaths()).not.toContainEqual(
    expect.stringMatching(/^cache/),
  );
});
