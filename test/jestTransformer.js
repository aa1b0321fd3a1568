const path = require('node:path');

const swcJest = require('@swc/jest');
const babelJest = require('babel-jest').default;

/** A module that imports one of these packages can contain worklets, which need a Babel plugin. */
const WORKLET_IMPORT_PATTERN = /from ['"]react-native-(reanimated|gesture-handler|worklets)['"/]/;
/** Jest runs the JavaScript implementation of these packages, which needs no plugin. */
const WORKLET_RUNTIME_PATH_PATTERN = /node_modules.react-native-(reanimated|worklets)/;

function createSwcTransformer(parser) {
  // With useDefineForClassFields, a field that only declares a type would overwrite its value.
  const transform = { react: { runtime: 'automatic' }, useDefineForClassFields: false };
  return swcJest.createTransformer({ jsc: { parser, transform } });
}

const SWC_TRANSFORMERS_BY_EXTENSION = {
  // React Native is written in Flow.
  '.js': createSwcTransformer({ syntax: 'flow', jsx: true, components: true, enums: true }),
  '.mjs': createSwcTransformer({ syntax: 'ecmascript' }),
  '.ts': createSwcTransformer({ syntax: 'typescript' }),
  '.tsx': createSwcTransformer({ syntax: 'typescript', tsx: true }),
};

const babelTransformer = babelJest.createTransformer();

function getTransformer(source, filePath) {
  const needsBabel =
    WORKLET_IMPORT_PATTERN.test(source) && !WORKLET_RUNTIME_PATH_PATTERN.test(filePath);
  return needsBabel ? babelTransformer : SWC_TRANSFORMERS_BY_EXTENSION[path.extname(filePath)];
}

/** Compiles each file with SWC, which is many times faster than Babel, unless it needs Babel. */
module.exports = {
  getCacheKey: (source, filePath, options) =>
    getTransformer(source, filePath).getCacheKey(source, filePath, options),
  process: (source, filePath, options) =>
    getTransformer(source, filePath).process(source, filePath, options),
};
