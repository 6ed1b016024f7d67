const { once } = require('node:events');
const { PassThrough } = require('node:stream');
const { parseArgs } = require('node:util');
const { servePreview, watchPreview } = require('./preview/bundler');
const { getLanAddress } = require('./stack/lanAddress');
const { assertPortsAreFree, readPorts } = require('./stack/ports');
const { defineProcesses } = require('./stack/processes');
const { ProcessGroup } = require('./stack/ProcessGroup');
const {
  assertServerPackages,
  runServerCommand,
} = require('./stack/serverCommands');
const { createSettings, readEnvironment } = require('./stack/settings');
const { SetupError, exitWithError } = require('./stack/SetupError');
const { prepareStorage, removeStorage } = require('./stack/storage');
const { formatSummary } = require('./stack/summary');

const USAGE = `Usage: npm run dev -- [options]

  --lan       Listen on the local network, for a phone
  --no-metro  Do not start Metro; the browser preview does not need it
  --no-seed   Do not add demo data
  --reset     First delete the development database, photos, payments and mail

Ports and service addresses: server/.env.example`;

const parseOptions = () => {
  const flag = { type: 'boolean' };
  const options = {
    help: flag,
    lan: flag,
    'no-metro': flag,
    'no-seed': flag,
    reset: flag,
  };
  try {
    return parseArgs({ options }).values;
  } catch (error) {
    throw new SetupError(`${error.message}\n\n${USAGE}`);
  }
};

const runProcesses = async (settings, { hasMetro, hasDemo }) => {
  const { sandbox, metro, ...processes } = defineProcesses(settings);
  const output = new PassThrough();
  output.pipe(process.stdout);
  const group = new ProcessGroup(output);
  let isInterrupted = false;
  for (const signalName of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signalName, () => {
      isInterrupted = true;
      // Each Python process would report the interruption as an error.
      output.unpipe().resume();
    });
  }

  try {
    await watchPreview(settings);
    await group.start({ sandbox });
    // The demo pays through the sandbox, and replays past days before any deadline task runs.
    if (hasDemo) {
      await runServerCommand(['python', '-m', 'dev.demo'], {
        env: settings.environment,
        signal: group.signal,
      }).catch(error => {
        throw new SetupError(
          `${error.message}\nSkip the demo data with \`npm run dev -- --no-seed\`, or start afresh with --reset.`,
        );
      });
    }
    await group.start({ ...processes, ...(hasMetro && { metro }) });
    await servePreview(settings);
    console.log(formatSummary(settings, { hasMetro, hasDemo }));
    await once(group.signal, 'abort');
    group.signal.throwIfAborted();
  } catch (error) {
    if (!isInterrupted) {
      await group.stop('SIGTERM');
      throw error;
    }
    await group.waitForExit();
  }
};

const startDevelopment = async options => {
  const environment = readEnvironment();
  const hasMetro = !options['no-metro'];
  const settings = createSettings({
    environment,
    ports: readPorts(environment),
    lanAddress: options.lan ? getLanAddress(environment) : undefined,
  });
  const { METRO_PORT, ...ports } = settings.ports;

  assertServerPackages();
  await assertPortsAreFree(
    { ...ports, ...(hasMetro && { METRO_PORT }) },
    settings.bindHost,
  );
  if (options.reset) {
    await removeStorage(settings);
  }
  await prepareStorage(settings);
  await runProcesses(settings, { hasMetro, hasDemo: !options['no-seed'] });
};

const main = async () => {
  const options = parseOptions();
  if (options.help) {
    console.log(USAGE);
  } else {
    await startDevelopment(options);
  }
};

main().then(() => process.exit(0), exitWithError);
