const baseConfig = require('./app.base.config');

const REQUIRED_VARIABLE_NAMES = [
  'EXPO_PUBLIC_FIREBASE_API_KEY',
  'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
  'EXPO_PUBLIC_FIREBASE_APP_ID',
  'EXPO_PUBLIC_VAPID_PUBLIC_KEY',
];

function validateEnvironment(environment) {
  const missingNames = REQUIRED_VARIABLE_NAMES.filter(
    name => !environment[name]?.trim(),
  );
  if (missingNames.length > 0) {
    throw new Error(
      `Missing environment variables: ${missingNames.join(', ')}. Copy .env.example to .env and set them.`,
    );
  }
}

module.exports = () => {
  validateEnvironment(process.env);
  return baseConfig;
};
