const path = require('node:path');
const createMetroConfig = require('../config/create-metro-config');

const config = createMetroConfig(__dirname);

// The browser preview loads Skia and SQLite as WebAssembly.
config.resolver.assetExts.push('wasm');
config.watchFolders = [path.resolve(__dirname, '..')];

module.exports = config;
