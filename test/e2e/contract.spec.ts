import {randomUUID} from 'node:crypto';

import {expect, test} from '@playwright/test';

import {createMemoryBackend} from '../../dev/memory-api/memoryBackend';
import {renderPhotoJpeg} from '../../dev/samples/photoJpeg';
import type {CreateApi} from '../../services/api/Api';
import {createHttpApi} from '../../services/api/createHttpApi';
import {systemClock} from '../../services/device/clock';
import type {FileTransfer} from '../../services/device/files';
import {createServerClock} from '../../services/serverClock';
import {createSession} from '../../services/session/createSession';
import {createSessionStore} from '../../services/session/sessionStore';
import {getQueuedPhotoFile} from '../../services/sync/photoFiles';
import {captureWeld} from '../factories';
import {createFakeCrashReporter} from '../fakes/fakeCrashReporter';
import {createFakeFileStore, createFakeFileTransfer} from '../fakes/fakeFiles';
import {createFakeSecureStorage, createFakeStorage} from '../fakes/fakeStorage';
import {API_URL, createUniqueEmail} from './support/Account';
import {captureSignInCode} from './support/mailbox';

type Backend = {
  createApi: CreateApi;
  captureCode: typeof captureSignInCode;
};

const memoryBackend = createMemoryBackend();

const BACKENDS: Record<string, Backend> = {
  'in-memory API': {
    createApi: memoryBackend.createApi,
    async captureCode(email, requestCode) {
      await requestCode();
      return memoryBackend.state.codes[email] ?? '';
    },
  },
  'real server': {
    createApi: createHttpApi(API_URL),
    captureCode: captureSignInCode,
  },
};

const PROJECT_INPUT = {
  name: 'Bypass Road North',
  siteAddress: 'B27, Tübingen',
  clientName: null,
  startDate: '2026-07-01',
  notes: null,
};

const uploadJpeg: FileTransfer['uploadFile'] = async ({
  url,
  headers,
  fields,
}) => {
  const body = new FormData();
  Object.entries(fields).forEach(([name, value]) => body.append(name, value));
  const jpeg = new Uint8Array(await renderPhotoJpeg(0));
  body.append('file', new Blob([jpeg], {type: 'image/jpeg'}), 'photo.jpg');
  const response = await fetch(url, {method: 'POST', headers, body});
  return {status: response.status, body: await response.text()};
};

function createClient({createApi}: Backend) {
  const files = createFakeFileStore();
  const device = {
    clock: systemClock,
    crashReporter: createFakeCrashReporter(),
    files,
    fileTransfer: {...createFakeFileTransfer(files), uploadFile: uploadJpeg},
    secureStorage: createFakeSecureStorage(),
    storage: createFakeStorage(),
  };
  const credentials = createSessionStore(device);
  const api = createApi({
    credentials,
    device,
    getLanguage: () => 'en',
    serverClock: createServerClock(device),
  });
  return {api, credentials, files, session: createSession(credentials, api)};
}

async function signUp(backend: Backend) {
  const client = createClient(backend);
  const email = createUniqueEmail();
  const code = await backend.captureCode(email, () =>
    client.session.requestCode(email),
  );
  await client.session.signIn(email, code);
  return {...client, email, code};
}

async function arrangeProject(backend: Backend) {
  const client = await signUp(backend);
  const input = {...PROJECT_INPUT, id: randomUUID(), timeZone: 'Europe/Berlin'};
  return {
    ...client,
    input,
    project: await client.api.projects.createProject(input),
  };
}

async function arrangeWeld(backend: Backend) {
  const client = await arrangeProject(backend);
  const weld = await captureWeld(client.files, {
    projectId: client.project.id,
    photoCount: 2,
  });
  const stored = await client.api.welds.putWeld(weld.id, weld.input);
  return {...client, weld, stored};
}

for (const [name, backend] of Object.entries(BACKENDS)) {
  test.describe(`contract of the ${name}`, () => {
    test('a first sign-in creates a user without a name', async () => {
      const {api, email} = await signUp(backend);

      expect(await api.users.getProfile()).toMatchObject({
        email,
        displayName: null,
        canCreateProjects: true,
      });
    });

    test('a wrong code is refused', async () => {
      const {session} = createClient(backend);
      const email = createUniqueEmail();
      const code = await backend.captureCode(email, () =>
        session.requestCode(email),
      );

      await expect(
        session.signIn(email, code === '000000' ? '000001' : '000000'),
      ).rejects.toMatchObject({code: 'invalid_code', status: 400});
    });

    test('an invalid access token is refreshed', async () => {
      const {api, credentials, email} = await signUp(backend);
      const refreshToken = credentials.getCredentials()?.refreshToken ?? '';
      await credentials.replaceTokens({accessToken: 'expired', refreshToken});

      expect(await api.users.getProfile()).toMatchObject({email});
    });

    test('a revoked refresh token ends the session', async () => {
      const {api, credentials} = await signUp(backend);
      const refreshToken = credentials.getCredentials()?.refreshToken ?? '';
      await api.auth.signOut(refreshToken);
      await credentials.replaceTokens({accessToken: 'expired', refreshToken});

      await expect(api.users.getProfile()).rejects.toMatchObject({status: 401});
      expect(credentials.getCredentials()).toBeNull();
    });

    test('a project that is created twice is listed once', async () => {
      const {api, input} = await arrangeProject(backend);

      await api.projects.createProject(input);

      expect(await api.projects.listProjects()).toMatchObject([
        {...input, role: 'manager', status: 'active', weldCount: 0},
      ]);
    });

    test('a non-member cannot read a project', async () => {
      const {project} = await arrangeProject(backend);
      const {api} = await signUp(backend);

      await expect(api.projects.getProject(project.id)).rejects.toMatchObject({
        code: 'not_a_member',
        status: 403,
      });
    });

    test('a weld that is sent twice is listed once', async () => {
      const {api, project, weld, stored} = await arrangeWeld(backend);

      await api.welds.putWeld(weld.id, weld.input);

      expect(await api.welds.listWelds(project.id)).toEqual({
        items: [stored],
        nextCursor: null,
      });
    });

    test('a weld cannot be sent again with other values', async () => {
      const {api, weld} = await arrangeWeld(backend);

      await expect(
        api.welds.putWeld(weld.id, {...weld.input, durationS: 1}),
      ).rejects.toMatchObject({code: 'weld_conflict', status: 409});
    });

    test('photos that are sent twice are stored once', async () => {
      const {api, weld} = await arrangeWeld(backend);

      for (const photo of [...weld.photos, ...weld.photos]) {
        await api.welds.uploadPhoto(weld.id, {
          ...photo,
          file: getQueuedPhotoFile(photo),
        });
      }

      expect((await api.welds.getWeld(weld.id)).photos).toHaveLength(2);
      expect(await api.welds.putWeld(weld.id, weld.input)).toMatchObject({
        receivedPhotoCount: 2,
      });
    });

    test('an unknown weld is refused like a hidden one', async () => {
      const {api} = await signUp(backend);

      await expect(api.welds.getWeld(randomUUID())).rejects.toMatchObject({
        code: 'not_a_member',
        status: 403,
      });
    });
  });
}
