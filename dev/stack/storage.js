const fs = require('node:fs/promises');
const { runServerCommand } = require('./serverCommands');

/** Creates the database if it is absent, migrates it and loads the gazetteer once. */
const prepareStorage = async (
  { environment: env, dataDirectory },
  gazetteerOptions = [],
) => {
  await runServerCommand(
    ['python', '-m', 'dev.database', 'create', dataDirectory],
    { env },
  );
  await runServerCommand(['flask', 'prepare-database', ...gazetteerOptions], {
    env,
  });
};

/** Removes the database, its Redis keys and the data directory. */
const removeStorage = async ({ environment: env, dataDirectory }) => {
  await runServerCommand(['python', '-m', 'dev.database', 'drop'], { env });
  await fs.rm(dataDirectory, { recursive: true, force: true });
};

module.exports = { prepareStorage, removeStorage };
