const ReactNativeEnvironment = require('jest-expo/src/preset/nativeEnvironment');

/** jest-expo replaces the global fetch with a stub, so Node's is exposed as nodeFetch. */
module.exports = class MobileEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeFetch = fetch;
  }
};
