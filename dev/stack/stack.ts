import {spawnSync} from 'node:child_process';
import {once} from 'node:events';
import {createServer} from 'node:net';
import path from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';

import concurrently from 'concurrently';

import {ROOT_DIRECTORY, type StackConfig} from './stackConfig';

const POLL_INTERVAL_MS = 250;

export const VITE_OPTIONS = '--config dev/vite.config.mts --logLevel warn';

function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

/** Poetry installs into an activated environment if there is one, else server/.venv. */
function findPythonDirectory(): string {
  const cwd = path.join(ROOT_DIRECTORY, 'server');
  const {status, stdout} = spawnSync(
    'poetry',
    ['env', 'info', '--executable'],
    {cwd, encoding: 'utf8'},
  );
  if (status !== 0) {
    exitWithError(
      "The server's packages are missing. With Poetry 2, run: poetry -C server install",
    );
  }
  return path.dirname(path.resolve(cwd, stdout.trim()));
}

async function isPortAvailable(port: number): Promise<boolean> {
  const server = createServer().listen(port, '127.0.0.1');
  try {
    await once(server, 'listening');
  } catch {
    return false;
  }
  await once(server.close(), 'close');
  return true;
}

/** The database, API, worker, mail sink and preview of one configuration. */
export function createStack(config: StackConfig, secretKey: string) {
  const {ports, dataDirectory, variablePrefix} = config;
  const env = {
    ...process.env,
    PATH: [findPythonDirectory(), process.env.PATH].join(path.delimiter),
    PORT: String(ports.preview),
    API_PORT: String(ports.api),
    MAILBOX_PORT: String(ports.mailbox),
    DATABASE_URL: config.databaseUrl,
    REDIS_URL: config.redisUrl,
    SECRET_KEY: secretKey,
    PUBLIC_URL: config.apiUrl,
    STORAGE_DIRECTORY: path.join(dataDirectory, 'storage'),
    SMTP_HOST: '127.0.0.1',
    SMTP_PORT: String(ports.smtp),
    SMTP_SECURITY: 'none',
    SMTP_SENDER: 'Trenchlog <trenchlog@example.com>',
    SMTP_USERNAME: '',
    SMTP_PASSWORD: '',
  };

  async function checkPorts() {
    for (const port of Object.values(ports)) {
      if (!(await isPortAvailable(port))) {
        exitWithError(
          `Port ${port} is not available. Set ${variablePrefix}PORT to the first of four free ports.`,
        );
      }
    }
  }

  /** Ends this process with `failureHint` if `command` fails. */
  function runCommand(command: string, failureHint: string, input = '') {
    const {status} = spawnSync(command, {
      shell: true,
      cwd: ROOT_DIRECTORY,
      env,
      input,
      stdio: ['pipe', 'inherit', 'inherit'],
    });
    if (status !== 0) {
      exitWithError(`\n${failureHint}`);
    }
  }

  function prepareDatabase({dropExisting}: {dropExisting: boolean}) {
    const options = dropExisting ? '--drop-existing' : '';
    runCommand(
      `python dev/stack/prepare_services.py ${options}`,
      `The addresses are ${variablePrefix}DATABASE_URL and ${variablePrefix}REDIS_URL. "npm run demo" needs neither service.`,
    );
    runCommand('python -m trenchlog migrate', 'The migration failed.');
  }

  /** Runs until one process ends or a signal arrives, then stops all of them. */
  function startProcesses(previewCommand: string) {
    const commands = {
      api: `python -m trenchlog serve --port ${ports.api}`,
      worker:
        'python -m celery --quiet --app trenchlog.worker worker --beat --concurrency 2',
      mail: 'python dev/stack/mail_sink.py',
      preview: previewCommand,
    };
    const {result} = concurrently(
      Object.entries(commands).map(([name, command]) => ({
        name,
        command: `exec ${command}`,
        env,
      })),
      {
        cwd: ROOT_DIRECTORY,
        // Ctrl-C reaches each process directly; a second SIGINT would abort its shutdown.
        kill: pid => process.kill(pid, 'SIGTERM'),
        killOthersOn: ['success', 'failure'],
        padPrefix: true,
        prefixColors: ['auto'],
      },
    );
    result.then(
      () => process.exit(0),
      () => process.exit(1),
    );
  }

  async function waitUntilReady() {
    const urls = [
      `http://127.0.0.1:${ports.api}/health`,
      `http://127.0.0.1:${ports.mailbox}/messages`,
      config.previewUrl,
    ];
    for (const url of urls) {
      while (!(await fetch(url).catch(() => null))?.ok) {
        await sleep(POLL_INTERVAL_MS);
      }
    }
  }

  return {
    checkPorts,
    runCommand,
    prepareDatabase,
    startProcesses,
    waitUntilReady,
  };
}
