const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  timers = [];
  isOver = false;

  async setup() {
    await super.setup();
    // Expo replaces `fetch` with one that needs a native module. This keeps Node's, for the setup to put back.
    this.global.nodeFetch = fetch;

    for (const start of [setTimeout, setInterval]) {
      this.global[start.name] = (...args) => {
        const timer = start(...args);
        if (this.isOver) clearTimeout(timer);
        else this.timers.push(timer);
        return timer;
      };
    }
  }

  /** react-query and Firestore set timers minutes ahead, which would keep Jest from exiting. */
  async teardown() {
    this.isOver = true;
    this.timers.splice(0).forEach(clearTimeout);
    await super.teardown();
  }
};
