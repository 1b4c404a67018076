import {createServices} from '../../services/createServices';
import type {Device} from '../../services/device/Device';
import {findSignInCode} from '../mail';
import type {Backend} from './backend';
import {restartApp} from './restartApp';

const LOGIN_PARAMETER = 'login';
const POLL_INTERVAL_MS = 100;
const MAX_POLL_COUNT = 100;

export function restartAppAs(email: string) {
  restartApp(`/?${new URLSearchParams({[LOGIN_PARAMETER]: email})}`);
}

async function listCodes(backend: Backend, email: string): Promise<string[]> {
  return (await backend.listMessages())
    .filter(({recipient}) => recipient === email)
    .flatMap(message => findSignInCode(message) ?? []);
}

async function waitForNewCode(
  backend: Backend,
  email: string,
  previousCode?: string,
) {
  for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount += 1) {
    const [code] = await listCodes(backend, email);
    if (code && code !== previousCode) {
      return code;
    }
    await new Promise(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
  }
  throw new Error(`No sign-in code arrived for ${email}`);
}

/**
 * If the URL has `?login=<email>`, stores a session for that account before the
 * app starts. It goes through the regular sign-in with the emailed code.
 */
export async function applyTestLogin(device: Device, backend: Backend) {
  const query = new URLSearchParams(window.location.search);
  const email = query.get(LOGIN_PARAMETER);
  if (!email) {
    return;
  }
  window.history.replaceState(null, '', window.location.pathname);

  const {session, queryPersistence} = createServices({
    device,
    createApi: backend.createApi,
    i18n: {language: 'en'},
  });
  const [previousCode] = await listCodes(backend, email);
  await session.requestCode(email);
  const code = await waitForNewCode(backend, email, previousCode);
  await session.signIn(email, code);
  await queryPersistence.clearQueries();
  await device.files.clearCache();
}
