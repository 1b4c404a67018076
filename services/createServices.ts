import type {QueryClient} from '@tanstack/react-query';
import type {i18n as I18n} from 'i18next';

import type {Api, CreateApi} from './api/Api';
import type {Device} from './device/Device';
import type {Unsubscribe} from './device/subscription';
import {createNetwork, type Network, watchNetwork} from './network';
import {createQueryClient} from './queries/queryClient';
import {
  createQueryPersistence,
  type QueryPersistence,
} from './queries/queryPersistence';
import {createServerClock, type ServerClock} from './serverClock';
import {createSession, type Session} from './session/createSession';
import {createSessionStore} from './session/sessionStore';
import {UnitDriver} from './welding-unit/UnitDriver';

/** What lives as long as the app. */
export type Services = {
  api: Api;
  device: Device;
  network: Network;
  queryClient: QueryClient;
  queryPersistence: QueryPersistence;
  serverClock: ServerClock;
  session: Session;
  unit: UnitDriver;
  /** Restores the session and follows the device, until the result is called. */
  start(): Unsubscribe;
};

export type ServicesOptions = {
  device: Device;
  createApi: CreateApi;
  i18n: Pick<I18n, 'language' | 'resolvedLanguage'>;
};

export function createServices({
  device,
  createApi,
  i18n,
}: ServicesOptions): Services {
  const network = createNetwork();
  const serverClock = createServerClock(device);
  const sessionStore = createSessionStore(device);
  const api = createApi({
    credentials: sessionStore,
    device,
    getLanguage: () => i18n.resolvedLanguage ?? i18n.language,
    serverClock,
  });
  const unit = new UnitDriver(device);
  const queryClient = createQueryClient();
  const queryPersistence = createQueryPersistence(queryClient, device);

  function clearServerData() {
    void queryPersistence.clearQueries();
    device.files
      .clearCache()
      .catch(() =>
        device.crashReporter.reportFailure('storage', 'cache_clear'),
      );
  }

  function start() {
    const subscriptions = [
      watchNetwork(network, device),
      () => unit.disconnect(),
      sessionStore.store.subscribe(({user}, previous) => {
        if (previous.user && previous.user.id !== user?.id) {
          clearServerData();
        }
      }),
    ];
    void serverClock.restoreOffset().then(sessionStore.restoreSession);
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }

  return {
    api,
    device,
    network,
    queryClient,
    queryPersistence,
    serverClock,
    session: createSession(sessionStore, api),
    unit,
    start,
  };
}
