const NativeEnvironment = require(require('jest-expo/jest-preset').testEnvironment);
const initCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');

/** Skia draws through CanvasKit in tests. */
module.exports = class extends NativeEnvironment {
  async setup() {
    await super.setup();
    this.global.CanvasKit = await initCanvasKit({});
  }
};
