const path = require('node:path');
const firestorePackage = require('@firebase/firestore/package.json');

/** Name prefixes of the packages that Babel must convert to CommonJS. */
const ES_MODULE_PACKAGES = [
  '@devvie',
  '@expo',
  '@formatjs',
  '@material',
  '@noble',
  '@pchmn',
  '@react-native',
  '@react-navigation',
  '@scure',
  '@shopify/flash-list',
  'agent-base',
  'expo',
  'https-proxy-agent',
  'proxy-agent-negotiate',
  'react-native',
  'standard-navigation',
  'uuid',
  'web-push',
];

const TRANSFORM_IGNORE_PATTERNS = [
  `/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`,
];

/**
 * This build uses WebChannel, as phones do. The Node build uses gRPC, whose
 * listen streams to the emulator sometimes stall for a minute.
 */
const FIRESTORE_WEBCHANNEL_BUILD = path.join(
  path.dirname(require.resolve('@firebase/firestore/package.json')),
  firestorePackage.exports['.'].browser.require,
);

/** Directories whose tests run in plain Node, without React Native. */
const NODE_DIRECTORIES = ['build', 'functions', 'rules'];

function createPhoneProject(platform, { testMatch, ignoredPatterns = [] }) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    moduleNameMapper: { '^@firebase/firestore$': FIRESTORE_WEBCHANNEL_BUILD },
    testEnvironment: '<rootDir>/test/support/phoneEnvironment.js',
    setupFilesAfterEnv: ['<rootDir>/test/support/phoneSetup.js'],
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        {
          caller: { name: 'metro', bundler: 'jest', platform },
          plugins: ['@babel/plugin-transform-dynamic-import'],
        },
      ],
    },
    transformIgnorePatterns: TRANSFORM_IGNORE_PATTERNS,
    testMatch,
    testPathIgnorePatterns: [
      ...NODE_DIRECTORIES.map(directory => `<rootDir>/test/${directory}/`),
      ...ignoredPatterns,
    ],
  };
}

// `*.test.js` runs on Android, `*.ios.test.js` on iOS, `*.native.test.js` on both.
module.exports = {
  testTimeout: 120_000,
  // Restarts a worker that has grown. Without it, Jest on two cores runs every suite in one process.
  workerIdleMemoryLimit: '1500MB',
  projects: [
    createPhoneProject('android', {
      testMatch: ['<rootDir>/test/**/*.test.{js,jsx}'],
      ignoredPatterns: ['\\.ios\\.test\\.'],
    }),
    createPhoneProject('ios', {
      testMatch: ['<rootDir>/test/**/*.{ios,native}.test.{js,jsx}'],
    }),
    {
      displayName: 'node',
      transformIgnorePatterns: TRANSFORM_IGNORE_PATTERNS,
      testMatch: NODE_DIRECTORIES.map(
        directory => `<rootDir>/test/${directory}/**/*.test.js`,
      ),
    },
  ],
};
