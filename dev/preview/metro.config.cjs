const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.transformer.babelTransformerPath = require.resolve('../../apps/mobile/metroTransformer.cjs');
// Metro watches only workspaces by default, and dev/fakes and dev/simulator are in none.
config.watchFolders.push(path.dirname(__dirname));

module.exports = config;
