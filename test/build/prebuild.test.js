const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const { tmpdir } = require('node:os');
const path = require('node:path');
const { AndroidConfig } = require('expo/config-plugins');

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const PREBUILD_INPUTS = [
  'app.base.config.js',
  'app.config.js',
  'modules',
  'package.json',
  'plugins',
  'src/assets',
];
const PREBUILD_TIMEOUT_MS = 180_000;

const VARIABLES = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'api-key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-textferry',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'app-id',
  EXPO_PUBLIC_VAPID_PUBLIC_KEY: 'vapid-key',
};

const EXPECTED_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'CAMERA',
  // expo-screen-capture registers a callback at start-up that throws without it.
  'DETECT_SCREEN_CAPTURE',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_REMOTE_MESSAGING',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'READ_CONTACTS',
  'READ_PHONE_STATE',
  'RECEIVE_BOOT_COMPLETED',
  'RECEIVE_SMS',
  'REQUEST_IGNORE_BATTERY_OPTIMIZATIONS',
  'SEND_SMS',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'VIBRATE',
  'WAKE_LOCK',
].map(name => `android.permission.${name}`);

let projectDirectory;

const resolvePath = (...segments) =>
  path.resolve(projectDirectory, ...segments);
const readProjectFile = file => fs.readFileSync(resolvePath(file), 'utf8');
const getName = element => element.$['android:name'];

function runCommand([command, ...commandArguments], variables = VARIABLES) {
  return execFileSync(
    resolvePath('node_modules/.bin', command),
    commandArguments,
    {
      cwd: projectDirectory,
      env: {
        ...process.env,
        ...variables,
        CI: '1',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
      },
      encoding: 'utf8',
      stdio: 'pipe',
    },
  );
}

function runAutolinking(command, platform) {
  return JSON.parse(
    runCommand([
      'expo-modules-autolinking',
      command,
      '--platform',
      platform,
      '--json',
    ]),
  );
}

const getManifestFile = gradleProject =>
  resolvePath(gradleProject, 'src/main/AndroidManifest.xml');

async function readManifest(gradleProject) {
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(
    getManifestFile(gradleProject),
  );
  return manifest;
}

/** Returns the app's Gradle project and those of the autolinked libraries. */
function listGradleProjects() {
  const { modules } = runAutolinking('resolve', 'android');
  const { dependencies } = runAutolinking('react-native-config', 'android');
  const libraries = [
    ...modules.flatMap(({ projects }) => projects),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android),
  ];
  return ['android/app', ...libraries.map(({ sourceDir }) => sourceDir)];
}

/** Merges permissions as Gradle does, except for those of Maven dependencies. */
function listMergedPermissions() {
  const tags = listGradleProjects()
    .map(getManifestFile)
    .filter(file => fs.existsSync(file))
    .flatMap(
      file => readProjectFile(file).match(/<uses-permission[^>]*>/g) ?? [],
    );
  const getPermission = tag => tag.match(/android:name="(.+?)"/)[1];
  const permissions = new Set(tags.map(getPermission));
  tags
    .filter(tag => tag.includes('tools:node="remove"'))
    .forEach(tag => permissions.delete(getPermission(tag)));
  return [...permissions].sort();
}

beforeAll(() => {
  projectDirectory = fs.mkdtempSync(path.join(tmpdir(), 'textferry-prebuild-'));
  for (const input of PREBUILD_INPUTS) {
    fs.cpSync(path.join(ROOT_DIRECTORY, input), resolvePath(input), {
      recursive: true,
    });
  }
  fs.symlinkSync(
    path.join(ROOT_DIRECTORY, 'node_modules'),
    resolvePath('node_modules'),
  );
  runCommand(['expo', 'prebuild', '--no-install']);
}, PREBUILD_TIMEOUT_MS);

afterAll(() => fs.rmSync(projectDirectory, { recursive: true }));

describe('settings', () => {
  test('the config fails with the name of each missing variable', () => {
    const variables = {
      ...VARIABLES,
      EXPO_PUBLIC_FIREBASE_API_KEY: '',
      EXPO_PUBLIC_VAPID_PUBLIC_KEY: ' ',
    };

    expect(() => runCommand(['expo', 'config'], variables)).toThrow(
      'Missing environment variables: EXPO_PUBLIC_FIREBASE_API_KEY, EXPO_PUBLIC_VAPID_PUBLIC_KEY.',
    );
  });

  test('.env.example lists every variable', () => {
    const example = fs.readFileSync(
      path.join(ROOT_DIRECTORY, '.env.example'),
      'utf8',
    );

    expect(example.match(/^\w+(?==)/gm)).toEqual([
      ...Object.keys(VARIABLES),
      'EXPO_PUBLIC_PRIVACY_POLICY_URL',
    ]);
  });
});

describe('Android app', () => {
  test('declares only the permissions that it uses', () => {
    expect(listMergedPermissions()).toEqual(EXPECTED_PERMISSIONS);
  });

  test.each([
    ['android:allowBackup', 'false'],
    ['android:dataExtractionRules', '@xml/secure_store_data_extraction_rules'],
    ['android:supportsRtl', 'true'],
  ])('sets %s to %s', async (attributeName, expectedValue) => {
    const { application } = await readManifest('android/app');

    expect(application[0].$[attributeName]).toBe(expectedValue);
  });

  test.each(['android.targetSdkVersion=36', 'AsyncStorage_db_size_in_MB=512'])(
    'sets the Gradle property %s',
    line => {
      expect(
        readProjectFile('android/gradle.properties').split('\n'),
      ).toContain(line);
    },
  );

  test('has the drawable that the service notification uses', () => {
    const fileNames = fs.readdirSync(
      resolvePath('android/app/src/main/res/drawable-xhdpi'),
    );

    expect(fileNames).toContain('notification_icon.png');
  });
});

describe('SMS module', () => {
  async function listComponents() {
    const { application } = await readManifest('modules/sms/android');
    return [...application[0].receiver, ...application[0].service];
  }

  test('is autolinked on Android', () => {
    const { modules } = runAutolinking('resolve', 'android');

    const { projects } = modules.find(
      ({ packageName }) => packageName === 'sms',
    );
    expect(projects[0].modules.map(({ classifier }) => classifier)).toEqual([
      'app.textferry.sms.AndroidPermissionsModule',
      'app.textferry.sms.ForegroundServiceModule',
      'app.textferry.sms.SmsModule',
      'app.textferry.sms.SystemSettingsModule',
    ]);
  });

  test('has a Kotlin file for every component in its manifest', async () => {
    const classNames = (await listComponents()).map(getName);

    const missingClassNames = classNames.filter(
      className =>
        !fs.existsSync(
          resolvePath(
            'modules/sms/android/src/main/java',
            `${className.replaceAll('.', '/')}.kt`,
          ),
        ),
    );
    expect(missingClassNames).toEqual([]);
  });

  test('exports only the SMS receiver, and only to the system', async () => {
    const attributes = (await listComponents()).map(component => component.$);

    expect(
      attributes.filter(component => component['android:exported'] !== 'false'),
    ).toEqual([
      {
        'android:name': 'app.textferry.sms.telephony.IncomingSmsReceiver',
        'android:exported': 'true',
        'android:permission': 'android.permission.BROADCAST_SMS',
      },
    ]);
  });

  test('declares its service with the type that has no time limit', async () => {
    const { application } = await readManifest('modules/sms/android');

    expect(application[0].service[0].$['android:foregroundServiceType']).toBe(
      'remoteMessaging',
    );
  });
});

describe('iOS app', () => {
  test.each(['sms', 'expo-contacts'])('does not link %s', name => {
    const { modules } = runAutolinking('resolve', 'apple');

    expect(modules.map(({ packageName }) => packageName)).not.toContain(name);
  });

  test('has no contacts or microphone text', () => {
    expect(readProjectFile('ios/Textferry/Info.plist')).not.toMatch(
      /NSContacts|NSMicrophone/,
    );
  });

  test('permits the background task', () => {
    expect(readProjectFile('ios/Textferry/Info.plist')).toContain(
      'com.expo.modules.backgroundtask.processing',
    );
  });

  test('has no push entitlement', () => {
    expect(
      readProjectFile('ios/Textferry/Textferry.entitlements'),
    ).not.toContain('aps-environment');
  });

  test.each(['en', 'ur', 'ar', 'hi', 'es', 'zh-Hans'])(
    'has the camera and Face ID texts in %s',
    languageTag => {
      const strings = readProjectFile(
        `ios/Textferry/Supporting/${languageTag}.lproj/InfoPlist.strings`,
      );

      expect(strings.match(/^\w+/gm)).toEqual([
        'NSCameraUsageDescription',
        'NSFaceIDUsageDescription',
      ]);
    },
  );
});
