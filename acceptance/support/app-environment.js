const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Loads the server outside Jest's sandbox, whose module resolution and globals are React Native's. */
function loadTestServer() {
  require('tsx/cjs');
  return require('@plant-safety/server/test/support/test-server.ts').TestServer;
}

module.exports = class AppEnvironment extends ReactNativeEnvironment {
  constructor(config, context) {
    super(config, context);
    // Babel inlines this variable, and SWC does not.
    this.global.process.env.EXPO_OS = config.projectConfig.testEnvironmentOptions.platform;
    this.global.loadTestServer = loadTestServer;
    this.global.nodeGlobals = { fetch, FormData, Blob, Response, AbortController, TextDecoder };
  }
};
