const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** A test's `process.env` is a copy, so only the environment can move the clock's zone. */
module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (zone) => (process.env.TZ = zone);
    process.env.TZ = 'UTC';
  }
};
