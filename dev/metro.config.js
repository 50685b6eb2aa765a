const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

// The app's source is above this folder, and Metro misses edits to what it does not watch.
module.exports = { ...getDefaultConfig(__dirname), watchFolders: [path.dirname(__dirname)] };
