/** A failure whose message states the fix, and is printed without a stack trace. */
class SetupError extends Error {}

const exitWithError = error => {
  console.error(error instanceof SetupError ? `\n${error.message}\n` : error);
  process.exit(1);
};

module.exports = { SetupError, exitWithError };
