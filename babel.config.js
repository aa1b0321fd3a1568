module.exports = {
  presets: [
    [
      'module:@react-native/babel-preset',
      {
        // Without the version, Babel copies its newer helpers into every module that uses them.
        enableBabelRuntime: require('@babel/runtime/package.json').version,
        // JSON modules are evaluated on first use, so start-up loads only the active language.
        lazyImportExportTransform: (specifier) => specifier.endsWith('.json'),
      },
    ],
  ],
  plugins: ['react-native-worklets/plugin'],
};
