const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.transformer.babelTransformerPath = require.resolve('../../apps/mobile/metroTransformer.cjs');

module.exports = config;
