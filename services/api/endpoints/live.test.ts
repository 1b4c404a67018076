import {PROJECT_ID} from '../../../test/factories';
import {createLiveApi} from './live';

const originalWebSocket = globalThis.WebSocket;
afterEach(() => {
  globalThis.WebSocket = originalWebSocket;
});

function openStream() {
  const socket = {
    send: jest.fn(),
    close: jest.fn(),
    onopen: jest.fn(),
    onmessage: jest.fn(),
    onclose: jest.fn(),
  };
  const createSocket = jest.fn(() => socket);
  Object.assign(globalThis, {WebSocket: createSocket});
  const controller = new AbortController();
  const onEvent = jest.fn();
  const stream = createLiveApi({
    baseUrl: 'https://example.com/api',
    runAuthorized: send => send('secret-token'),
  }).streamEvents(PROJECT_ID, {onEvent, signal: controller.signal});
  return {socket, createSocket, controller, onEvent, stream};
}

test('sends the token in the first message and not in the URL', () => {
  const {socket, createSocket} = openStream();

  socket.onopen();

  expect(createSocket).toHaveBeenCalledWith(
    `wss://example.com/api/projects/${PROJECT_ID}/live`,
  );
  expect(socket.send).toHaveBeenCalledWith('{"accessToken":"secret-token"}');
});

test('ignores a message that is not an event', () => {
  const {socket, onEvent} = openStream();

  socket.onmessage({data: '<html>'});
  socket.onmessage({data: '{"type":"ready"}'});

  expect(onEvent.mock.calls).toEqual([[{type: 'ready'}]]);
});

test.each([
  [4401, 'invalid_token'],
  [4403, 'not_a_member'],
  [1013, 'network'],
])('rejects the close code %i as %s', async (closeCode, expectedCode) => {
  const {socket, stream} = openStream();

  socket.onclose({code: closeCode});

  await expect(stream).rejects.toMatchObject({code: expectedCode});
});

test('closes the socket when the signal aborts', async () => {
  const {socket, controller, stream} = openStream();

  controller.abort();
  await stream;

  expect(socket.close).toHaveBeenCalledTimes(1);
});

test('closes a socket that opens after the signal has aborted', () => {
  const {socket, controller} = openStream();
  controller.abort();
  socket.close.mockClear();

  socket.onopen();

  expect(socket.close).toHaveBeenCalled();
  expect(socket.send).not.toHaveBeenCalled();
});
