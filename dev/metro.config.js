const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { CLIENT_CONFIG } = require('./emulatorConfig');

const config = getDefaultConfig(__dirname);

config.watchFolders = [path.resolve(__dirname, '..')];

// The ports are served, not inlined, so that Metro's cache never holds old ones.
config.server.enhanceMiddleware = middleware => (request, response, next) =>
  request.url === '/emulators.json'
    ? response.end(JSON.stringify(CLIENT_CONFIG))
    : middleware(request, response, next);

module.exports = config;
