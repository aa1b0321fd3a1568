module.exports = {
  presets: [
    [
      'module:@react-native/babel-preset',
      // JSON modules are evaluated on first use, so start-up loads only the active language.
      { lazyImportExportTransform: (specifier) => specifier.endsWith('.json') },
    ],
  ],
  plugins: ['react-native-worklets/plugin'],
};
