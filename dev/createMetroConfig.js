const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

/** A project in dev/ imports src/ and node_modules/, which lie outside its own root. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = ['assets', 'dev', 'node_modules', 'src'].map((directory) =>
    path.join(__dirname, '..', directory),
  );
  return config;
};
