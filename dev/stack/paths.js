const path = require('node:path');

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');

/** Returns the path of an executable in the server's virtual environment. */
const getServerExecutable = name =>
  path.join(SERVER_DIRECTORY, '.venv/bin', name);

module.exports = { ROOT_DIRECTORY, SERVER_DIRECTORY, getServerExecutable };
