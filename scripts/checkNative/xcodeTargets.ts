import path from 'node:path';
import { parse } from '@bacons/xcode/json';

export interface XcodeTarget {
  name: string;
  sourcePaths: string[];
  resourcePaths: string[];
  /** The build settings of each configuration. */
  configurations: Record<string, string>[];
}

/** The fields read from the objects of a project file. Each kind of object has only some. */
interface XcodeObject {
  isa: string;
  name: string;
  path?: string;
  children?: string[];
  buildPhases: string[];
  files: string[];
  fileRef: string;
  buildConfigurationList: string;
  buildConfigurations: string[];
  buildSettings: Record<string, string>;
}

export function listXcodeTargets(projectText: string): XcodeTarget[] {
  const objects = parse(projectText).objects as unknown as Record<string, XcodeObject>;

  function getObject(id: string): XcodeObject {
    if (!(id in objects)) {
      throw new Error(`project.pbxproj: missing object ${id}`);
    }
    return objects[id];
  }

  function resolvePath(id: string): string {
    const groupId = Object.keys(objects).find(key => objects[key].children?.includes(id));
    return path.posix.join(groupId ? resolvePath(groupId) : 'ios', getObject(id).path ?? '');
  }

  function listPhasePaths(target: XcodeObject, phaseType: string): string[] {
    return target.buildPhases
      .map(getObject)
      .filter(phase => phase.isa === phaseType)
      .flatMap(phase => phase.files)
      .map(buildFileId => resolvePath(getObject(buildFileId).fileRef));
  }

  return Object.values(objects)
    .filter(object => object.isa === 'PBXNativeTarget')
    .map(target => ({
      name: target.name,
      sourcePaths: listPhasePaths(target, 'PBXSourcesBuildPhase'),
      resourcePaths: listPhasePaths(target, 'PBXResourcesBuildPhase'),
      configurations: getObject(target.buildConfigurationList).buildConfigurations.map(
        id => getObject(id).buildSettings,
      ),
    }));
}
