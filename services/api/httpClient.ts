import createClient, {type Client} from 'openapi-fetch';
import {z} from 'zod';

import type {ServerErrorCode} from '../../models/api';
import type {UploadRequest} from '../device/files';
import {parseJson} from '../parseJson';
import type {ApiContext} from './Api';
import {ApiError} from './ApiError';
import {type Authorizer, createAuthorizer} from './authorizer';
import type {paths} from './schema.generated';

export const REQUEST_TIMEOUT_MS = 20_000;
export const TRANSFER_STALL_TIMEOUT_MS = 30_000;

export type FetchRequest = (request: Request) => Promise<Response>;

type Call<Data> = (
  client: Client<paths>,
) => Promise<{data?: Data; error?: unknown; response: Response}>;

type Upload = Pick<UploadRequest, 'fields' | 'file' | 'onProgress'> & {
  path: string;
};

export interface HttpClient extends Authorizer {
  baseUrl: string;
  /** Sends a request as the signed-in user. A 204 resolves to undefined. */
  send<Data>(call: Call<Data>): Promise<Data>;
  sendAnonymously<Data>(call: Call<Data>): Promise<Data>;
  /** Resolves to the JSON object in the response. */
  uploadFile(upload: Upload): Promise<Record<string, unknown>>;
}

const jsonObjectSchema = z.record(z.string(), z.unknown());

const tokenPairSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
});

const errorBodySchema = z.object({
  code: z.custom<ServerErrorCode>(code => typeof code === 'string'),
  message: z.string(),
  fields: z.record(z.string(), z.string()).nullish(),
});

/** A status counts only with the API's error body: a proxy's 403 is no refusal. */
function createResponseError(status: number, body: unknown): ApiError {
  const {data} = errorBodySchema.safeParse(body);
  if (data) {
    return new ApiError(data.code, status, data.fields ?? {});
  }
  return new ApiError(status >= 500 ? 'network' : 'invalid_response');
}

export function createHttpClient(
  baseUrl: string,
  {credentials, device, getLanguage, serverClock}: ApiContext,
  fetchRequest: FetchRequest,
): HttpClient {
  function createHeaders(accessToken?: string): Record<string, string> {
    return {
      'Accept-Language': getLanguage(),
      ...(accessToken && {Authorization: `Bearer ${accessToken}`}),
    };
  }

  async function callWithTimeout<Data>(call: Call<Data>, accessToken?: string) {
    const controller = new AbortController();
    const cancelTimeout = device.clock.setTimer(
      () => controller.abort(),
      REQUEST_TIMEOUT_MS,
    );
    try {
      return await call(
        createClient<paths>({
          baseUrl,
          fetch: fetchRequest,
          headers: createHeaders(accessToken),
          signal: controller.signal,
        }),
      );
    } catch (error) {
      if (controller.signal.aborted) {
        throw new ApiError('timeout');
      }
      const isMalformed = error instanceof SyntaxError;
      throw new ApiError(isMalformed ? 'invalid_response' : 'network');
    } finally {
      cancelTimeout();
    }
  }

  async function sendOnce<Data>(call: Call<Data>, accessToken?: string) {
    const startTimeMs = device.clock.getTimeMs();
    const {data, error, response} = await callWithTimeout(call, accessToken);
    if (!response.ok) {
      throw createResponseError(response.status, error);
    }
    if (data === undefined && response.status !== 204) {
      throw new ApiError('invalid_response');
    }
    const date = response.headers.get('Date');
    // A suspended app reads a response long after the server has dated it.
    const elapsedMs = device.clock.getTimeMs() - startTimeMs;
    if (date && elapsedMs <= REQUEST_TIMEOUT_MS) {
      serverClock.recordServerTime(Date.parse(date));
    }
    // `data` is undefined only for a 204, whose generated type has no content.
    return data as Data;
  }

  async function uploadOnce({path, ...upload}: Upload, accessToken: string) {
    const {status, body} = await device.fileTransfer
      .uploadFile({
        ...upload,
        url: baseUrl + path,
        headers: createHeaders(accessToken),
        stallTimeoutMs: TRANSFER_STALL_TIMEOUT_MS,
      })
      .catch(() => {
        throw new ApiError('network');
      });
    const json = parseJson(body, jsonObjectSchema);
    if (status !== 200 || !json) {
      throw createResponseError(status, json);
    }
    return json;
  }

  async function requestTokens(refreshToken: string) {
    const body = await sendOnce(client =>
      client.POST('/auth/refresh', {body: {refreshToken}}),
    );
    const {data: tokens} = tokenPairSchema.safeParse(body);
    if (!tokens) {
      throw new ApiError('invalid_response');
    }
    return tokens;
  }

  const {runAuthorized} = createAuthorizer(credentials, requestTokens);

  return {
    baseUrl,
    runAuthorized,
    send: call => runAuthorized(token => sendOnce(call, token)),
    sendAnonymously: call => sendOnce(call),
    uploadFile: upload => runAuthorized(token => uploadOnce(upload, token)),
  };
}
