import assert from 'node:assert/strict';
import { statSync } from 'node:fs';
import path from 'node:path';

import { runCommand, runReactNativeCli } from '../runCommand';
import { OUTPUT_DIRECTORY, readJson } from './projectFiles';

type Platform = 'ios' | 'android';

const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`;

/** Returns the source paths that belong to the project's dev or test code, relative to rootPath. */
export function findDevelopmentModules(sourcePaths: string[], rootPath: string): string[] {
  return sourcePaths
    .map((sourcePath) => path.relative(rootPath, path.resolve(rootPath, sourcePath)))
    .filter((sourcePath) => /^(dev\/|test\/|src\/.*__tests__\/)/.test(sourcePath));
}

/** Returns the development modules that the bundle's source map lists. */
function buildBundle(platform: Platform, bundlePath: string, args: string[]): string[] {
  runReactNativeCli([
    'bundle',
    `--platform=${platform}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    ...args,
  ]);
  const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
  return findDevelopmentModules(sources, process.cwd());
}

function formatFileSize(filePath: string): string {
  return `${(statSync(filePath).size / 1e6).toFixed(2)} MB`;
}

export function checkReleaseBundle(platform: Platform): string {
  const bundlePath = `${OUTPUT_DIRECTORY}/release.${platform}.bundle`;
  const bytecodePath = `${OUTPUT_DIRECTORY}/release.${platform}.hbc`;
  const developmentModules = buildBundle(platform, bundlePath, [
    '--entry-file=index.js',
    '--dev=false',
    '--minify=true',
  ]);
  assert.ok(
    developmentModules.length === 0,
    `${bundlePath} contains ${developmentModules.join(', ')}`,
  );
  runCommand(HERMESC_PATH, ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath]);
  return `${formatFileSize(bundlePath)} minified, ${formatFileSize(bytecodePath)} of bytecode`;
}

export function checkDebugBundle(): string {
  const bundlePath = `${OUTPUT_DIRECTORY}/debug.android.bundle`;
  const developmentModules = buildBundle('android', bundlePath, ['--entry-file=dev/index.ts']);
  // This also proves that the detection used for the release bundles works.
  assert.ok(developmentModules.includes('dev/index.ts'), `${bundlePath}.map lacks dev/index.ts`);
  return `${developmentModules.length} modules from dev/`;
}
