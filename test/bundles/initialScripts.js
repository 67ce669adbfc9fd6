const { readFileSync } = require('node:fs');
const path = require('node:path');
const { gzipSync } = require('node:zlib');

/** Runs in the page. Records the time of the first frame that draws the link code field. */
function recordFirstScreenTime() {
  window.firstScreenTime = new Promise(resolve => {
    requestAnimationFrame(function checkFrame() {
      if (document.querySelector('textarea')?.checkVisibility()) {
        resolve(performance.now());
      } else {
        requestAnimationFrame(checkFrame);
      }
    });
  });
}

/** Runs in the page. Resource Timing lists a request only after it has ended. */
async function listInitialScriptPaths() {
  const firstScreenTimeMs = await window.firstScreenTime;
  return performance
    .getEntriesByType('resource')
    .filter(({ startTime }) => startTime < firstScreenTimeMs)
    .map(({ name }) => new URL(name).pathname)
    .filter(pathname => pathname.endsWith('.js'));
}

/**
 * Call this before `page` opens Link Paste. Once the page has finished loading,
 * the returned function gives the gzipped kilobytes of every script that was
 * requested before the screen's first frame.
 */
async function recordInitialScripts(page, webDirectory) {
  await page.addInitScript(recordFirstScreenTime);

  return async function measureKilobytes() {
    const byteCount = (await page.evaluate(listInitialScriptPaths))
      .map(scriptPath => readFileSync(path.join(webDirectory, scriptPath)))
      .reduce((sum, script) => sum + gzipSync(script).length, 0);
    return Math.ceil(byteCount / 1000);
  };
}

module.exports = { recordInitialScripts };
