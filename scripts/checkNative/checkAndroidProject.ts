import assert from 'node:assert/strict';
import path from 'node:path';

import { XMLParser, XMLValidator } from 'fast-xml-parser';

import {
  ANDROID_MAIN_DIRECTORY,
  ANDROID_SOURCE_DIRECTORY,
  FONT_DIRECTORY,
  listFiles,
  readText,
} from './projectFiles';

type Attributes = Partial<Record<string, string>>;

interface Manifest {
  'uses-permission': Attributes[];
  application: Attributes & { activity: Attributes };
}

interface Style {
  name: string;
  item: Attributes[];
}

const RESOURCE_DIRECTORY = `${ANDROID_MAIN_DIRECTORY}/res`;

function readXml<Content>(filePath: string): Content {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    parseTagValue: false,
    isArray: (tagName) => tagName === 'item',
  });
  return parser.parse(readText(filePath)) as Content;
}

function checkManifest(): void {
  const { manifest } = readXml<{ manifest: Manifest }>(
    `${ANDROID_MAIN_DIRECTORY}/AndroidManifest.xml`,
  );
  assert.deepEqual(manifest['uses-permission'], [
    { name: 'android.permission.INTERNET' },
    { name: 'android.permission.WRITE_EXTERNAL_STORAGE', maxSdkVersion: '28' },
  ]);
  assert.equal(manifest.application.activity.screenOrientation, 'portrait');
  assert.equal(
    manifest.application.activity.launchMode,
    'singleTop',
    'launchMode must be singleTop, or a return from a bank app cancels the Play payment',
  );
  assert.ok(
    manifest.application.dataExtractionRules && manifest.application.fullBackupContent,
    'Without dataExtractionRules and fullBackupContent, Android uploads squads to the cloud',
  );
}

function checkTextLineBreaking(): void {
  const { resources } = readXml<{ resources: { style: Style[] } }>(
    `${RESOURCE_DIRECTORY}/values/styles.xml`,
  );
  const getItemValue = (styleName: string, itemName: string): string | undefined =>
    resources.style
      .find(({ name }) => name === styleName)
      ?.item.find(({ name }) => name === itemName)?.['#text'];
  assert.equal(getItemValue('AppTheme', 'android:textViewStyle'), '@style/AppTextView');
  assert.equal(
    getItemValue('AppTextView', 'android:useBoundsForWidth'),
    'false',
    'useBoundsForWidth must be false, or Android 15 hides the last word of a tightly measured text',
  );
}

function checkKotlinSources(): void {
  assert.ok(
    /fun onConfigurationChanged\([^}]*enableEdgeToEdge\(\)/.test(
      readText(`${ANDROID_SOURCE_DIRECTORY}/MainActivity.kt`),
    ),
    'onConfigurationChanged must call enableEdgeToEdge, or the navigation bar ignores the theme',
  );
  assert.ok(
    readText(`${ANDROID_SOURCE_DIRECTORY}/billing/NativeBillingModule.kt`).includes(
      '.includeSuspendedSubscriptions(true)',
    ),
    'getPurchases must include suspended subscriptions, or they read as no subscription',
  );
}

/** Returns references such as `@mipmap/ic_launcher` and `@color/background`. */
function listDefinedResources(): string[] {
  return listFiles(RESOURCE_DIRECTORY, /\.(xml|png)$/).flatMap((filePath) => {
    const { dir, name } = path.parse(filePath);
    const [resourceType] = path.basename(dir).split('-');
    if (resourceType !== 'values') {
      return `@${resourceType}/${name}`;
    }
    const definitions = readText(filePath).matchAll(/<(\w+) name="(\w+)"/g);
    return [...definitions].map(([, valueType, valueName]) => `@${valueType}/${valueName}`);
  });
}

function checkGradleConfiguration(): void {
  const buildScript = readText('android/app/build.gradle');
  const assetDirectory = path.relative('android/app', path.dirname(FONT_DIRECTORY));
  assert.ok(
    buildScript.includes(`assets.srcDirs += "${assetDirectory}"`),
    `build.gradle does not package ${FONT_DIRECTORY}`,
  );
  assert.ok(
    !/release \{[^}]*signingConfigs\.debug/.test(buildScript),
    'build.gradle signs the release build with the debug key',
  );
}

export function checkAndroidProject(): string {
  const xmlPaths = listFiles(ANDROID_MAIN_DIRECTORY, /\.xml$/);
  const definedResources = listDefinedResources();
  for (const xmlPath of xmlPaths) {
    const xml = readText(xmlPath);
    assert.ok(XMLValidator.validate(xml) === true, `${xmlPath} is not well-formed XML`);
    // Resources with the abc_ prefix come from AppCompat.
    for (const reference of xml.match(/@\w+\/(?!abc_)\w+/g) ?? []) {
      assert.ok(definedResources.includes(reference), `${xmlPath} uses the missing ${reference}`);
    }
  }
  checkManifest();
  checkTextLineBreaking();
  checkKotlinSources();
  checkGradleConfiguration();
  return `${xmlPaths.length} XML files`;
}
