import assert from 'node:assert/strict';

import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';

import { ANDROID_SOURCE_DIRECTORY, IOS_APP_DIRECTORY, listFiles, readText } from './projectFiles';

registerDynamicLanguage({ kotlin, swift });

/** Returns one-based line numbers. The grammars check syntax only, not types. */
export function findSyntaxErrorLines(language: 'kotlin' | 'swift', source: string): number[] {
  // The parser represents a missing token, such as a closing brace, as a node without text.
  return parse(language, source)
    .root()
    .findAll({ rule: { any: [{ kind: 'ERROR' }, { all: [{ pattern: '$$_' }, { regex: '^$' }] }] } })
    .map((node) => node.range().start.line + 1);
}

export function checkSyntax(): string {
  const swiftPaths = listFiles(IOS_APP_DIRECTORY, /\.swift$/);
  const kotlinPaths = listFiles(ANDROID_SOURCE_DIRECTORY, /\.kt$/);
  for (const filePath of [...swiftPaths, ...kotlinPaths]) {
    const language = filePath.endsWith('.kt') ? 'kotlin' : 'swift';
    const lines = findSyntaxErrorLines(language, readText(filePath));
    assert.ok(lines.length === 0, `${filePath} has syntax errors on lines ${lines.join(', ')}`);
  }
  return `${swiftPaths.length} Swift and ${kotlinPaths.length} Kotlin files`;
}
