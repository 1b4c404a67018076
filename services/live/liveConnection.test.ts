import type {LiveEvent} from '../../models/api';
import {PROJECT_ID} from '../../test/factories';
import {createManualClock} from '../../test/fakes/manualClock';
import {ApiError} from '../api/ApiError';
import type {LiveSubscription} from '../api/endpoints/live';
import {
  CONNECT_TIMEOUT_MS,
  HEARTBEAT_TIMEOUT_MS,
  MAX_RECONNECT_DELAY_MS,
  MIN_RECONNECT_DELAY_MS,
  openLiveConnection,
  POLL_INTERVAL_MS,
} from './liveConnection';

function openConnection() {
  const clock = createManualClock();
  const sockets: (LiveSubscription & {reject(error: Error): void})[] = [];
  const listeners = {
    onEvent: jest.fn(),
    onPoll: jest.fn(),
    onAccessLost: jest.fn(),
  };
  const closeConnection = openLiveConnection({
    ...listeners,
    api: {
      streamEvents: (_projectId, subscription) =>
        new Promise((_resolve, reject) =>
          sockets.push({...subscription, reject}),
        ),
    },
    clock,
    projectId: PROJECT_ID,
  });
  return {
    ...listeners,
    clock,
    sockets,
    closeConnection,
    sendEvent: (event: LiveEvent) => sockets.at(-1)?.onEvent(event),
    dropSocket: (error = new ApiError('network')) =>
      sockets.at(-1)?.reject(error),
  };
}

test('does not poll while the socket is ready', async () => {
  const {clock, onPoll, sendEvent} = openConnection();

  sendEvent({type: 'ready'});
  await clock.advanceTime(3 * POLL_INTERVAL_MS);

  expect(onPoll).not.toHaveBeenCalled();
});

test('polls every 5 s while the socket is down', async () => {
  const {clock, onPoll, sendEvent, dropSocket} = openConnection();
  sendEvent({type: 'ready'});

  dropSocket();
  await clock.advanceTime(30_000);

  expect(onPoll).toHaveBeenCalledTimes(6);
});

test('replaces a socket that never becomes ready', async () => {
  const {clock, sockets} = openConnection();

  await clock.advanceTime(CONNECT_TIMEOUT_MS + MIN_RECONNECT_DELAY_MS);

  expect(sockets.map(({signal}) => signal.aborted)).toEqual([true, false]);
});

test('replaces a socket whose heartbeats stop', async () => {
  const {clock, sockets, sendEvent} = openConnection();
  sendEvent({type: 'ready'});

  await clock.advanceTime(HEARTBEAT_TIMEOUT_MS + MIN_RECONNECT_DELAY_MS);

  expect(sockets.map(({signal}) => signal.aborted)).toEqual([true, false]);
});

test('keeps a socket that sends heartbeats', async () => {
  const {clock, sockets, sendEvent} = openConnection();

  for (let index = 0; index < 5; index++) {
    sendEvent({type: 'heartbeat'});
    await clock.advanceTime(HEARTBEAT_TIMEOUT_MS - 1);
  }

  expect(sockets).toHaveLength(1);
});

test('reconnects within the maximum delay after many failures', async () => {
  const {clock, sockets, dropSocket} = openConnection();
  await clock.advanceTime(20 * MAX_RECONNECT_DELAY_MS);
  const socketCount = sockets.length;

  dropSocket();
  await clock.advanceTime(MAX_RECONNECT_DELAY_MS);

  expect(sockets).toHaveLength(socketCount + 1);
});

test('reports a removed member and stops reconnecting', async () => {
  const {clock, sockets, onAccessLost, dropSocket} = openConnection();

  dropSocket(new ApiError('not_a_member', 403));
  await clock.advanceTime(MAX_RECONNECT_DELAY_MS);

  expect(onAccessLost).toHaveBeenCalledTimes(1);
  expect(sockets).toHaveLength(1);
});

test('leaves no socket or timer behind when closed', () => {
  const {clock, sockets, closeConnection} = openConnection();

  closeConnection();

  expect(sockets[0]?.signal.aborted).toBe(true);
  expect(clock.getTimerCount()).toBe(0);
});
