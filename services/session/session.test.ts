import {millisecondsInHour} from 'date-fns/constants';

import {buildUser, USER_ID} from '../../test/factories';
import {flushPromises} from '../../test/fakes/manualClock';
import {createSyncHarness, type SyncHarness} from '../../test/syncHarness';
import {REQUEST_TIMEOUT_MS} from '../api/httpClient';

let phone: SyncHarness;

const getSession = () => phone.services.session.store.getState();
const failRefresh = fault =>
  phone.server.setFaults(({route}) =>
    route === 'refresh' ? fault : undefined,
  );

beforeEach(async () => {
  phone = await createSyncHarness();
});

test('opens offline from the stored session', async () => {
  await phone.setOnline(false);
  phone.server.setFaults(() => 'network');

  await phone.restartApp();

  expect(getSession()).toEqual({status: 'signedIn', user: buildUser()});
});

test('stays signed in and saves welds when the refresh times out', async () => {
  phone.server.expireAccessTokens();
  failRefresh('hang');
  await phone.saveWeld();
  await phone.clock.advanceTime(REQUEST_TIMEOUT_MS);

  await phone.saveWeld();

  expect(getSession().status).toBe('signedIn');
  expect(phone.getEntries()).toHaveLength(2);
});

test('repeats a refresh an hour after its response was lost', async () => {
  phone.server.expireAccessTokens();
  failRefresh('lostResponse');
  await phone.saveWeld();
  await phone.setOnline(false);
  await phone.clock.advanceTime(millisecondsInHour);
  phone.server.clearFaults();

  await phone.setOnline(true);

  expect(phone.server.photos.size).toBe(1);
});

test('sends one refresh when ten requests get 401 together', async () => {
  phone.server.expireAccessTokens();

  await Promise.all(
    Array.from({length: 10}, phone.services.api.users.getProfile),
  );

  expect(phone.server.countRequests('refresh')).toBe(1);
});

test.each(['portalHtml', 'portalJson', 'proxyForbidden'])(
  'keeps its tokens when the refresh is answered by %s',
  async fault => {
    const secret = await phone.device.secureStorage.readSecret();
    phone.server.expireAccessTokens();
    failRefresh(fault);

    await phone.saveWeld();

    expect(await phone.device.secureStorage.readSecret()).toBe(secret);
  },
);

test('signs out and keeps the queue when the refresh token is refused', async () => {
  phone.server.revokeSession(USER_ID);

  await phone.saveWeld();

  expect(getSession()).toMatchObject({status: 'signedOut', isExpired: true});
  expect(phone.getEntries()).toHaveLength(1);
});

test('signs out without a connection', async () => {
  phone.server.setFaults(() => 'hang');

  await phone.services.session.signOut();

  expect(await phone.device.secureStorage.readSecret()).toBeNull();
});

test('does not repeat a request with the token of the next user', async () => {
  let rejectUpload;
  phone.device.fileTransfer.setUploadHandler(
    () =>
      new Promise(resolve => {
        rejectUpload = () =>
          resolve({status: 401, body: '{"code":"invalid_token","message":""}'});
      }),
  );
  await phone.saveWeld();
  await phone.switchUser('user-b');

  rejectUpload();
  await flushPromises();

  expect(phone.device.fileTransfer.uploadRequests).toHaveLength(1);
});

test('corrects a phone clock that is a day ahead, also after an offline restart', async () => {
  phone.setServerOffset(-24 * millisecondsInHour);
  await phone.services.session.reloadProfile();
  await phone.setOnline(false);

  await phone.restartApp();

  expect(phone.services.serverClock.getTimeMs()).toBe(
    phone.clock.getTimeMs() - 24 * millisecondsInHour,
  );
});

test('ignores the Date header of a response that arrived while the app was suspended', async () => {
  // The header holds the time of the request, which is an hour before it is read.
  phone.setServerOffset(-millisecondsInHour);
  const reload = phone.services.session.reloadProfile();
  phone.clock.setTimeMs(phone.clock.getTimeMs() + millisecondsInHour);

  await reload;

  expect(phone.services.serverClock.getTimeMs()).toBe(phone.clock.getTimeMs());
});

test('ignores the Date header of a captive portal', async () => {
  phone.setServerOffset(millisecondsInHour);
  phone.server.setFaults(() => 'portalHtml');

  await phone.saveWeld();

  expect(phone.services.serverClock.getTimeMs()).toBe(phone.clock.getTimeMs());
});
