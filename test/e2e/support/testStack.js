const { randomBytes } = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');
const { buildPreview, servePreview } = require('../../../dev/preview/bundler');
const { findFreePorts } = require('../../../dev/stack/ports');
const { defineProcesses } = require('../../../dev/stack/processes');
const { ProcessGroup } = require('../../../dev/stack/ProcessGroup');
const {
  assertServerPackages,
  runServerCommand,
} = require('../../../dev/stack/serverCommands');
const {
  createSettings,
  readEnvironment,
  replaceDatabaseName,
} = require('../../../dev/stack/settings');
const { prepareStorage, removeStorage } = require('../../../dev/stack/storage');

const MANIFEST_NAME = 'stack.json';

const createTestSettings = (databaseName, ports) => {
  const { DATABASE_URL, REDIS_URL } = readEnvironment();
  // Of the developer's settings, only the service addresses may affect a test.
  const environment = {
    ...process.env,
    DATABASE_URL: replaceDatabaseName(DATABASE_URL, databaseName),
    REDIS_URL,
    FLASK_SKIP_DOTENV: '1',
    // Every test connects from the same client address.
    RATELIMIT_ENABLED: 'false',
  };
  return createSettings({ environment, ports });
};

/** Returns the settings of the running stack whose data directory is E2E_STACK. */
const readTestSettings = () => {
  const { databaseName, ports } = JSON.parse(
    fs.readFileSync(path.join(process.env.E2E_STACK, MANIFEST_NAME), 'utf8'),
  );
  return createTestSettings(databaseName, ports);
};

/** Starts every process but Metro on a new database and free ports, logging to `outputStream`. */
const startTestStack = async (outputStream, { hasDemo = false } = {}) => {
  assertServerPackages();
  const databaseName = `lastloaf_e2e_${randomBytes(4).toString('hex')}`;
  const settings = createTestSettings(databaseName, await findFreePorts());
  const { sandbox, api, worker, beat, mail } = defineProcesses(settings);
  const group = new ProcessGroup(outputStream);
  let previewServer;

  const stop = async () => {
    await Promise.all([group.stop('SIGKILL'), previewServer?.dispose()]);
    await removeStorage(settings);
  };

  try {
    await prepareStorage(settings, ['--extract=tests/geo/extract']);
    await Promise.all([group.start({ sandbox }), buildPreview(settings)]);
    // The demo replays past days, so it precedes the deadline tasks.
    if (hasDemo) {
      await runServerCommand(['python', '-m', 'dev.demo'], {
        env: settings.environment,
      });
    }
    await group.start({ api, worker, beat, mail });
    previewServer = await servePreview(settings);
  } catch (error) {
    // If a service is unreachable the cleanup fails too, and must not hide the cause.
    await Promise.allSettled([stop()]);
    throw error;
  }

  fs.writeFileSync(
    path.join(settings.dataDirectory, MANIFEST_NAME),
    JSON.stringify({ databaseName, ports: settings.ports }),
  );
  return { settings, signal: group.signal, stop };
};

module.exports = { readTestSettings, startTestStack };
