const path = require('node:path');
const { password, logins, customers } = require('../demo/accounts.json');

const FORBIDDEN_DIRECTORIES = [
  'dev/',
  'test/',
  'node_modules/react-dom/',
  'node_modules/react-native-web/',
];

const FORBIDDEN_STRINGS = [
  password,
  ...[...Object.values(logins), ...customers].map(({ email }) => email),
];

/** Lists what a release bundle must not contain. `sourcePaths` are its modules' absolute paths. */
const findViolations = ({ code, sourcePaths, projectDirectory }) => [
  ...sourcePaths
    .map(sourcePath => path.relative(projectDirectory, sourcePath))
    .map(relativePath => relativePath.replaceAll(path.sep, '/'))
    .filter(relativePath =>
      FORBIDDEN_DIRECTORIES.some(prefix => relativePath.startsWith(prefix)),
    )
    .map(relativePath => `module ${relativePath}`),
  ...FORBIDDEN_STRINGS.filter(text => code.includes(text)).map(
    text => `test login ${text}`,
  ),
];

module.exports = { findViolations };
