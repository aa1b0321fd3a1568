import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const ANDROID_MAIN_DIRECTORY = 'android/app/src/main';
export const ANDROID_SOURCE_DIRECTORY = `${ANDROID_MAIN_DIRECTORY}/java/app/squadsheet`;
export const IOS_APP_DIRECTORY = 'ios/Squadsheet';
export const FONT_DIRECTORY = 'src/assets/fonts';
export const OUTPUT_DIRECTORY = 'build/native';

export function readText(filePath: string): string {
  return readFileSync(filePath, 'utf8');
}

export function readJson<Content>(filePath: string): Content {
  return JSON.parse(readText(filePath)) as Content;
}

/** Returns the sorted paths, at any depth below directory, that match pattern. */
export function listFiles(directory: string, pattern: RegExp): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .map((relativePath) => path.join(directory, relativePath))
    .filter((filePath) => pattern.test(filePath))
    .sort();
}
