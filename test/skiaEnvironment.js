const NativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const loadCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');

let canvasKit;

/** React Native's test environment with the real CanvasKit, so that charts build real paths. */
module.exports = class SkiaEnvironment extends NativeEnvironment {
  async setup() {
    await super.setup();
    this.global.CanvasKit = await (canvasKit ??= loadCanvasKit({}));
  }
};
