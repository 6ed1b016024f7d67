const fs = require('node:fs');
const path = require('node:path');
const { parseEnv } = require('node:util');
const { ROOT_DIRECTORY, SERVER_DIRECTORY } = require('./paths');
const { SetupError } = require('./SetupError');

const DATABASE_URL_PATTERN = /^(postgres[^/]*\/\/[^/]*\/)(\w[\w.-]*)(\?.*)?$/;

/** Returns the defaults, overridden by server/.env, overridden by the process's environment. */
const readEnvironment = () => {
  const envFile = path.join(SERVER_DIRECTORY, '.env');
  return {
    DATABASE_URL: 'postgresql:///lastloaf_dev',
    REDIS_URL: 'redis://127.0.0.1:6379/0',
    ...(fs.existsSync(envFile) && parseEnv(fs.readFileSync(envFile, 'utf8'))),
    ...process.env,
  };
};

const getDatabaseName = databaseUrl => {
  const match = databaseUrl.match(DATABASE_URL_PATTERN);
  if (!match) {
    throw new SetupError(
      'DATABASE_URL must have the form postgresql://USER:PASSWORD@HOST/DATABASE.',
    );
  }
  return match[2];
};

const replaceDatabaseName = (databaseUrl, databaseName) =>
  databaseUrl.replace(DATABASE_URL_PATTERN, `$1${databaseName}$3`);

/**
 * Derives the addresses and directories of one stack. With `lanAddress`, the stack
 * listens on every interface and its links open the phone app instead of the preview.
 */
const createSettings = ({ environment, ports, lanAddress }) => {
  const getUrl = port => `http://${lanAddress ?? 'localhost'}:${port}`;
  const urls = {
    api: getUrl(ports.API_PORT),
    sandbox: getUrl(ports.SANDBOX_PORT),
    mailInbox: getUrl(ports.MAIL_INBOX_PORT),
    preview: getUrl(ports.PREVIEW_PORT),
  };
  const dataDirectory = path.join(
    ROOT_DIRECTORY,
    '.data',
    getDatabaseName(environment.DATABASE_URL),
  );

  return {
    ports,
    urls,
    bindHost: lanAddress ? '0.0.0.0' : '127.0.0.1',
    dataDirectory,
    previewDirectory: path.join(dataDirectory, 'preview'),
    environment: {
      APP_LINK_PREFIX: lanAddress ? 'lastloaf://' : `${urls.preview}/open/`,
      ...environment,
      FLASK_APP: 'dev.app',
      PAYMENT_API_URL: urls.sandbox,
      PHOTO_DIRECTORY: path.join(dataDirectory, 'photos'),
      PREVIEW_URL: urls.preview,
      PUBLIC_URL: urls.api,
      PYTHONUNBUFFERED: '1',
      SMTP_PORT: String(ports.SMTP_PORT),
    },
  };
};

module.exports = { createSettings, readEnvironment, replaceDatabaseName };
