const path = require('node:path');

const { getConfig } = require('expo/config');

// This project only serves JavaScript to the app's development build, so it has no native settings.
const { exp } = getConfig(path.join(__dirname, '../../apps/mobile'), { skipPlugins: true });
const { name, slug, scheme, version, platforms, extra } = exp;

module.exports = { name, slug, scheme, version, platforms, extra };
