/**
 * @file Babel configuration: the Expo preset, plus per-component Paper imports in production.
 */

module.exports = {
    presets: ['babel-preset-expo'],
    env: {production: {plugins: ['react-native-paper/babel']}},
};
