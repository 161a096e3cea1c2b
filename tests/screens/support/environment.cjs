const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const { loadBackend } = require('./load-backend.cjs');

module.exports = class ScreenTestEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.backend = await loadBackend();
  }
};
