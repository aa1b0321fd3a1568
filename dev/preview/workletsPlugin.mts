import { createHash, randomUUID } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { transformAsync } from '@babel/core';
import type { Plugin } from 'vite';

/** The browser implementations of Reanimated and Worklets need no plugin. */
const WORKLET_PACKAGE_PATTERN = /node_modules\/react-native-gesture-handler\//;
const WORKLET_SOURCE_PATTERN =
  /worklet|react-native-reanimated|react-native-gesture-handler|useAnimated|useDerivedValue/;

const ROOT_DIRECTORY = path.join(import.meta.dirname, '../..');
const CACHE_DIRECTORY = path.join(ROOT_DIRECTORY, 'node_modules/.cache/worklets');

/** Covers the versions of Babel and its plugin, and the options in this file. */
const toolchainHash = createHash('sha1')
  .update(readFileSync(path.join(ROOT_DIRECTORY, 'package-lock.json')))
  .update(readFileSync(import.meta.filename));

interface TransformResult {
  code: string;
  map: string;
}

async function transformWorklets(code: string, filename: string): Promise<TransformResult> {
  const result = await transformAsync(code, {
    filename,
    configFile: false,
    sourceMaps: true,
    parserOpts: { plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'] },
    plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
  });
  if (typeof result?.code !== 'string') {
    throw new Error(`Babel returned no code for ${filename}`);
  }
  return { code: result.code, map: JSON.stringify(result.map) };
}

async function transformWithCache(code: string, filename: string): Promise<TransformResult> {
  // The Babel plugin's output depends on NODE_ENV.
  const inputs = JSON.stringify([process.env.NODE_ENV, filename, code]);
  const cachePath = path.join(CACHE_DIRECTORY, toolchainHash.copy().update(inputs).digest('hex'));
  if (existsSync(cachePath)) {
    return JSON.parse(await readFile(cachePath, 'utf8')) as TransformResult;
  }
  const result = await transformWorklets(code, filename);
  // The rename keeps a parallel build from reading a partial write.
  const temporaryPath = `${cachePath}.${randomUUID()}`;
  await mkdir(CACHE_DIRECTORY, { recursive: true });
  await writeFile(temporaryPath, JSON.stringify(result));
  await rename(temporaryPath, cachePath);
  return result;
}

/** Runs the worklets Babel plugin on the files that can contain a worklet. */
export const workletsPlugin: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: { id: /\.[jt]sx?$/, code: WORKLET_SOURCE_PATTERN },
    handler(code, filename) {
      const isCandidate =
        !filename.includes('node_modules') || WORKLET_PACKAGE_PATTERN.test(filename);
      return isCandidate ? transformWithCache(code, filename) : null;
    },
  },
};
