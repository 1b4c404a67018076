import type {LiveEvent} from '../../models/api';
import {hasErrorCode} from '../api/ApiError';
import type {LiveApi} from '../api/endpoints/live';
import type {CancelTimer, Clock} from '../device/clock';
import type {Unsubscribe} from '../device/subscription';

export const POLL_INTERVAL_MS = 5_000;
export const CONNECT_TIMEOUT_MS = 15_000;
/** The server sends a heartbeat every 20 s. A dead mobile link reports no close. */
export const HEARTBEAT_TIMEOUT_MS = 45_000;
export const MIN_RECONNECT_DELAY_MS = 1_000;
export const MAX_RECONNECT_DELAY_MS = 30_000;

export type LiveConnectionOptions = {
  api: LiveApi;
  clock: Clock;
  projectId: string;
  onEvent(event: LiveEvent): void;
  /** Called every `POLL_INTERVAL_MS` while no events can arrive. */
  onPoll(): void;
  onAccessLost(): void;
};

/** Keeps a project's socket connected, until the result is called. */
export function openLiveConnection({
  api,
  clock,
  projectId,
  onEvent,
  onPoll,
  onAccessLost,
}: LiveConnectionOptions): Unsubscribe {
  let controller = new AbortController();
  let failureCount = 0;
  // Either the timeout of the open socket or the delay before the next one.
  let cancelSocketTimer: CancelTimer | null = null;
  let cancelPoll: CancelTimer | null = null;

  function setSocketTimer(callback: () => void, delayMs: number) {
    cancelSocketTimer?.();
    cancelSocketTimer = clock.setTimer(callback, delayMs);
  }

  function startPolling() {
    cancelPoll ??= clock.setTimer(() => {
      cancelPoll = null;
      startPolling();
      onPoll();
    }, POLL_INTERVAL_MS);
  }

  function stopPolling() {
    cancelPoll?.();
    cancelPoll = null;
  }

  function closeConnection() {
    controller.abort();
    cancelSocketTimer?.();
    stopPolling();
  }

  function scheduleReconnect() {
    controller.abort();
    startPolling();
    const delayMs = MIN_RECONNECT_DELAY_MS * 2 ** failureCount++;
    setSocketTimer(connectSocket, Math.min(delayMs, MAX_RECONNECT_DELAY_MS));
  }

  function receiveEvent(event: LiveEvent) {
    failureCount = 0;
    stopPolling();
    setSocketTimer(scheduleReconnect, HEARTBEAT_TIMEOUT_MS);
    onEvent(event);
  }

  function connectSocket() {
    controller = new AbortController();
    const {signal} = controller;
    setSocketTimer(scheduleReconnect, CONNECT_TIMEOUT_MS);
    api
      .streamEvents(projectId, {onEvent: receiveEvent, signal})
      .catch((error: unknown) => {
        if (signal.aborted) {
          return;
        }
        if (hasErrorCode(error, 'not_a_member')) {
          closeConnection();
          onAccessLost();
        } else {
          scheduleReconnect();
        }
      });
  }

  startPolling();
  connectSocket();
  return closeConnection;
}
