const { readFileSync } = require('node:fs');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const defaultConfig = getDefaultConfig(__dirname);
const { minifierConfig } = defaultConfig.transformer;

/** Vite and Playwright create and delete directories here, which can crash Metro's watcher. */
const TEMPORARY_DIRECTORY_PATTERN = /[\\/](node_modules[\\/]\.vite|test-results)([\\/]|$)/;

module.exports = mergeConfig(defaultConfig, {
  // React Native's transformer leaves the Babel configuration out of its cache key.
  cacheVersion: readFileSync(require.resolve('./babel.config.js'), 'utf8'),
  resolver: { blockList: [defaultConfig.resolver.blockList, TEMPORARY_DIRECTORY_PATTERN] },
  transformer: {
    // Hermes reads UTF-8. Escaping the translations to ASCII would add about 350 KB.
    minifierConfig: { ...minifierConfig, output: { ...minifierConfig.output, ascii_only: false } },
  },
});
