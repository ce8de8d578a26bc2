import path from 'node:path';
import { filterFiles, listCaptures, type FileMap } from './files';
import { listXcodeTargets, type XcodeTarget } from './xcodeTargets';

const BUILD_INPUT_PATTERN = /^ios\/.*\.(swift|mm|xcprivacy)$|^assets\/.*\.(ttf|wav|db)$/;
const SWIFT_TYPE_PATTERN = /^(?:@objc |public |final )*(?:class|struct|enum) (\w+)/gm;

function listPlistValues(plistText: string, keyPattern: string): string[] {
  return listCaptures(plistText, new RegExp(`<key>${keyPattern}</key>\\s*<string>(.*?)<`, 'g'));
}

function checkTargetFiles(files: FileMap, target: XcodeTarget): string[] {
  const settingPaths = target.configurations
    .flatMap(settings => [settings.INFOPLIST_FILE, settings.CODE_SIGN_ENTITLEMENTS])
    .map(relativePath => `ios/${relativePath}`);
  return [...target.sourcePaths, ...target.resourcePaths, ...new Set(settingPaths)]
    .filter(filePath => !files.has(filePath) && !files.has(`${filePath}/Contents.json`))
    .map(filePath => `${target.name}: missing file ${filePath}`);
}

/** Finds uses of a Swift type whose file belongs only to another target. */
function checkTargetTypes(files: FileMap, target: XcodeTarget, sourceText: string): string[] {
  const identifiers = new Set(sourceText.replace(/\/\/.*/g, '').match(/\w+/g));
  return filterFiles(files, /\.swift$/)
    .filter(([filePath]) => !target.sourcePaths.includes(filePath))
    .flatMap(([, text]) => listCaptures(text, SWIFT_TYPE_PATTERN))
    .filter(typeName => identifiers.has(typeName))
    .map(typeName => `${target.name}: missing type ${typeName}`);
}

/** Checks the classes, fonts and assets that Info.plist and the build settings name. */
function checkTargetNames(files: FileMap, target: XcodeTarget, sourceText: string): string[] {
  const [settings] = target.configurations;
  const plistText = files.get(`ios/${settings.INFOPLIST_FILE}`) ?? '';
  const declaredNames = [
    ...listCaptures(sourceText, SWIFT_TYPE_PATTERN).map(name => `$(PRODUCT_MODULE_NAME).${name}`),
    ...target.resourcePaths.map(filePath => path.basename(filePath)),
    ...[...files.keys()].flatMap(filePath => listCaptures(filePath, /(\w+)\.\w+set\/Contents/g)),
  ];
  const referencedNames = [
    ...listPlistValues(plistText, 'UI(?:SceneDelegateClass|Color|Image)Name'),
    ...listCaptures(plistText, /<string>(.*\.ttf)</g),
    settings.ASSETCATALOG_COMPILER_APPICON_NAME,
    settings.ASSETCATALOG_COMPILER_GLOBAL_ACCENT_COLOR_NAME,
  ];
  return referencedNames
    .filter(name => name !== undefined && !declaredNames.includes(name))
    .map(name => `${target.name}: missing class or resource ${name}`);
}

function checkTarget(files: FileMap, target: XcodeTarget): string[] {
  const sourceText = target.sourcePaths.map(filePath => files.get(filePath)).join('\n');
  return [
    ...checkTargetFiles(files, target),
    ...checkTargetTypes(files, target, sourceText),
    ...checkTargetNames(files, target, sourceText),
  ];
}

function checkMembership(files: FileMap, targets: XcodeTarget[]): string[] {
  const memberPaths = targets.flatMap(target => [...target.sourcePaths, ...target.resourcePaths]);
  return filterFiles(files, BUILD_INPUT_PATTERN)
    .filter(([filePath]) => !memberPaths.includes(filePath))
    .map(([filePath]) => `${filePath}: not in any Xcode target`);
}

function checkAssetCatalog(files: FileMap): string[] {
  return filterFiles(files, /\/Contents\.json$/).flatMap(([filePath, text]) =>
    listCaptures(text, /"filename" ?: "(.*?)"/g)
      .filter(fileName => !files.has(`${path.dirname(filePath)}/${fileName}`))
      .map(fileName => `${filePath}: missing file ${fileName}`),
  );
}

export function checkIosReferences(files: FileMap): string[] {
  const targets = filterFiles(files, /\.pbxproj$/).flatMap(([, text]) => listXcodeTargets(text));
  return [
    ...targets.flatMap(target => checkTarget(files, target)),
    ...checkMembership(files, targets),
    ...checkAssetCatalog(files),
  ];
}
