import {spawnSync} from 'node:child_process';
import {existsSync} from 'node:fs';
import path from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';

import concurrently from 'concurrently';

import {ROOT_DIRECTORY, type StackConfig} from './stackConfig';

const PYTHON = 'server/.venv/bin/python';
const POLL_INTERVAL_MS = 250;

export const VITE_OPTIONS = '--config dev/vite.config.mts --logLevel warn';

export function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

/** The database, API, worker, mail sink and preview of one configuration. */
export function createStack(config: StackConfig, secretKey: string) {
  const {ports, dataDirectory} = config;
  const env = {
    ...process.env,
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

  /** Ends this process with `failureHint` if the script fails. */
  function runPython(args: string[], failureHint: string, input = '') {
    if (!existsSync(path.join(ROOT_DIRECTORY, PYTHON))) {
      exitWithError(
        "The server's packages are missing. Run: poetry -C server install",
      );
    }
    const {status} = spawnSync(PYTHON, args, {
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
    runPython(
      [
        'dev/stack/prepare_services.py',
        ...(dropExisting ? ['--drop-existing'] : []),
      ],
      `The addresses are ${config.variablePrefix}DATABASE_URL and ${config.variablePrefix}REDIS_URL. "npm run demo" needs neither service.`,
    );
    runPython(['-m', 'trenchlog', 'migrate'], 'The migration failed.');
  }

  /** Runs until one process ends or a signal arrives, then stops all of them. */
  function startProcesses(previewCommand: string) {
    const commands = {
      api: `${PYTHON} -m trenchlog serve --port ${ports.api}`,
      mail: `${PYTHON} dev/stack/mail_sink.py`,
      preview: previewCommand,
    };
    const {result} = concurrently(
      Object.entries(commands).map(([name, command]) => ({name, command, env})),
      {
        cwd: ROOT_DIRECTORY,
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

  return {runPython, prepareDatabase, startProcesses, waitUntilReady};
}
