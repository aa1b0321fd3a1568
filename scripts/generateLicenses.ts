import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { LicenseCatalog } from '../src/screens/Licenses/licenseCatalog';
import { readJson } from './checkNative/projectFiles';
import { runReactNativeCli } from './runCommand';

const BUNDLE_DIRECTORY = 'build/licenses';
const OUTPUT_PATH = 'src/screens/Licenses/licenses.generated.json';
const MAX_OUTPUT_BYTES = 150_000;
const PACKAGE_DIRECTORY_PATTERN = /^.*node_modules\/(@[^/]+\/)?[^/]+/;

/** These publish no license file. Their source headers name the holder and license of React Native. */
const META_PACKAGE_PATTERN = /^(@react-native\/|@react-native-async-storage\/|metro-runtime$)/;

interface PackageManifest {
  name: string;
  license?: string;
  /** The deprecated form of `license`. */
  licenses?: { type: string }[];
}

interface LicenseFile {
  name: string;
  licenseId: string;
  filePath: string;
}

const ASSET_LICENSES: readonly LicenseFile[] = [
  { name: 'Barlow', licenseId: 'OFL-1.1', filePath: 'src/assets/fonts/OFL.txt' },
  {
    name: 'country-flag-icons',
    licenseId: 'MIT',
    filePath: 'node_modules/country-flag-icons/LICENSE',
  },
  {
    name: 'Unicode CLDR',
    licenseId: 'Unicode-3.0',
    filePath: 'src/i18n/localeData/UNICODE-LICENSE.txt',
  },
];

/** Reads the release bundle's source map, so that server and build packages are excluded. */
function listBundledPackageDirectories(platform: string): string[] {
  const bundlePath = `${BUNDLE_DIRECTORY}/${platform}.bundle`;
  runReactNativeCli([
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=true',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
  const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
  return sources.flatMap((sourcePath) => PACKAGE_DIRECTORY_PATTERN.exec(sourcePath)?.[0] ?? []);
}

function findLicenseFile(packageDirectory: string): LicenseFile {
  const { name, license, licenses } = readJson<PackageManifest>(
    path.join(packageDirectory, 'package.json'),
  );
  const licenseId = license ?? licenses?.[0]?.type;
  const directory = META_PACKAGE_PATTERN.test(name)
    ? 'node_modules/react-native'
    : packageDirectory;
  const fileName = readdirSync(directory).find((entry) => /^licen[cs]e/i.test(entry));
  if (!licenseId || !fileName) {
    throw new Error(`${packageDirectory} must have a "license" field and a license file`);
  }
  return { name, licenseId, filePath: path.join(directory, fileName) };
}

/** Removes the hard line breaks, so that the text wraps to the screen. */
function readParagraphs(filePath: string): string[] {
  return readFileSync(filePath, 'utf8')
    .replace(/^\s*[-=]{3,}\s*$/gm, '')
    .split(/\n\s*\n|\n(?=Copyright )/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter((paragraph) => paragraph !== '');
}

function buildCatalog(licenseFiles: readonly LicenseFile[]): LicenseCatalog {
  const paragraphs = [...new Set(licenseFiles.flatMap(({ filePath }) => readParagraphs(filePath)))];
  const entries = licenseFiles.map(({ name, licenseId, filePath }) => ({
    name,
    licenseId,
    paragraphIndexes: readParagraphs(filePath).map((paragraph) => paragraphs.indexOf(paragraph)),
  }));
  return { entries, paragraphs };
}

function generateLicenses(): void {
  mkdirSync(BUNDLE_DIRECTORY, { recursive: true });
  const packageDirectories = new Set(['android', 'ios'].flatMap(listBundledPackageDirectories));
  const licenseFiles = [...ASSET_LICENSES, ...[...packageDirectories].map(findLicenseFile)];
  const uniqueFiles = [...new Map(licenseFiles.map((file) => [file.name, file])).values()].sort(
    (first, second) => first.name.localeCompare(second.name, 'en', { ignorePunctuation: true }),
  );
  const json = `${JSON.stringify(buildCatalog(uniqueFiles))}\n`;
  const byteCount = Buffer.byteLength(json);
  if (byteCount > MAX_OUTPUT_BYTES) {
    throw new RangeError(`byteCount must be at most ${MAX_OUTPUT_BYTES}, received ${byteCount}`);
  }
  writeFileSync(OUTPUT_PATH, json);
  console.log(`Wrote ${uniqueFiles.length} licenses (${byteCount} bytes) to ${OUTPUT_PATH}`);
}

generateLicenses();
