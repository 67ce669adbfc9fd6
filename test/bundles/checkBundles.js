// Checks the output of `npm run build`.
const assert = require('node:assert/strict');
const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');
const { DIST_DIRECTORY, PLATFORMS } = require('../../scripts/buildPaths');
const { checkWebStart } = require('./checkWebStart');

const MAX_INITIAL_SCRIPT_KILOBYTES = 440;

/** Metro writes a source path from the root, and esbuild relative to the map. */
const DEV_SOURCE_PATTERN = /^(\.\.\/)*\/?(dev|test)\//;
const APP_SOURCE_PATTERN = /^(\.\.\/)*\/?src\/runtime\/runtime\.js$/;

const EMULATOR_PATTERN =
  /demo-textferry|emulator-api-key|emulators\.json|127\.0\.0\.1|10\.0\.2\.2|\.localhost|localhost:(9099|8080|5001)/;

function listBundleFiles(platform) {
  const directory = path.join(DIST_DIRECTORY, platform);
  return readdirSync(directory, { recursive: true })
    .filter(file => file.endsWith('.js'))
    .map(file => path.join(directory, file));
}

function listSources(bundleFile) {
  return JSON.parse(readFileSync(`${bundleFile}.map`, 'utf8')).sources;
}

function checkPlatform(platform) {
  const bundleFiles = listBundleFiles(platform);
  const sources = bundleFiles.flatMap(listSources);
  assert.ok(
    sources.some(source => APP_SOURCE_PATTERN.test(source)),
    `no source of the ${platform} build matches ${APP_SOURCE_PATTERN}`,
  );
  const devSources = sources.filter(source => DEV_SOURCE_PATTERN.test(source));
  assert.ok(
    devSources.length === 0,
    `the ${platform} build contains ${devSources.join(', ')}`,
  );
  for (const bundleFile of bundleFiles) {
    const match = readFileSync(bundleFile, 'utf8').match(EMULATOR_PATTERN);
    assert.ok(match === null, `${bundleFile} contains "${match?.[0]}"`);
  }
  console.log(
    `${platform}: no dev code or emulator address in ${sources.length} modules`,
  );
}

async function checkBundles() {
  PLATFORMS.forEach(checkPlatform);
  const kilobytes = await checkWebStart(path.join(DIST_DIRECTORY, 'web'));
  console.log('web: starts under its policy and calls no third party');
  assert.ok(
    kilobytes <= MAX_INITIAL_SCRIPT_KILOBYTES,
    `the first screen loads ${kilobytes} kB of gzipped script; expected at most ${MAX_INITIAL_SCRIPT_KILOBYTES}`,
  );
  console.log(`web: the first screen loads ${kilobytes} kB of gzipped script`);
}

checkBundles().catch(error => {
  console.error(error.message);
  process.exitCode = 1;
});
