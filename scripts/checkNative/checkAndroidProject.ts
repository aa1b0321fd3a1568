import assert from 'node:assert/strict';
import path from 'node:path';

import { XMLParser, XMLValidator } from 'fast-xml-parser';

import { ANDROID_MAIN_DIRECTORY, FONT_DIRECTORY, listFiles, readText } from './projectFiles';

type Attributes = Partial<Record<string, string>>;

interface Manifest {
  'uses-permission': Attributes[];
  application: Attributes & { activity: Attributes };
}

const RESOURCE_DIRECTORY = `${ANDROID_MAIN_DIRECTORY}/res`;

function checkManifest(): void {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
  });
  const xml = readText(`${ANDROID_MAIN_DIRECTORY}/AndroidManifest.xml`);
  const { manifest } = parser.parse(xml) as { manifest: Manifest };
  assert.deepEqual(manifest['uses-permission'], [
    { name: 'android.permission.INTERNET' },
    { name: 'android.permission.WRITE_EXTERNAL_STORAGE', maxSdkVersion: '28' },
  ]);
  assert.equal(manifest.application.activity.screenOrientation, 'portrait');
  assert.ok(
    manifest.application.dataExtractionRules && manifest.application.fullBackupContent,
    'Without dataExtractionRules and fullBackupContent, Android uploads squads to the cloud',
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
  checkGradleConfiguration();
  return `${xmlPaths.length} XML files`;
}
