const { runInContext } = require('node:vm');
const NativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

// In Jest's sandbox each read of a global is a call into Node, ten times as slow as a read of a constant.
const BUILT_INS =
  'Array, Boolean, Error, JSON, Map, Math, Number, Object, Reflect, RegExp, Set, String, Symbol, WeakMap';

/** React Native's environment with a real stand-in server for each test file, and Node's own network beside it. */
module.exports = class PhoneEnvironment extends NativeEnvironment {
  async setup() {
    await super.setup();
    runInContext(`const { ${BUILT_INS} } = globalThis;`, this.context);
    this.global.host = {
      renewServer: () => this.renewServer(),
      uploadBridgeford: async (admin) => (await import('../../e2e/support/roads.js')).uploadBridgeford(admin),
      fetch,
      FormData,
      Blob,
      Response,
      WebSocket: require('ws'),
    };
    await this.renewServer();
  }

  async renewServer() {
    const { startServer } = await import('../../e2e/support/server.js');
    await this.server?.stop();
    this.server = await startServer('stand-in');
    this.global.host.serverUrl = this.server.url;
  }

  async teardown() {
    await this.server?.stop();
    await super.teardown();
  }
};
