// Installs a development build and runs the dev entry on it, against the emulators.
const { EMULATOR_PORTS, PROJECT_ID, WEB_PORT } = require('../emulatorConfig');
const { runCommand, runWithEmulators } = require('./commands');

/** app.config.js requires these. The dev entry reads none of them. */
const BUILD_ENVIRONMENT = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'unused',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'unused',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: PROJECT_ID,
  EXPO_PUBLIC_VAPID_PUBLIC_KEY: 'unused',
};

const [platform, hostOption = '--localhost'] = process.argv.slice(2);

runCommand(`expo run:${platform} --no-bundler --device`, BUILD_ENVIRONMENT);
if (platform === 'android') {
  for (const port of Object.values(EMULATOR_PORTS)) {
    runCommand(`adb reverse tcp:${port} tcp:${port}`);
  }
}
runWithEmulators(
  `expo start dev --dev-client ${hostOption} --port ${WEB_PORT}`,
);
