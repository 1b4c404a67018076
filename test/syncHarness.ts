import type {WeldInput} from '../models/api';
import {getSyncState} from '../models/syncQueue';
import {createHttpApi} from '../services/api/createHttpApi';
import {createServices} from '../services/createServices';
import {createUserServices} from '../services/createUserServices';
import {captureWeld, USER_ID} from './factories';
import {createFakeDevice} from './fakes/fakeDevice';
import {createFakeProcess} from './fakes/fakeProcess';
import {createFakeUploadServer} from './fakes/fakeUploadServer';
import {flushPromises} from './fakes/manualClock';

/** The app's real services and HTTP client without React, signed in as `USER_ID`. */
export async function createSyncHarness() {
  const device = createFakeDevice();
  const {clock} = device;
  let serverOffsetMs = 0;
  const server = createFakeUploadServer(
    () => clock.getTimeMs() + serverOffsetMs,
  );
  device.fileTransfer.setUploadHandler(request =>
    server.receivePhoto(
      request,
      device.files.getContent(request.file),
      () =>
        new Promise((_, reject) =>
          clock.setTimer(
            () => reject(new Error('Stalled')),
            request.stallTimeoutMs,
          ),
        ),
    ),
  );

  async function launchApp() {
    const process = createFakeProcess(device, server.fetchRequest);
    const services = createServices({
      device: process.device,
      createApi: createHttpApi('https://api.invalid', process.fetchRequest),
      i18n: {language: 'en'},
    });
    services.start();
    await flushPromises();
    return {process, services};
  }

  async function startUserServices(userId: string) {
    const userServices = createUserServices(app.services, userId);
    await userServices.load();
    const stop = userServices.start();
    await flushPromises();
    return {...userServices, stop};
  }

  let app = await launchApp();
  await app.services.session.signIn(USER_ID, '000000');
  let user = await startUserServices(USER_ID);

  return {
    clock,
    device,
    server,
    get process() {
      return app.process;
    },
    get services() {
      return app.services;
    },
    get sync() {
      return user.sync;
    },
    getEntries: () => user.sync.store.getState().entries,
    getSyncStates: () => user.sync.store.getState().entries.map(getSyncState),
    setServerOffset(offsetMs: number) {
      serverOffsetMs = offsetMs;
    },
    async setOnline(isOnline: boolean) {
      device.connectivity.setOnline(isOnline);
      await flushPromises();
    },
    /** Resolves when all that can happen without a timer has happened. */
    async saveWeld(overrides?: Partial<WeldInput>) {
      const weld = await captureWeld(device.files, overrides);
      await user.sync.enqueueWeld(weld);
      await flushPromises();
      return weld;
    },
    async restartApp() {
      app.process.killAfter(0);
      app = await launchApp();
      user = await startUserServices(user.userId);
    },
    async switchUser(userId: string) {
      await app.services.session.signOut();
      user.stop();
      await app.services.session.signIn(userId, '000000');
      user = await startUserServices(userId);
    },
  };
}

export type SyncHarness = Awaited<ReturnType<typeof createSyncHarness>>;
