const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const projectPattern = path.join(__dirname, path.sep).replace(/[^\w]/g, '\\$&');

// The app shares server/src/input-rules with the server and must see nothing else of it.
const blockList = [
  new RegExp(
    `^${projectPattern}server[\\\\/](node_modules|dist|media|dev)[\\\\/]`,
  ),
  new RegExp(`^${projectPattern}(build|screenshots|test-results)[\\\\/]`),
];

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: { blockList },
});
