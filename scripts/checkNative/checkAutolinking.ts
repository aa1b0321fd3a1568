import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';

import { runReactNativeCli } from '../runCommand';
import { readJson } from './projectFiles';

interface CliConfig {
  dependencies: Partial<Record<string, { platforms: Record<'ios' | 'android', object | null> }>>;
}

function hasNativeCode(packageName: string): boolean {
  const directory = `node_modules/${packageName}`;
  return (
    existsSync(`${directory}/android`) ||
    readdirSync(directory).some((fileName) => fileName.endsWith('.podspec'))
  );
}

export function checkAutolinking(): string {
  const config = JSON.parse(runReactNativeCli(['config'])) as CliConfig;
  const { dependencies } = readJson<{ dependencies: Record<string, string> }>('package.json');
  const libraryNames = Object.keys(dependencies).filter(
    (packageName) => packageName !== 'react-native' && hasNativeCode(packageName),
  );
  for (const libraryName of libraryNames) {
    const platforms = config.dependencies[libraryName]?.platforms;
    assert.ok(platforms?.ios, `${libraryName} is not autolinked on iOS`);
    assert.ok(platforms.android, `${libraryName} is not autolinked on Android`);
  }
  return `${libraryNames.length} libraries on both platforms`;
}
