const path = require('node:path');
const { ROOT_DIRECTORY, SERVER_DIRECTORY } = require('./paths');

const CELERY = ['.venv/bin/celery', '--quiet', '--app', 'dev.app:celery'];

/** Returns `{command, cwd, env, port?}` for each long-running process, by name. */
const defineProcesses = ({
  bindHost,
  dataDirectory,
  environment,
  ports,
  urls,
}) => {
  const server = { cwd: SERVER_DIRECTORY, env: environment };
  return {
    sandbox: {
      ...server,
      port: ports.SANDBOX_PORT,
      command: [
        ...['.venv/bin/python', '-m', 'dev.sandbox'],
        `--host=${bindHost}`,
        `--port=${ports.SANDBOX_PORT}`,
        `--database=${path.join(dataDirectory, 'sandbox.sqlite3')}`,
        `--api-url=http://127.0.0.1:${ports.API_PORT}`,
        `--allowed-origin=${urls.preview}`,
      ],
    },
    api: {
      ...server,
      port: ports.API_PORT,
      command: [
        ...['.venv/bin/python', '-m', 'dev.api'],
        `--host=${bindHost}`,
        `--port=${ports.API_PORT}`,
      ],
    },
    // Forking workers crash on macOS.
    worker: {
      ...server,
      command: [...CELERY, 'worker', '--pool=threads', '--concurrency=4'],
    },
    beat: {
      ...server,
      command: [
        ...CELERY,
        'beat',
        `--schedule=${path.join(dataDirectory, 'beat-schedule')}`,
      ],
    },
    mail: {
      cwd: ROOT_DIRECTORY,
      port: ports.MAIL_INBOX_PORT,
      command: [
        'node_modules/.bin/maildev',
        '--silent',
        '--ip=127.0.0.1',
        `--smtp=${ports.SMTP_PORT}`,
        `--web-ip=${bindHost}`,
        `--web=${ports.MAIL_INBOX_PORT}`,
        `--mail-directory=${path.join(dataDirectory, 'mail')}`,
      ],
    },
    metro: {
      cwd: ROOT_DIRECTORY,
      env: { API_URL: urls.api },
      port: ports.METRO_PORT,
      command: [
        ...['node_modules/.bin/react-native', 'start', '--no-interactive'],
        `--host=${bindHost}`,
        `--port=${ports.METRO_PORT}`,
      ],
    },
  };
};

module.exports = { defineProcesses };
