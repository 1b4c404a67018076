import type {CreateApi} from '../../services/api/Api';
import {ApiError} from '../../services/api/ApiError';
import {createAuthorizer} from '../../services/api/authorizer';
import {type Clock, systemClock} from '../../services/device/clock';
import type {FileRef} from '../../services/device/files';
import {type NetworkMode, waitForNetwork} from '../networkMode';
import {createMemoryAuthApi, refreshSession} from './endpoints/auth';
import {createMemoryDeletionApi} from './endpoints/deletion';
import {createMemoryExportsApi} from './endpoints/exports';
import {createMemoryLiveApi} from './endpoints/live';
import {createMemoryProjectsApi} from './endpoints/projects';
import {createMemoryTeamApi} from './endpoints/team';
import {createMemoryUsersApi} from './endpoints/users';
import {createMemoryWeldsApi} from './endpoints/welds';
import type {MemoryServer, ProjectEvent} from './memoryServer';
import {createMemoryState, type MemoryState} from './memoryState';

export type MemoryBackendOptions = {
  state?: MemoryState;
  clock?: Clock;
  /** Called after each handled request, which may have changed `state`. */
  onRequestHandled?: () => void;
  /** Returns a lasting URL for an uploaded photo. The default is its local URI. */
  storePhoto?: (file: FileRef) => Promise<string>;
};

type EventListener = (projectId: string, event: ProjectEvent) => void;

// Client and server must not share objects, as they cannot over HTTP.
const copyJson = <Value>(value: Value): Value =>
  value === undefined ? value : JSON.parse(JSON.stringify(value));

/** A server made of plain arrays. Any number of apps can share one. */
export function createMemoryBackend({
  state = createMemoryState(),
  clock = systemClock,
  onRequestHandled,
  storePhoto,
}: MemoryBackendOptions = {}) {
  const eventListeners = new Set<EventListener>();
  let networkMode: NetworkMode = 'online';

  async function handleAnonymously<Result>(handler: () => Result) {
    await waitForNetwork(() => networkMode, clock);
    if (networkMode === 'offline') {
      throw new ApiError('network');
    }
    if (networkMode === 'refusing') {
      throw new ApiError('service_unavailable', 503);
    }
    const result = copyJson(handler());
    onRequestHandled?.();
    return result;
  }

  function requireUser(accessToken: string) {
    const session = state.sessions.find(s => s.accessToken === accessToken);
    const user = state.users.find(({id}) => id === session?.userId);
    if (!user) {
      throw new ApiError('invalid_token', 401);
    }
    return user;
  }

  function publishEvent(projectId: string, event: ProjectEvent) {
    eventListeners.forEach(listener => listener(projectId, copyJson(event)));
  }

  const createApi: CreateApi = context => {
    const authorizer = createAuthorizer(context.credentials, refreshToken =>
      handleAnonymously(() => refreshSession(state, refreshToken)),
    );
    const server: MemoryServer = {
      state,
      context,
      getTimestamp: () => new Date(clock.getTimeMs()).toISOString(),
      handle: handler =>
        authorizer.runAuthorized(token =>
          handleAnonymously(() => handler(requireUser(token))),
        ),
      handleAnonymously,
      publishEvent,
      watchEvents(listener) {
        eventListeners.add(listener);
        return () => eventListeners.delete(listener);
      },
    };
    return {
      auth: createMemoryAuthApi(server),
      deletion: createMemoryDeletionApi(server),
      exports: createMemoryExportsApi(server),
      live: createMemoryLiveApi(server),
      projects: createMemoryProjectsApi(server),
      team: createMemoryTeamApi(server),
      users: createMemoryUsersApi(server),
      welds: createMemoryWeldsApi(
        server,
        storePhoto ?? context.device.files.getUri,
      ),
    };
  };

  return {
    state,
    createApi,
    publishEvent,
    getNetworkMode: () => networkMode,
    setNetworkMode(mode: NetworkMode) {
      networkMode = mode;
    },
  };
}
