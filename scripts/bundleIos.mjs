// Runs the bundle step of Xcode's Release build without Xcode, and checks that
// the result holds no development code.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { getReleaseServerUrl } from '../src/native/serverUrl.mjs';

// This bundle is never shipped, so a reserved name serves when none is set.
const DEFAULT_SERVER_URL = 'https://hushleaf.invalid';
const HERMESC_PATHS_BY_PLATFORM = {
  darwin: 'hermesc/osx-bin/hermesc',
  linux: 'hermesc/linux64-bin/hermesc',
  win32: 'hermesc/win64-bin/hermesc.exe',
};

const require = createRequire(import.meta.url);
const rootDirectory = path.resolve(import.meta.dirname, '..');
const outputDirectory = path.join(rootDirectory, 'build', 'ios');
const bundlePath = path.join(outputDirectory, 'main.js');
const sourceMapPath = path.join(outputDirectory, 'main.js.map');
const bytecodePath = path.join(outputDirectory, 'main.jsbundle');

function createBundle(serverUrl) {
  execFileSync(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'export:embed',
      '--platform=ios',
      '--dev=false',
      '--minify=false',
      '--entry-file=index.js',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${sourceMapPath}`,
      `--assets-dest=${outputDirectory}`,
      // Transformed modules hold the inlined server address.
      '--reset-cache',
    ],
    {
      cwd: rootDirectory,
      stdio: 'inherit',
      env: {
        ...process.env,
        EXPO_NO_TELEMETRY: '1',
        EXPO_OFFLINE: '1',
        EXPO_PUBLIC_SERVER_URL: serverUrl,
      },
    },
  );
}

/** Returns the bundle's module paths, relative to the project root. */
function listModulePaths() {
  const { sections } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  return sections
    .flatMap(section => section.map.sources)
    .map(source => source.replaceAll('\\', '/').replace(/^\//, ''));
}

function checkModulePaths(modulePaths) {
  if (!modulePaths.includes('index.js')) {
    throw new Error(`sourceMapPath=${sourceMapPath} does not list index.js`);
  }
  const developmentPaths = modulePaths.filter(modulePath =>
    modulePath.startsWith('dev/'),
  );
  if (developmentPaths.length > 0) {
    throw new Error(
      `the release bundle contains modules from dev/: ${developmentPaths.join(', ')}`,
    );
  }
}

function compileBytecode() {
  const compilerDirectory = path.dirname(
    require.resolve('hermes-compiler/package.json'),
  );
  execFileSync(
    path.join(compilerDirectory, HERMESC_PATHS_BY_PLATFORM[process.platform]),
    ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath],
    { stdio: 'inherit' },
  );
}

try {
  const serverUrl = getReleaseServerUrl(
    process.env.EXPO_PUBLIC_SERVER_URL ?? DEFAULT_SERVER_URL,
  );
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });
  createBundle(serverUrl);
  const modulePaths = listModulePaths();
  checkModulePaths(modulePaths);
  compileBytecode();
  console.log(
    `${path.relative(rootDirectory, bytecodePath)}: ${statSync(bytecodePath).size} bytes, ${modulePaths.length} modules, server ${serverUrl}`,
  );
} catch (error) {
  console.error(`error: ${error.message}`);
  process.exitCode = 1;
}
