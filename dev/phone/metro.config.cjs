const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const { transformer } = require('../../apps/mobile/metro.config.cjs');

const config = getDefaultConfig(__dirname);
// All checkouts share Metro's cache, and a compiled DOM component holds its absolute path.
config.cacheVersion = __dirname;
config.transformer.babelTransformerPath = transformer.babelTransformerPath;
config.transformer.getTransformOptions = transformer.getTransformOptions;
// Metro watches only workspaces by default, and dev/fakes and dev/simulator are in none.
config.watchFolders.push(path.dirname(__dirname));

module.exports = config;
