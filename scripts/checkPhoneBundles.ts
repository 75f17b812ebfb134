// Exports the iOS and Android bundles, and fails if either holds a development-only module.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const DEVELOPMENT_MODULE =
  /^\/(dev|test|e2e|bench)\/|\/node_modules\/(react-native-web|sql\.js|world-atlas)\//;

function readModulePaths(platform: string): string[] {
  const bundleDirectory = path.join('dist/_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) => JSON.parse(readFileSync(path.join(bundleDirectory, fileName), 'utf8')).sources,
    );
}

// Expo has no Hermes compiler for Linux on Arm.
const bytecodeFlags =
  process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
execFileSync('expo', ['export', '--source-maps', ...bytecodeFlags], {
  stdio: 'inherit',
  env: { ...process.env, EXPO_OFFLINE: '1' },
});

for (const platform of ['ios', 'android']) {
  const modulePaths = readModulePaths(platform);
  if (!modulePaths.includes('/src/App.tsx')) {
    throw new Error(`The ${platform} source map does not list /src/App.tsx.`);
  }
  const developmentPaths = modulePaths.filter((modulePath) => DEVELOPMENT_MODULE.test(modulePath));
  if (developmentPaths.length > 0) {
    throw new Error(`The ${platform} bundle holds ${developmentPaths.join(', ')}.`);
  }
  console.log(`${platform}: ${modulePaths.length} modules, none of them development-only`);
}
