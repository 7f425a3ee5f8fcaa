const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// All checkouts share Metro's cache, and a compiled DOM component holds its absolute path.
config.cacheVersion = __dirname;
config.transformer.babelTransformerPath = require.resolve('../../apps/mobile/metroTransformer.cjs');
// Metro watches only workspaces by default, and dev/fakes and dev/simulator are in none.
config.watchFolders.push(path.dirname(__dirname));

module.exports = config;
