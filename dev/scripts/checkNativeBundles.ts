// Exports the iOS and Android bundles and fails if one contains development-only code.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { runExpoCommand } from './expoCli';
import { NATIVE_BUNDLE_DIRECTORY } from './outputDirectories';

const PLATFORMS = ['ios', 'android'];
const APP_MODULE = '/app/App.tsx';
const FORBIDDEN_MODULE_PATTERN = /^\/(dev|test|node_modules\/react-native-web)\/|\.test\.tsx?$/;

function readModulePaths(platform: string): string[] {
  const directory = path.join(NATIVE_BUNDLE_DIRECTORY, '_expo/static/js', platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .map((fileName) => readFileSync(path.join(directory, fileName), 'utf8'))
    .flatMap((sourceMap) => (JSON.parse(sourceMap) as { sources: string[] }).sources);
}

function checkBundle(platform: string): void {
  const modulePaths = readModulePaths(platform);
  if (!modulePaths.includes(APP_MODULE)) {
    throw new Error(`The ${platform} source map does not list ${APP_MODULE}.`);
  }
  const forbiddenPaths = modulePaths.filter((modulePath) =>
    FORBIDDEN_MODULE_PATTERN.test(modulePath),
  );
  if (forbiddenPaths.length > 0) {
    throw new Error(
      `The ${platform} bundle contains forbidden modules: ${forbiddenPaths.join(', ')}`,
    );
  }
  console.log(
    `${platform}: ${modulePaths.length} modules, none from dev/, test/ or react-native-web`,
  );
}

runExpoCommand([
  'export',
  ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
  '--source-maps',
  // The Hermes compiler has no Linux build for Arm.
  ...(process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : []),
  '--output-dir',
  NATIVE_BUNDLE_DIRECTORY,
]);
PLATFORMS.forEach(checkBundle);
