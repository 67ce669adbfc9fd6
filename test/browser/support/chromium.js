const { existsSync } = require('node:fs');
const path = require('node:path');

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    process.env.PATH.split(path.delimiter)
      .flatMap(directory =>
        EXECUTABLE_NAMES.map(name => path.join(directory, name)),
      )
      .find(existsSync);
  if (!executablePath) {
    throw new Error(
      `PATH has none of ${EXECUTABLE_NAMES.join(', ')}; install Chromium or set CHROMIUM_PATH`,
    );
  }
  return executablePath;
}

/** Returns the options of `chromium.launch` for the installed browser. */
function getLaunchOptions() {
  return { executablePath: findChromium() };
}

module.exports = { getLaunchOptions };
