import assert from 'node:assert/strict';

import { APP_VERSION } from '../../src/config';
import { ANDROID_SOURCE_DIRECTORY, IOS_APP_DIRECTORY, readJson, readText } from './projectFiles';
import { readXcodeProject } from './readXcodeProject';

function assertFileIncludes(filePath: string, expectedText: string): void {
  assert.ok(readText(filePath).includes(expectedText), `${filePath} lacks ${expectedText}`);
}

/** The version, build number, application id and component name each appear in several files. */
export function checkAppIdentity(): string {
  const { name: componentName } = readJson<{ name: string }>('app.json');
  assertFileIncludes(`${ANDROID_SOURCE_DIRECTORY}/MainActivity.kt`, `= "${componentName}"`);
  assertFileIncludes(`${IOS_APP_DIRECTORY}/AppDelegate.swift`, `ModuleName: "${componentName}"`);

  const gradlePath = 'android/app/build.gradle';
  assertFileIncludes('package.json', `"version": "${APP_VERSION}"`);
  assertFileIncludes(gradlePath, `versionName "${APP_VERSION}"`);
  const { targetSettings } = readXcodeProject();
  assert.ok(targetSettings.length > 0, 'project.pbxproj has no app target configuration');
  for (const settings of targetSettings) {
    assert.equal(settings.MARKETING_VERSION, APP_VERSION);
    assertFileIncludes(gradlePath, `versionCode ${settings.CURRENT_PROJECT_VERSION}\n`);
    assertFileIncludes(gradlePath, `applicationId "${settings.PRODUCT_BUNDLE_IDENTIFIER}"`);
  }
  return `${componentName} ${APP_VERSION}`;
}
