const preset = require('jest-expo/ios/jest-preset');

const NativeEnvironment = require(preset.testEnvironment);

// jest-expo replaces globalThis.fetch with a stub; nodeFetch exposes Node's implementation.
module.exports = class extends NativeEnvironment {
  constructor(config, context) {
    super(config, context);
    this.global.nodeFetch = fetch;
  }
};
