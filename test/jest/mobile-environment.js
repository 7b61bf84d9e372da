const ReactNativeEnvironment = require('jest-expo/src/preset/nativeEnvironment');

/** jest-expo replaces the global fetch with a stub, so this keeps Node's for mobile-setup.js. */
module.exports = class MobileEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeFetch = fetch;
  }
};
