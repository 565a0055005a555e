import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { dirname, join, relative, resolve } from 'node:path';
import { findForbiddenSources } from './bundle-sources';

const PROJECT_DIRECTORY = resolve(__dirname, '..');
const PLATFORMS = ['android', 'ios'];

const HERMESC_BY_HOST: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function runCommand(executablePath: string, args: string[]): void {
  execFileSync(executablePath, args, {
    cwd: PROJECT_DIRECTORY,
    stdio: 'inherit',
  });
}

/** Uses the options of the Gradle and Xcode release builds. */
function createBundle(platform: string, bundlePath: string): void {
  runCommand(process.execPath, [
    require.resolve('react-native/cli.js'),
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${dirname(bundlePath)}`,
  ]);
}

function checkSourceMap(sourceMapPath: string): void {
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  const forbiddenSources = findForbiddenSources(sources, PROJECT_DIRECTORY);
  if (forbiddenSources.length > 0) {
    throw new Error(
      `sourceMapPath=${sourceMapPath} lists development-only sources:\n${forbiddenSources.join('\n')}`,
    );
  }
}

function compileBytecode(bundlePath: string, bytecodePath: string): void {
  const hermesc = HERMESC_BY_HOST[process.platform];
  if (!hermesc) {
    throw new Error(`hermesc has no binary for platform=${process.platform}`);
  }
  // Uses the compiler version that React Native depends on.
  const compilerPath = require.resolve(`hermes-compiler/hermesc/${hermesc}`, {
    paths: [require.resolve('react-native')],
  });
  runCommand(compilerPath, [
    '-emit-binary',
    '-O',
    '-w',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
}

for (const platform of PLATFORMS) {
  const outputDirectory = join(PROJECT_DIRECTORY, 'build', platform);
  const bundlePath = join(outputDirectory, 'index.bundle');
  const bytecodePath = join(outputDirectory, 'index.hbc');

  mkdirSync(outputDirectory, { recursive: true });
  createBundle(platform, bundlePath);
  checkSourceMap(`${bundlePath}.map`);
  compileBytecode(bundlePath, bytecodePath);

  const { size } = statSync(bytecodePath);
  console.log(`${relative(PROJECT_DIRECTORY, bytecodePath)}: ${size} bytes`);
}
