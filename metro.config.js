const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
// Skia's web build loads CanvasKit from the app's own origin.
config.resolver.assetExts.push("wasm");

module.exports = config;
