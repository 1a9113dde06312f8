const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// A module runs when it is first used, so the first screen pays only for what it draws.
config.transformer.getTransformOptions = async () => ({ transform: { experimentalImportSupport: true, inlineRequires: true } });

// Phones get axios as one file. The web would get it as 59, half as large again.
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(context, name === 'axios' ? 'axios/dist/browser/axios.cjs' : name, platform);

module.exports = config;
