const ReactNativeEnvironment = require("@react-native/jest-preset/jest/react-native-env");

/**
 * Gives tests `globalThis.setTimeZone(name)`. A test's own `process.env` is a
 * copy, so assigning TZ there has no effect.
 */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  initialTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

  async setup() {
    await super.setup();
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }

  async teardown() {
    process.env.TZ = this.initialTimeZone;
    await super.teardown();
  }
};
