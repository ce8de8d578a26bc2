import { codegenConfig } from '../../package.json';
import { runReactNativeCli } from './commands';
import { filterFiles, listCaptures, readFiles, type FileMap } from './files';

/** Generates the native interfaces of src/specs for both platforms, and returns them. */
export function runCodegen(outputDirectory: string): FileMap {
  const codegenDirectory = `${outputDirectory}/codegen`;
  runReactNativeCli(['codegen', '--platform=all', `--outputPath=${codegenDirectory}`]);
  return readFiles([codegenDirectory]);
}

/** Returns the text from `declaration` to the next `@end`, or else to the end of its file. */
function getTypeText(files: FileMap, pathPattern: RegExp, declaration: string): string {
  const file = filterFiles(files, pathPattern).find(([, text]) => text.includes(declaration));
  if (!file) {
    throw new Error(`No file matching ${pathPattern} contains "${declaration}"`);
  }
  const [, text] = file;
  return text.slice(text.indexOf(declaration)).split('@end')[0];
}

function listSelectors(typeText: string): string[] {
  return listCaptures(typeText, /^- (\([^;{]+)/gm).map(signature => {
    const untypedSignature = signature.replace(/\(.*?\)/g, '');
    return untypedSignature.match(/\w+:/g)?.join('') ?? untypedSignature.trim();
  });
}

/** Checks that each TurboModule implements every method of its generated interface. */
export function checkModuleMethods(files: FileMap, generatedFiles: FileMap): string[] {
  return Object.entries(codegenConfig.ios.modulesProvider).flatMap(([moduleName, className]) => {
    const specName = `Native${moduleName}Spec`;
    const javaSpec = getTypeText(generatedFiles, /\.java$/, `class ${specName} `);
    const kotlinClass = getTypeText(files, /\.kt$/, `${specName}(`);
    const objcSpec = getTypeText(generatedFiles, /\.h$/, `@protocol ${specName} `);
    const objcSelectors = listSelectors(
      getTypeText(files, /\.mm$/, `@implementation ${className}\n`),
    );
    return [
      ...listCaptures(javaSpec, /public abstract .*?(\w+)\(/g)
        .filter(methodName => !kotlinClass.includes(`override fun ${methodName}(`))
        .map(methodName => `${moduleName}: missing Kotlin method ${methodName}`),
      ...listSelectors(objcSpec)
        .filter(selector => !objcSelectors.includes(selector))
        .map(selector => `${moduleName}: missing Objective-C method ${selector}`),
    ];
  });
}
