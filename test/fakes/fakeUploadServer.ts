import type {SignInResult, Weld, WeldInput} from '../../models/api';
import type {UploadRequest} from '../../services/device/files';
import {buildUser, buildWeld} from '../factories';

export type Route = 'record' | 'photo' | 'detail' | 'refresh' | 'other';

/** `lostResponse` handles the request first. A number is an API error status. */
export type Fault =
  | 'network'
  | 'hang'
  | 'lostResponse'
  | 'portalHtml'
  | 'portalJson'
  | 'proxyForbidden'
  | {status: number; code: string};

/** `id` is the photo's for a photo, and otherwise the weld's. */
export type ReceivedRequest = {route: Route; id: string};

type Reply = {status: number; body: string};

const createReply = (body: object, status = 200): Reply => ({
  status,
  body: JSON.stringify(body),
});
const createError = (status: number, code: string) =>
  createReply({code, message: code}, status);

/** The upload routes at the HTTP level, with fault injection. It opens no socket. */
export function createFakeUploadServer(getTimeMs: () => number) {
  const welds = new Map<string, Weld>();
  const photos = new Map<string, {weldId: string; content: string | null}>();
  const requests: ReceivedRequest[] = [];
  const revokedUserIds = new Set<string>();
  let tokenGeneration = 0;
  let selectFault: (request: ReceivedRequest) => Fault | undefined = () =>
    undefined;

  const createTokens = (userId: string) => ({
    accessToken: `${userId}:${tokenGeneration}`,
    refreshToken: userId,
  });

  function authorizeRequest(
    header: string | null | undefined,
    handle: (userId: string) => Reply,
  ) {
    const [userId = '', generation] =
      header?.replace('Bearer ', '').split(':') ?? [];
    return Number(generation) === tokenGeneration
      ? handle(userId)
      : createError(401, 'invalid_token');
  }

  function readWeld(weldId: string): Weld | undefined {
    const weld = welds.get(weldId);
    const received = [...photos.values()].filter(
      photo => photo.weldId === weldId,
    );
    return weld && {...weld, receivedPhotoCount: received.length};
  }

  function putWeld(id: string, input: WeldInput, welderId: string) {
    const weld = buildWeld({...input, id, welderId});
    if (JSON.stringify(welds.get(id) ?? weld) !== JSON.stringify(weld)) {
      return createError(409, 'weld_conflict');
    }
    welds.set(id, weld);
    return createReply({...readWeld(id)});
  }

  /** A request with the fault `hang` stays open until `waitForTimeout` rejects. */
  async function receiveRequest(
    request: ReceivedRequest,
    waitForTimeout: () => Promise<never>,
    handle: () => Reply,
  ): Promise<Reply> {
    requests.push(request);
    const fault = selectFault(request);
    switch (fault) {
      case undefined:
        return handle();
      case 'hang':
        return waitForTimeout();
      case 'lostResponse':
        handle();
        throw new TypeError('Network request failed');
      case 'network':
        throw new TypeError('Network request failed');
      case 'portalHtml':
        return {status: 200, body: '<html>Accept the terms</html>'};
      case 'portalJson':
        return createReply({captive: true});
      case 'proxyForbidden':
        return {status: 403, body: '<html>Blocked</html>'};
      default:
        return createError(fault.status, fault.code);
    }
  }

  async function routeRequest(request: Request): Promise<Reply> {
    const [, resource, id = ''] = new URL(request.url).pathname.split('/');
    const body = JSON.parse((await request.text()) || '{}');
    const waitForTimeout = () =>
      new Promise<never>((_, reject) =>
        request.signal.addEventListener('abort', () =>
          reject(new Error('Aborted')),
        ),
      );
    const receiveAuthorized = (
      route: Route,
      handle: (userId: string) => Reply,
    ) =>
      receiveRequest({route, id}, waitForTimeout, () =>
        authorizeRequest(request.headers.get('Authorization'), handle),
      );

    if (resource === 'welds' && request.method === 'PUT') {
      return receiveAuthorized('record', userId => putWeld(id, body, userId));
    }
    if (resource === 'welds') {
      return receiveAuthorized('detail', () =>
        createReply({...readWeld(id), photos: [], history: []}),
      );
    }
    if (id === 'refresh') {
      return receiveRequest({route: 'refresh', id}, waitForTimeout, () =>
        revokedUserIds.has(body.refreshToken)
          ? createError(401, 'invalid_token')
          : createReply(createTokens(body.refreshToken)),
      );
    }
    if (id === 'session') {
      // The email doubles as the user id.
      const session: SignInResult = {
        ...createTokens(body.email),
        user: buildUser({id: body.email}),
      };
      return createReply(session);
    }
    return receiveAuthorized('other', userId =>
      createReply(buildUser({id: userId})),
    );
  }

  return {
    welds,
    photos,
    requests,
    readWeld,
    countRequests: (route: Route) =>
      requests.filter(request => request.route === route).length,
    setFaults(select: typeof selectFault) {
      selectFault = select;
    },
    clearFaults() {
      selectFault = () => undefined;
    },
    expireAccessTokens() {
      tokenGeneration++;
    },
    revokeSession(userId: string) {
      revokedUserIds.add(userId);
      tokenGeneration++;
    },
    async fetchRequest(request: Request): Promise<Response> {
      const {status, body} = await routeRequest(request);
      return new Response(body, {
        status,
        headers: {Date: new Date(getTimeMs()).toUTCString()},
      });
    },
    receivePhoto(
      {url, fields, headers}: UploadRequest,
      content: string | null,
      waitForTimeout: () => Promise<never>,
    ) {
      const weldId = url.split('/').at(-2) ?? '';
      const id = fields.id ?? '';
      return receiveRequest({route: 'photo', id}, waitForTimeout, () =>
        authorizeRequest(headers.Authorization, userId => {
          if (welds.get(weldId)?.welderId !== userId) {
            return createError(403, 'not_weld_author');
          }
          photos.set(id, {weldId, content});
          return createReply({id});
        }),
      );
    },
  };
}
