import {z} from 'zod';

import type {LiveEvent} from '../../../models/api';
import {parseJson} from '../../parseJson';
import {ApiError} from '../ApiError';
import type {HttpClient} from '../httpClient';

const INVALID_TOKEN_CLOSE_CODE = 4401;
const NOT_A_MEMBER_CLOSE_CODE = 4403;

export type LiveSubscription = {
  onEvent(event: LiveEvent): void;
  signal: AbortSignal;
};

export interface LiveApi {
  /**
   * Delivers a project's events, starting with `ready`. Resolves when `signal`
   * aborts, and rejects when the connection ends for any other reason.
   */
  streamEvents(
    projectId: string,
    subscription: LiveSubscription,
  ): Promise<void>;
}

const eventSchema = z.custom<LiveEvent>(
  value => typeof value === 'object' && value !== null && 'type' in value,
);

function createCloseError(code: number | undefined): ApiError {
  switch (code) {
    case INVALID_TOKEN_CLOSE_CODE:
      return new ApiError('invalid_token', 401);
    case NOT_A_MEMBER_CLOSE_CODE:
      return new ApiError('not_a_member', 403);
    default:
      return new ApiError('network');
  }
}

function streamSocket(
  url: string,
  accessToken: string,
  {onEvent, signal}: LiveSubscription,
) {
  return new Promise<void>((resolve, reject) => {
    if (signal.aborted) {
      resolve();
      return;
    }
    const socket = new WebSocket(url);
    signal.addEventListener('abort', () => {
      socket.close();
      resolve();
    });
    socket.onopen = () => {
      if (signal.aborted) {
        // Android ignores `close` on a socket that is still connecting.
        socket.close();
      } else {
        // A token in the URL would end up in the logs of proxies.
        socket.send(JSON.stringify({accessToken}));
      }
    };
    socket.onmessage = message => {
      const event = parseJson(message.data, eventSchema);
      if (event && !signal.aborted) {
        onEvent(event);
      }
    };
    socket.onclose = ({code}) => reject(createCloseError(code));
  });
}

export function createLiveApi(
  http: Pick<HttpClient, 'baseUrl' | 'runAuthorized'>,
): LiveApi {
  const socketUrl = http.baseUrl.replace(/^http/, 'ws');
  return {
    streamEvents: (projectId, subscription) =>
      http.runAuthorized(accessToken =>
        streamSocket(
          `${socketUrl}/projects/${projectId}/live`,
          accessToken,
          subscription,
        ),
      ),
  };
}
