// Builds both release bundles, compiles them to Hermes bytecode and checks their contents.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { findViolations } = require('./bundles/findViolations');
const { ROOT_DIRECTORY } = require('./stack/paths');

const HERMESC_PATH = path.join(
  ROOT_DIRECTORY,
  'node_modules/hermes-compiler/hermesc',
  {
    darwin: 'osx-bin/hermesc',
    linux: 'linux64-bin/hermesc',
    win32: 'win64-bin/hermesc.exe',
  }[process.platform],
);

const runCommand = (file, args) =>
  execFileSync(file, args, { cwd: ROOT_DIRECTORY, stdio: 'inherit' });

const checkBundle = (platform, outputDirectory) => {
  const bundlePath = path.join(outputDirectory, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;

  // Gradle and Xcode also leave minification to Hermes.
  runCommand(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ]);
  runCommand(HERMESC_PATH, [
    '-O',
    '-w',
    '-emit-binary',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);

  const { sources } = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8'));
  const violations = findViolations({
    code: fs.readFileSync(bundlePath, 'utf8'),
    sourcePaths: sources,
    projectDirectory: ROOT_DIRECTORY,
  });
  if (violations.length > 0) {
    throw new Error(`${platform} bundle contains:\n${violations.join('\n')}`);
  }

  const megabytes = (fs.statSync(bytecodePath).size / 1e6).toFixed(1);
  console.log(
    `${platform}: ${sources.length} modules, ${megabytes} MB of bytecode`,
  );
};

const temporaryDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'lastloaf-'));
try {
  checkBundle('android', temporaryDirectory);
  checkBundle('ios', temporaryDirectory);
} finally {
  fs.rmSync(temporaryDirectory, { recursive: true });
}
