import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

export type StackConfig = ReturnType<typeof createStackConfig>;

type Defaults = Record<'PORT' | 'DATABASE_URL' | 'REDIS_URL', string>;

/** A stack listens on four consecutive ports, starting at `PORT`. */
function createStackConfig(variablePrefix: string, defaults: Defaults) {
  const getVariable = (name: keyof Defaults) =>
    process.env[variablePrefix + name] || defaults[name];
  const previewPort = Number(getVariable('PORT'));
  const databaseUrl = getVariable('DATABASE_URL');
  const previewUrl = `http://127.0.0.1:${previewPort}`;
  const databaseName = path.basename(databaseUrl.replace(/\?.*/, ''));
  return {
    ports: {
      preview: previewPort,
      api: previewPort + 1,
      smtp: previewPort + 2,
      mailbox: previewPort + 3,
    },
    previewUrl,
    apiUrl: `${previewUrl}/api`,
    mailboxUrl: `${previewUrl}/mailbox`,
    databaseUrl,
    redisUrl: getVariable('REDIS_URL'),
    variablePrefix,
    dataDirectory: path.join(ROOT_DIRECTORY, '.dev-data', databaseName),
  };
}

export const developmentConfig = createStackConfig('', {
  PORT: '5170',
  DATABASE_URL: 'postgresql:///trenchlog_dev',
  REDIS_URL: 'redis://127.0.0.1:6379/0',
});

/** It has variables of its own because its database is dropped on every run. */
export const e2eConfig = createStackConfig('E2E_', {
  PORT: '5180',
  DATABASE_URL: 'postgresql:///trenchlog_e2e',
  REDIS_URL: 'redis://127.0.0.1:6379/15',
});
