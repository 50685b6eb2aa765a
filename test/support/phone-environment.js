const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Expo replaces `fetch` with one that needs a native module. This keeps Node's, for the setup to put back. */
module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeFetch = fetch;
  }
};
