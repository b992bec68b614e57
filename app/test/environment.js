const NativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** React Native's environment with a real stand-in server for each test file, and Node's own network beside it. */
module.exports = class PhoneEnvironment extends NativeEnvironment {
  async setup() {
    await super.setup();
    const { startServer } = await import('../../e2e/support/server.js');
    this.server = await startServer('stand-in');
    this.global.host = {
      serverUrl: this.server.url,
      uploadBridgeford: async (admin) => (await import('../../e2e/support/roads.js')).uploadBridgeford(admin),
      fetch,
      FormData,
      Blob,
      Response,
      WebSocket: require('ws'),
    };
  }

  async teardown() {
    await this.server?.stop();
    await super.teardown();
  }
};
