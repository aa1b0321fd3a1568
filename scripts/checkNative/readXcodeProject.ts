import assert from 'node:assert/strict';
import path from 'node:path';

import { parse } from '@bacons/xcode/json';

import { readText } from './projectFiles';

interface XcodeObject {
  isa: string;
  path?: string;
  children?: string[];
  files?: string[];
  fileRef?: string;
  mainGroup?: string;
  buildSettings?: Partial<Record<string, string | number>>;
}

interface XcodeProject {
  /** Files of the Sources build phase, relative to the repository root. */
  sourcePaths: string[];
  /** Files of the Resources build phase, with one path for each localization. */
  resourcePaths: string[];
  /** The app target's settings, one entry for each build configuration. */
  targetSettings: Partial<Record<string, string | number>>[];
}

export function readXcodeProject(): XcodeProject {
  const { objects } = parse(readText('ios/Squadsheet.xcodeproj/project.pbxproj')) as {
    objects: Record<string, XcodeObject>;
  };
  const allObjects = Object.values(objects);
  const filePathsById = new Map<string | undefined, string[]>();

  function getObject(id: string | undefined): XcodeObject {
    const object = objects[id ?? ''];
    assert.ok(object, `project.pbxproj references the missing object ${id}`);
    return object;
  }

  function indexFilePaths(id: string | undefined, parentPath: string): string[] {
    const object = getObject(id);
    const objectPath = path.join(parentPath, object.path ?? '');
    const filePaths = object.children?.flatMap((childId) => indexFilePaths(childId, objectPath));
    filePathsById.set(id, filePaths ?? [objectPath]);
    return filePaths ?? [objectPath];
  }

  function listPhasePaths(phaseType: string): string[] {
    return allObjects
      .flatMap((object) => (object.isa === phaseType ? (object.files ?? []) : []))
      .flatMap((buildFileId) => filePathsById.get(getObject(buildFileId).fileRef) ?? [])
      .sort();
  }

  indexFilePaths(allObjects.find((object) => object.isa === 'PBXProject')?.mainGroup, 'ios');
  return {
    sourcePaths: listPhasePaths('PBXSourcesBuildPhase'),
    resourcePaths: listPhasePaths('PBXResourcesBuildPhase'),
    targetSettings: allObjects
      .map((object) => object.buildSettings ?? {})
      .filter((settings) => settings.INFOPLIST_FILE !== undefined),
  };
}
