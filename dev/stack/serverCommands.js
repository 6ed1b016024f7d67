const { spawn, spawnSync } = require('node:child_process');
const { once } = require('node:events');
const { SERVER_DIRECTORY, getServerExecutable } = require('./paths');
const { SetupError } = require('./SetupError');

const assertServerPackages = () => {
  const { status } = spawnSync(getServerExecutable('python'), [
    '-c',
    'import flask_cors, psycopg',
  ]);
  if (status !== 0) {
    throw new SetupError(
      "The server's packages are missing. Install them with Poetry 2:\n  poetry -C server install",
    );
  }
};

/** Runs an executable of the server's virtual environment; resolves to its exit code. */
const spawnServerCommand = async ([name, ...args], options) => {
  const child = spawn(getServerExecutable(name), args, {
    cwd: SERVER_DIRECTORY,
    stdio: 'inherit',
    ...options,
  });
  const [exitCode] = await once(child, 'exit');
  return exitCode ?? 1;
};

/** Like spawnServerCommand, but rejects unless the command succeeds. */
const runServerCommand = async (command, options) => {
  const exitCode = await spawnServerCommand(command, options);
  if (exitCode !== 0) {
    throw new SetupError(
      `"${command.join(' ')}" exited with code ${exitCode}; see its output above.`,
    );
  }
};

module.exports = { assertServerPackages, runServerCommand, spawnServerCommand };
