/**
 * @file Metro configuration: Expo's defaults, with modules evaluated on first use.
 */

const {getDefaultConfig} = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

config.transformer.getTransformOptions = async () => ({
    transform: {experimentalImportSupport: true, inlineRequires: true},
});

module.exports = config;
