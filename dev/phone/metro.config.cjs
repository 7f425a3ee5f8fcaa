const { getDefaultConfig } = require('expo/metro-config');

const { transformer } = require('../../apps/mobile/metro.config.cjs');

const config = getDefaultConfig(__dirname);
config.transformer.babelTransformerPath = transformer.babelTransformerPath;
config.transformer.getTransformOptions = transformer.getTransformOptions;

module.exports = config;
