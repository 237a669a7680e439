const path = require('node:path');

const { createMetroConfig } = require('../scripts/lib/metroConfig');

const config = createMetroConfig(__dirname);
// Metro ignores edits outside the project root unless their directory is watched.
config.watchFolders = [path.dirname(__dirname)];

module.exports = config;
