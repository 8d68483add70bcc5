const { join } = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The app's source lies outside this project root, and edits to it should reload the preview.
config.watchFolders.push(join(__dirname, '../src'));

module.exports = config;
