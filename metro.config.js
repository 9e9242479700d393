const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The web build ships Skia's CanvasKit itself, so nothing comes from a CDN.
config.resolver.assetExts.push('wasm');

module.exports = config;
