import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import plist from 'plist';
import { PNG } from 'pngjs';

import { LANGUAGE_CODES } from '../../src/types/settings';
import { FONT_DIRECTORY, IOS_APP_DIRECTORY, listFiles, readJson, readText } from './projectFiles';
import { readXcodeProject } from './readXcodeProject';

const ASSET_CATALOG = `${IOS_APP_DIRECTORY}/Images.xcassets`;
const PRIVACY_MANIFEST = `${IOS_APP_DIRECTORY}/PrivacyInfo.xcprivacy`;
const USAGE_KEYS = ['NSPhotoLibraryAddUsageDescription', 'NSPhotoLibraryUsageDescription'];
const REQUIRED_REASON_APIS = ['DiskSpace', 'FileTimestamp', 'SystemBootTime', 'UserDefaults'];
const IMAGE_PICKER_DIRECTORY = 'node_modules/react-native-image-picker/ios';
const CAMERA_API_PATTERN = /AVCapture\w+|UIImagePickerController(SourceType)?Camera\w*/;
const LOCALIZATIONS = LANGUAGE_CODES.map((code) => (code === 'zh' ? 'zh-Hans' : code));

function getStringsPath(localization: string): string {
  return `${IOS_APP_DIRECTORY}/${localization}.lproj/InfoPlist.strings`;
}

export function checkXcodeProject(): string {
  const { sourcePaths, resourcePaths } = readXcodeProject();
  assert.deepEqual(sourcePaths, listFiles(IOS_APP_DIRECTORY, /\.(swift|mm?)$/));
  const expectedResourcePaths = [
    ASSET_CATALOG,
    PRIVACY_MANIFEST,
    ...LOCALIZATIONS.map(getStringsPath),
    ...listFiles(FONT_DIRECTORY, /\.ttf$/),
  ];
  assert.deepEqual(resourcePaths, expectedResourcePaths.sort());
  return `${sourcePaths.length} sources and ${resourcePaths.length} resources registered`;
}

export function checkPlists(): string {
  const info = plist.parse(readText(`${IOS_APP_DIRECTORY}/Info.plist`)) as plist.PlistObject;
  const fontFileNames = listFiles(FONT_DIRECTORY, /\.ttf$/).map((font) => path.basename(font));
  assert.deepEqual(info.UIAppFonts, fontFileNames);
  assert.deepEqual(info.CFBundleLocalizations, LOCALIZATIONS);
  assert.deepEqual(info.UISupportedInterfaceOrientations, ['UIInterfaceOrientationPortrait']);
  assert.ok(info.UIApplicationSceneManifest, 'Info.plist lacks UIApplicationSceneManifest');
  assert.deepEqual(
    Object.keys(info).filter((key) => key.endsWith('UsageDescription')),
    USAGE_KEYS,
  );

  for (const stringsPath of LOCALIZATIONS.map(getStringsPath)) {
    const keys = [...readText(stringsPath).matchAll(/^"(\w+)" = "[^"]+";$/gm)].map(
      ([, key]) => key,
    );
    assert.deepEqual(keys, USAGE_KEYS, `${stringsPath} must define ${USAGE_KEYS.join(' and ')}`);
  }

  const privacyManifest = JSON.stringify(plist.parse(readText(PRIVACY_MANIFEST)));
  for (const api of REQUIRED_REASON_APIS) {
    const category = `NSPrivacyAccessedAPICategory${api}`;
    assert.ok(privacyManifest.includes(category), `${PRIVACY_MANIFEST} lacks ${category}`);
  }
  return `${fontFileNames.length} fonts and ${LOCALIZATIONS.length} languages`;
}

/** App Review rejects a binary that links a camera API without NSCameraUsageDescription. */
export function checkCameraApis(): string {
  const sourcePaths = listFiles(IMAGE_PICKER_DIRECTORY, /\.mm?$/);
  for (const sourcePath of sourcePaths) {
    const apiName = CAMERA_API_PATTERN.exec(readText(sourcePath))?.[0];
    assert.ok(!apiName, `${sourcePath} uses ${apiName}. Apply patches/ with npm ci`);
  }
  return `${sourcePaths.length} image picker sources use no camera API`;
}

export function checkAssetCatalog(): string {
  const imagePaths = listFiles(ASSET_CATALOG, /Contents\.json$/).flatMap((contentsPath) => {
    const { images = [] } = readJson<{ images?: { filename: string }[] }>(contentsPath);
    return images.map(({ filename }) => path.join(path.dirname(contentsPath), filename));
  });
  for (const imagePath of imagePaths) {
    assert.ok(existsSync(imagePath), `${imagePath} is missing`);
  }
  const icon = PNG.sync.read(readFileSync(`${ASSET_CATALOG}/AppIcon.appiconset/AppIcon.png`));
  assert.ok(!icon.alpha, 'AppIcon.png has an alpha channel, which App Store Connect rejects');
  return `${imagePaths.length} images`;
}
