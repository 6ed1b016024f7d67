const { buildPreview } = require('../../../dev/preview/bundler');
const { readTestSettings, startTestStack } = require('./testStack');

/** Starts a stack for this run, or rebuilds the app for the one that E2E_STACK names. */
module.exports = async ({ metadata }) => {
  if (process.env.E2E_STACK) {
    await buildPreview(readTestSettings());
    return undefined;
  }
  const { settings, stop } = await startTestStack(process.stderr, {
    hasDemo: metadata.hasDemo,
  });
  process.env.E2E_STACK = settings.dataDirectory;
  return stop;
};
