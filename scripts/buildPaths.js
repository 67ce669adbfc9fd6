const path = require('node:path');

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const DIST_DIRECTORY = path.join(ROOT_DIRECTORY, 'dist');
const PLATFORMS = ['web', 'android', 'ios'];

module.exports = { DIST_DIRECTORY, PLATFORMS, ROOT_DIRECTORY };
