// Runs a tool of the server's virtual environment with the settings of `npm run dev`.
const { readPorts } = require('./stack/ports');
const {
  assertServerPackages,
  spawnServerCommand,
} = require('./stack/serverCommands');
const { createSettings, readEnvironment } = require('./stack/settings');
const { exitWithError } = require('./stack/SetupError');

const main = async () => {
  assertServerPackages();
  const environment = readEnvironment();
  const settings = createSettings({
    environment,
    ports: readPorts(environment),
  });
  process.exitCode = await spawnServerCommand(process.argv.slice(2), {
    env: settings.environment,
  });
};

main().catch(exitWithError);
