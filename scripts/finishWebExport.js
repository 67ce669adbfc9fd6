const { readFile, writeFile } = require('node:fs/promises');
const path = require('node:path');
const esbuild = require('esbuild');
const { getManifest } = require('workbox-build');
const {
  buildContentSecurityPolicy,
  buildHeadersFile,
} = require('./securityHeaders');

const MAX_PRECACHED_FILE_BYTES = 10 * 1024 * 1024;

/** A policy in a meta tag covers only what follows it. */
const CHARSET_TAG = '<meta charset="utf-8" />';

async function addPolicyTag(outputDirectory, policy) {
  const indexFile = path.join(outputDirectory, 'index.html');
  const html = await readFile(indexFile, 'utf8');
  if (!html.includes(CHARSET_TAG)) {
    throw new Error(`${indexFile} lacks ${CHARSET_TAG}`);
  }
  const policyTag = `<meta http-equiv="Content-Security-Policy" content="${policy}" />`;
  await writeFile(
    indexFile,
    html.replace(CHARSET_TAG, CHARSET_TAG + policyTag),
  );
}

async function listPrecacheEntries(outputDirectory) {
  const { manifestEntries, warnings } = await getManifest({
    globDirectory: outputDirectory,
    globPatterns: ['**/*'],
    // This replaces the default, which would skip the fonts in assets/node_modules.
    globIgnores: ['**/*.map', '_headers', 'metadata.json', 'service-worker.js'],
    dontCacheBustURLsMatching: /^(_expo\/static|assets)\//,
    maximumFileSizeToCacheInBytes: MAX_PRECACHED_FILE_BYTES,
  });
  if (warnings.length > 0) {
    throw new Error(`getManifest warned: ${warnings.join(' ')}`);
  }
  return manifestEntries;
}

/**
 * Adds the Content-Security-Policy, `_headers` and the service worker to the
 * output of `expo export --platform web`.
 *
 * @param {object} options
 * @param {string} options.outputDirectory
 * @param {string} options.workerEntryFile
 * @param {Record<string, string>} options.workerEnvironment The worker's `process.env`.
 * @param {string[]} options.connectSources The origins that the app may call, besides its own.
 * @param {string[]} [options.frameSources] The origins that the page may embed.
 */
async function finishWebExport({
  outputDirectory,
  workerEntryFile,
  workerEnvironment,
  ...sources
}) {
  const policy = buildContentSecurityPolicy(sources);
  await addPolicyTag(outputDirectory, policy);
  await writeFile(
    path.join(outputDirectory, '_headers'),
    buildHeadersFile(policy),
  );
  await esbuild.build({
    entryPoints: [workerEntryFile],
    outfile: path.join(outputDirectory, 'service-worker.js'),
    bundle: true,
    minify: true,
    sourcemap: 'external',
    target: 'es2022',
    define: {
      'process.env': JSON.stringify(workerEnvironment),
      'process.env.NODE_ENV': '"production"',
      'self.__WB_MANIFEST': JSON.stringify(
        await listPrecacheEntries(outputDirectory),
      ),
    },
  });
}

module.exports = { finishWebExport };
