import assert from 'node:assert/strict';
import { rmSync } from 'node:fs';

import { runReactNativeCli } from '../runCommand';
import {
  ANDROID_SOURCE_DIRECTORY,
  IOS_APP_DIRECTORY,
  listFiles,
  OUTPUT_DIRECTORY,
  readText,
} from './projectFiles';

const CODEGEN_DIRECTORY = `${OUTPUT_DIRECTORY}/codegen`;

function readGeneratedFile(pattern: RegExp): string {
  const [filePath] = listFiles(CODEGEN_DIRECTORY, pattern);
  assert.ok(filePath, `Codegen wrote no file that matches ${pattern}`);
  return readText(filePath);
}

/** Returns the instance method signatures of Objective-C source, without whitespace. */
export function listObjectiveCSignatures(source: string): string[] {
  return (source.match(/^- \([^;{]+/gm) ?? []).map((signature) => signature.replace(/\s/g, ''));
}

/** Returns the Kotlin overrides that the abstract methods of a Java class require. */
export function listRequiredKotlinOverrides(javaSource: string): string[] {
  return [...javaSource.matchAll(/abstract void (\w+)\((.*)\);/g)].map(
    ([, methodName = '', parameters = '']) =>
      `override fun ${methodName}(${parameters.replace(/(\w+) (\w+)/g, '$2: $1')})`,
  );
}

function checkIosModule(): void {
  const header = readGeneratedFile(/ios\/.*\/AppSpecs\.h$/);
  const protocol = /@protocol NativeBillingSpec[^]*?@end/.exec(header)?.[0];
  assert.ok(protocol, 'AppSpecs.h declares no NativeBillingSpec protocol');
  const source = readText(`${IOS_APP_DIRECTORY}/Billing/RCTNativeBilling.mm`);
  const implementedSignatures = listObjectiveCSignatures(source);
  for (const signature of listObjectiveCSignatures(protocol)) {
    assert.ok(implementedSignatures.includes(signature), `RCTNativeBilling lacks ${signature}`);
  }
  assert.ok(
    readGeneratedFile(/RCTModuleProviders\.mm$/).includes('@"NativeBilling": @"RCTNativeBilling"'),
    'codegenConfig does not register RCTNativeBilling as the provider of NativeBilling',
  );
}

function checkAndroidModule(): number {
  const overrides = listRequiredKotlinOverrides(readGeneratedFile(/NativeBillingSpec\.java$/));
  assert.ok(overrides.length > 0, 'NativeBillingSpec.java declares no abstract method');
  const source = readText(`${ANDROID_SOURCE_DIRECTORY}/billing/NativeBillingModule.kt`);
  for (const override of overrides) {
    assert.ok(source.includes(override), `NativeBillingModule lacks ${override}`);
  }
  assert.ok(
    readText(`${ANDROID_SOURCE_DIRECTORY}/MainApplication.kt`).includes('NativeBillingPackage()'),
    'MainApplication does not add NativeBillingPackage',
  );
  return overrides.length;
}

export function checkCodegen(): string {
  rmSync(CODEGEN_DIRECTORY, { recursive: true, force: true });
  runReactNativeCli([
    'codegen',
    '--platform=all',
    '--source=app',
    `--outputPath=${CODEGEN_DIRECTORY}`,
  ]);
  checkIosModule();
  return `${checkAndroidModule()} NativeBilling methods implemented on both platforms`;
}
