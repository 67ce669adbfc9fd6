// Checks the SMS module without the Android SDK: ktlint parses every Kotlin
// file, and the storage package, which is plain JVM code, is compiled and tested.
const { execFileSync } = require('node:child_process');
const { mkdtempSync, readdirSync, rmSync } = require('node:fs');
const { tmpdir } = require('node:os');
const path = require('node:path');

const SOURCE_ROOT = path.join(__dirname, '../modules/sms/android/src');
const PACKAGE_NAME = 'app.textferry.sms.storage';
const PACKAGE_PATH = PACKAGE_NAME.replaceAll('.', '/');
const MAIN_DIRECTORY = path.join(SOURCE_ROOT, 'main/java', PACKAGE_PATH);
const TEST_DIRECTORY = path.join(SOURCE_ROOT, 'test/java', PACKAGE_PATH);

/** The language version of React Native's Gradle build. */
const KOTLIN_VERSION = '2.1';

/** JUnit 4 and Hamcrest. The default is Debian's `junit4` package. */
const JUNIT_CLASSPATH =
  process.env.JUNIT_CLASSPATH ?? '/usr/share/java/junit4.jar';

function runCommand(command, commandArguments) {
  execFileSync(command, commandArguments, {
    cwd: SOURCE_ROOT,
    stdio: 'inherit',
  });
}

function listTestClasses() {
  return readdirSync(TEST_DIRECTORY)
    .filter(fileName => fileName.endsWith('Test.kt'))
    .map(fileName => `${PACKAGE_NAME}.${path.basename(fileName, '.kt')}`);
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'textferry-kotlin-'));
const jarFile = path.join(outputDirectory, 'tests.jar');
try {
  runCommand('ktlint', ['**/*.kt']);
  runCommand('kotlinc', [
    MAIN_DIRECTORY,
    TEST_DIRECTORY,
    '-Werror',
    '-include-runtime',
    ...['-language-version', KOTLIN_VERSION],
    ...['-classpath', JUNIT_CLASSPATH],
    ...['-d', jarFile],
  ]);
  runCommand('java', [
    ...['-classpath', [jarFile, JUNIT_CLASSPATH].join(path.delimiter)],
    'org.junit.runner.JUnitCore',
    ...listTestClasses(),
  ]);
} finally {
  rmSync(outputDirectory, { recursive: true });
}
