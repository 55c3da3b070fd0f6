const path = require("node:path");
const { createMetroConfig } = require("../plugins/createMetroConfig");

const config = createMetroConfig(__dirname);
// The app's source and node_modules are in the repository root, one level above this Expo root.
config.watchFolders = [path.dirname(__dirname)];

module.exports = config;
