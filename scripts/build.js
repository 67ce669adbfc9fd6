// Usage: npm run build [-- PLATFORM...]
const { execFileSync } = require('node:child_process');
const { rmSync } = require('node:fs');
const path = require('node:path');
const { loadProjectEnv } = require('@expo/env');
const createAppConfig = require('../app.config');
const { DIST_DIRECTORY, PLATFORMS, ROOT_DIRECTORY } = require('./buildPaths');
const { finishWebExport } = require('./finishWebExport');
const { listFirebaseOrigins } = require('./securityHeaders');

function parsePlatforms(commandArguments) {
  const unknownPlatform = commandArguments.find(
    name => !PLATFORMS.includes(name),
  );
  if (unknownPlatform !== undefined) {
    throw new Error(
      `platform is "${unknownPlatform}"; expected one of ${PLATFORMS.join(', ')}`,
    );
  }
  return commandArguments.length > 0 ? commandArguments : PLATFORMS;
}

function exportPlatform(platform, outputDirectory) {
  execFileSync(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'export',
      `--platform=${platform}`,
      `--output-dir=${outputDirectory}`,
      // Metro's cache holds the EXPO_PUBLIC_ values of earlier builds.
      '--clear',
      // check:bundles reads the bundles as text, and their source lists.
      '--no-bytecode',
      '--source-maps=external',
    ],
    { cwd: ROOT_DIRECTORY, stdio: 'inherit' },
  );
}

function getPublicEnvironment() {
  return Object.fromEntries(
    Object.entries(process.env).filter(([name]) =>
      name.startsWith('EXPO_PUBLIC_'),
    ),
  );
}

async function buildApp() {
  const platforms = parsePlatforms(process.argv.slice(2));
  process.env.NODE_ENV = 'production';
  loadProjectEnv(ROOT_DIRECTORY);
  // Throws with the names of the missing variables.
  createAppConfig();

  for (const platform of platforms) {
    const outputDirectory = path.join(DIST_DIRECTORY, platform);
    rmSync(outputDirectory, { recursive: true, force: true });
    exportPlatform(platform, outputDirectory);
    if (platform === 'web') {
      await finishWebExport({
        outputDirectory,
        workerEntryFile: path.join(ROOT_DIRECTORY, 'index.worker.js'),
        workerEnvironment: getPublicEnvironment(),
        connectSources: listFirebaseOrigins(
          process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
        ),
      });
    }
  }
}

buildApp().catch(error => {
  console.error(error.message);
  process.exitCode = 1;
});
