const { cpSync } = require('node:fs');
const path = require('node:path');
const { ROOT_DIRECTORY } = require('../../scripts/buildPaths');

/** Relative to dev/, and ignored by Git. */
const PUBLIC_DIRECTORY = '.expo/public';

const TOOL_ENVIRONMENT = {
  ...process.env,
  EXPO_PUBLIC_FOLDER: PUBLIC_DIRECTORY,
  // Metro can't serve a lazy chunk for a file outside dev/.
  EXPO_NO_METRO_LAZY: '1',
  // These keep Expo and the Firebase CLI from looking for an account or a cloud host.
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  METADATA_SERVER_DETECTION: 'none',
  // In seconds. After the default of 10, a busy emulator runs with no functions.
  FUNCTIONS_DISCOVERY_TIMEOUT: '120',
};

/** Expo accepts neither a public directory outside dev/ nor a symbolic link to one. */
function copyPublicDirectory() {
  cpSync(
    path.join(ROOT_DIRECTORY, 'public'),
    path.join(ROOT_DIRECTORY, 'dev', PUBLIC_DIRECTORY),
    { recursive: true },
  );
}

module.exports = { copyPublicDirectory, TOOL_ENVIRONMENT };
