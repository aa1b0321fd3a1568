import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';

const WEB_FIRST_EXTENSIONS = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.mjs',
  '.js',
  '.ts',
  '.tsx',
  '.json',
];
const WORKLET_PACKAGE_PATTERN =
  /node_modules\/react-native-(reanimated|worklets|gesture-handler)\//;
const WORKLET_SOURCE_PATTERN =
  /worklet|react-native-reanimated|react-native-gesture-handler|useAnimated|useDerivedValue/;

const workletsPlugin: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  async transform(code, filename) {
    const isCandidate =
      !filename.includes('node_modules') || WORKLET_PACKAGE_PATTERN.test(filename);
    if (!isCandidate || !/\.[jt]sx?$/.test(filename) || !WORKLET_SOURCE_PATTERN.test(code)) {
      return null;
    }
    const result = await transformAsync(code, {
      filename,
      configFile: false,
      sourceMaps: true,
      parserOpts: { plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'] },
      plugins: ['react-native-worklets/plugin'],
    });
    return result?.code ? { code: result.code, map: result.map } : null;
  },
};

export default defineConfig(({ command }) => ({
  root: import.meta.dirname,
  cacheDir: '../../node_modules/.vite',
  clearScreen: false,
  plugins: [workletsPlugin],
  define: {
    __DEV__: String(command === 'serve'),
    global: 'globalThis',
    'process.env.JEST_WORKER_ID': 'undefined',
  },
  oxc: { jsx: { runtime: 'automatic' } },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: WEB_FIRST_EXTENSIONS,
  },
  optimizeDeps: {
    rolldownOptions: { resolve: { extensions: WEB_FIRST_EXTENSIONS }, plugins: [workletsPlugin] },
  },
  build: {
    outDir: '../../build/preview',
    emptyOutDir: true,
    chunkSizeWarningLimit: 5000,
    rolldownOptions: {
      input: ['index.html', 'app.html'].map((fileName) => `${import.meta.dirname}/${fileName}`),
    },
  },
}));
