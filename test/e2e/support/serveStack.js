// Keeps a test stack running, so that repeated test runs skip its start-up.
const { once } = require('node:events');
const { exitWithError } = require('../../../dev/stack/SetupError');
const { startTestStack } = require('./testStack');

const main = async () => {
  const { settings, signal, stop } = await startTestStack(process.stdout, {
    hasDemo: process.argv.includes('--demo'),
  });
  console.log(
    `The test stack is ready at ${settings.urls.preview} (pid ${process.pid}). Run tests against it with:\n` +
      `  E2E_STACK=${settings.dataDirectory} npx playwright test`,
  );
  await once(signal, 'abort');
  await stop();
};

main().catch(exitWithError);
