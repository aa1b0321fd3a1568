import { mkdirSync } from 'node:fs';

import { checkAndroidProject } from './checkAndroidProject';
import { checkAppIdentity } from './checkAppIdentity';
import { checkAutolinking } from './checkAutolinking';
import { checkDebugBundle, checkReleaseBundle } from './checkBundles';
import { checkCodegen } from './checkCodegen';
import { checkFontChange } from './checkFontChange';
import { checkGlyphBounds } from './checkGlyphBounds';
import {
  checkAssetCatalog,
  checkCameraApis,
  checkPlists,
  checkXcodeProject,
} from './checkIosProject';
import { checkSqlitePatch } from './checkSqlitePatch';
import { checkSyntax } from './checkSyntax';
import { checkWorklets } from './checkWorklets';
import { OUTPUT_DIRECTORY } from './projectFiles';

/** Each check returns a summary or throws. The slow bundle checks run last. */
const CHECKS: Record<string, () => string> = {
  identity: checkAppIdentity,
  syntax: checkSyntax,
  'android-project': checkAndroidProject,
  'xcode-project': checkXcodeProject,
  plists: checkPlists,
  'asset-catalog': checkAssetCatalog,
  'camera-apis': checkCameraApis,
  'sqlite-patch': checkSqlitePatch,
  autolinking: checkAutolinking,
  codegen: checkCodegen,
  'glyph-bounds': checkGlyphBounds,
  'font-change': checkFontChange,
  worklets: checkWorklets,
  'ios-bundle': () => checkReleaseBundle('ios'),
  'android-bundle': () => checkReleaseBundle('android'),
  'debug-bundle': checkDebugBundle,
};

function runCheck(checkName: string): string {
  const check = CHECKS[checkName];
  if (!check) {
    throw new RangeError(`checkName must be one of ${Object.keys(CHECKS).join(', ')}`);
  }
  return check();
}

const requestedNames = process.argv.slice(2);
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

for (const checkName of requestedNames.length > 0 ? requestedNames : Object.keys(CHECKS)) {
  try {
    console.log(`PASS ${checkName}: ${runCheck(checkName)}`);
  } catch (error) {
    console.error(`FAIL ${checkName}: ${error instanceof Error ? error.message : String(error)}`);
    process.exitCode = 1;
  }
}
