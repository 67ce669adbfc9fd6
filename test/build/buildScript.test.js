const { spawnSync } = require('node:child_process');

const BUILD_SCRIPT = require.resolve('../../scripts/build');

const ENVIRONMENT = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'api-key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'project-id',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'app-id',
  EXPO_PUBLIC_VAPID_PUBLIC_KEY: 'public-key',
};

function runBuild(commandArguments, environment) {
  return spawnSync(process.execPath, [BUILD_SCRIPT, ...commandArguments], {
    env: { ...environment, EXPO_NO_DOTENV: '1' },
    encoding: 'utf8',
  });
}

test.each(Object.keys(ENVIRONMENT))(
  'fails and names a missing %s',
  variableName => {
    const { status, stderr } = runBuild([], {
      ...ENVIRONMENT,
      [variableName]: undefined,
    });

    expect(status).toBe(1);
    expect(stderr.match(/EXPO_PUBLIC_\w+/g)).toEqual([variableName]);
  },
);

test('fails and names an unknown platform', () => {
  const { status, stderr } = runBuild(['windows'], ENVIRONMENT);

  expect(status).toBe(1);
  expect(stderr).toContain('platform is "windows"');
});
