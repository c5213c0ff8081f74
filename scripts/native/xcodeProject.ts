import { join } from 'node:path';
import { parse } from '@bacons/xcode/json';

import { readText } from './projectFiles';

const PROJECT_PATH = 'ios/Daykeep.xcodeproj/project.pbxproj';

/** The fields of a project object that the checks read. */
interface ProjectObject {
  buildConfigurationList?: string;
  buildConfigurations?: string[];
  buildPhases?: string[];
  buildSettings?: BuildSettings;
  children?: string[];
  fileRef?: string;
  files?: string[];
  isa: string;
  mainGroup?: string;
  name?: string;
  path?: string;
  targets?: string[];
}

type BuildSettings = Record<string, string | undefined>;

/** Paths are relative to the repository root. */
export interface Target {
  /** One entry for each build configuration. */
  buildSettings: BuildSettings[];
  name: string;
  resourcePaths: string[];
  sourcePaths: string[];
}

/** Throws if the project file does not parse or refers to an undefined object. */
export function readTargets(root: string): Target[] {
  const { objects, rootObject } = parse(readText(root, PROJECT_PATH)) as {
    objects: Record<string, ProjectObject>;
    rootObject: string;
  };
  const pathsById = new Map<string | undefined, string>();

  function getObject(id = ''): ProjectObject {
    const object = objects[id];
    if (!object) {
      throw new Error(`${PROJECT_PATH}: undefined object ${id}`);
    }
    return object;
  }

  function indexPaths(id: string | undefined, parentPath: string): void {
    const { children = [], path = '' } = getObject(id);
    const fullPath = join(parentPath, path);
    pathsById.set(id, fullPath);
    children.forEach((childId) => indexPaths(childId, fullPath));
  }

  function getBuildFilePath(id: string): string {
    const path = pathsById.get(getObject(id).fileRef);
    if (!path) {
      throw new Error(`${PROJECT_PATH}: build file ${id} is in no group`);
    }
    return path;
  }

  function listPhasePaths(target: ProjectObject, phaseType: string): string[] {
    return (target.buildPhases ?? [])
      .map(getObject)
      .filter(({ isa }) => isa === phaseType)
      .flatMap(({ files = [] }) => files.map(getBuildFilePath));
  }

  const { mainGroup, targets = [] } = getObject(rootObject);
  indexPaths(mainGroup, 'ios');
  return targets.map(getObject).map((target) => {
    const { buildConfigurations = [] } = getObject(
      target.buildConfigurationList,
    );
    return {
      buildSettings: buildConfigurations.map(
        (id) => getObject(id).buildSettings ?? {},
      ),
      name: target.name ?? '',
      resourcePaths: listPhasePaths(target, 'PBXResourcesBuildPhase'),
      sourcePaths: listPhasePaths(target, 'PBXSourcesBuildPhase'),
    };
  });
}
