const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// All checkouts share Metro's cache, and a compiled DOM component holds its absolute path.
config.cacheVersion = __dirname;
config.transformer.babelTransformerPath = require.resolve('./metroTransformer.cjs');

// Modules load on first use, which keeps the geoid grid and the chart library out of app start.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
