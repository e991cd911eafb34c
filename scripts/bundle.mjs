// Builds the release JavaScript of both platforms into build/, without a native SDK.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '..');
const PLATFORMS = ['android', 'ios'];
const DEVELOPMENT_DIRECTORIES = ['dev', 'test'];
const BYTES_PER_MB = 1e6;

// The same executables that the Gradle and Xcode builds run.
const CLI_PATH = path.join(ROOT_DIRECTORY, 'node_modules/react-native/cli.js');
const HERMESC_BY_HOST = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const HERMESC_PATH = path.join(
  ROOT_DIRECTORY,
  'node_modules/hermes-compiler/hermesc',
  HERMESC_BY_HOST[process.platform],
);

function runCommand(executable, args) {
  execFileSync(executable, args, { cwd: ROOT_DIRECTORY, stdio: 'inherit' });
}

function assertNoDevelopmentModules(sourceMapPath) {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const developmentModules = sources.filter(source => {
    const [directory] = path.relative(ROOT_DIRECTORY, source).split(path.sep);
    return DEVELOPMENT_DIRECTORIES.includes(directory);
  });
  if (developmentModules.length > 0) {
    throw new Error(
      `${sourceMapPath} lists development modules: ${developmentModules.join(', ')}`,
    );
  }
}

function buildBytecode(platform) {
  const outputDirectory = path.join(ROOT_DIRECTORY, 'build', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  runCommand(process.execPath, [
    CLI_PATH,
    'bundle',
    '--reset-cache',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // The native builds also leave minification to hermesc.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ]);
  assertNoDevelopmentModules(sourceMapPath);
  runCommand(HERMESC_PATH, [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  return bytecodePath;
}

for (const platform of PLATFORMS) {
  const sizeMb = statSync(buildBytecode(platform)).size / BYTES_PER_MB;
  console.log(`${platform}: ${sizeMb.toFixed(2)} MB of Hermes bytecode`);
}
