const { availableParallelism } = require('node:os');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The web build of expo-sqlite.
config.resolver.assetExts.push('wasm');
// Metro's default is one worker on two cores.
config.maxWorkers = availableParallelism();

module.exports = config;
