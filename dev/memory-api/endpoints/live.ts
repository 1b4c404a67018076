import type {LiveApi} from '../../../services/api/endpoints/live';
import {type MemoryServer, requireProject} from '../memoryServer';

const HEARTBEAT_INTERVAL_MS = 20_000;

export function createMemoryLiveApi(server: MemoryServer): LiveApi {
  const {clock} = server.context.device;
  return {
    async streamEvents(projectId, {onEvent, signal}) {
      const checkAccess = () =>
        server.handle(user => requireProject(server.state, projectId, user));
      await checkAccess();
      if (signal.aborted) {
        return;
      }

      await new Promise<void>((resolve, reject) => {
        // Each event passes the simulated network and the membership check.
        const sendEvent: typeof onEvent = event => {
          checkAccess().then(() => signal.aborted || onEvent(event), reject);
        };
        const scheduleHeartbeat = () =>
          clock.setTimer(() => {
            cancelHeartbeat = scheduleHeartbeat();
            sendEvent({type: 'heartbeat'});
          }, HEARTBEAT_INTERVAL_MS);
        let cancelHeartbeat = scheduleHeartbeat();
        const unwatch = server.watchEvents((eventProjectId, event) => {
          if (eventProjectId === projectId) {
            sendEvent(event);
          }
        });
        signal.addEventListener('abort', () => {
          cancelHeartbeat();
          unwatch();
          resolve();
        });
        onEvent({type: 'ready'});
      });
    },
  };
}
