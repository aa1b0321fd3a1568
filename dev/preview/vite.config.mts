import { defineConfig } from 'vite';

import { workletsPlugin } from './workletsPlugin.mjs';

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
