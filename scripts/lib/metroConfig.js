const { getDefaultConfig } = require('expo/metro-config');

/** Expo's defaults with inline requires, so a module is evaluated on first use instead of at launch. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
}

module.exports = { createMetroConfig };
