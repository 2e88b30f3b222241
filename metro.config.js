const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// jsonc-parser's "main" is a UMD bundle that shadows require, so Metro omits its modules and the import throws
// on a phone. Its "module" entry bundles correctly.
config.resolver.resolverMainFields = ['react-native', 'browser', 'module', 'main'];

module.exports = config;
