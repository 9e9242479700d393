const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The web build ships Skia's CanvasKit itself, so nothing comes from a CDN.
config.resolver.assetExts.push('wasm');

// On a phone a module then runs when it is first used. A browser's start gains nothing by that, and
// its first visit to each screen would lose.
config.transformer.getTransformOptions = async (_entries, { platform }) => ({
  transform: { experimentalImportSupport: true, inlineRequires: platform !== 'web' },
});

module.exports = config;
