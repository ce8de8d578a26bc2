import { filterFiles, listCaptures, type FileMap } from './files';

const NAMESPACE = 'com.waylist.app';
const GENERATED_CLASSES = [`${NAMESPACE}.R`, `${NAMESPACE}.BuildConfig`];

/** Each resource pattern captures the resource's type, then its name. */
const RESOURCE_PATH_PATTERN = /\/res\/([a-z]+)[^/]*\/(\w+)\./g;
const VALUE_PATTERN = /<(\w+)\s+name="([\w.]+)"/g;
const NEW_ID_PATTERN = /@\+(id)\/(\w+)/g;
const XML_REFERENCE_PATTERN = /[">]@([a-z]+)\/([\w.]+)/g;
const KOTLIN_REFERENCE_PATTERN = /(?<![\w.])R\.([a-z]+)\.(\w+)/g;

const DECLARATION_PATTERN = /\b(?:class|object|interface|fun|val) (?:<.*?> )?(?:\w+\.)?(\w+)/g;
const CLASS_REFERENCE_PATTERN = /(?:^import |android:name=")(?:com\.waylist\.app)?(\.[\w.]+)/gm;

function listResources(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map(([, type, name]) => `${type}/${name.replace(/\./g, '_')}`);
}

function checkResources(files: FileMap): string[] {
  const declaredResources = filterFiles(files, /\/res\//).flatMap(([filePath, text]) => [
    ...listResources(filePath, RESOURCE_PATH_PATTERN),
    ...listResources(text, VALUE_PATTERN),
    ...listResources(text, NEW_ID_PATTERN),
  ]);
  return filterFiles(files, /\.(kt|xml)$/).flatMap(([filePath, text]) =>
    listResources(text, filePath.endsWith('.kt') ? KOTLIN_REFERENCE_PATTERN : XML_REFERENCE_PATTERN)
      .filter(resource => !declaredResources.includes(resource))
      .map(resource => `${filePath}: missing resource ${resource}`),
  );
}

function checkClasses(files: FileMap): string[] {
  const declarations = filterFiles(files, /\.kt$/).flatMap(([, text]) => {
    const [packageName] = listCaptures(text, /^package ([\w.]+)/gm);
    return listCaptures(text, DECLARATION_PATTERN).map(name => `${packageName}.${name}`);
  });
  return filterFiles(files, /(\.kt|AndroidManifest\.xml)$/).flatMap(([filePath, text]) =>
    listCaptures(text, CLASS_REFERENCE_PATTERN)
      .map(relativeName => NAMESPACE + relativeName)
      .filter(name => !declarations.includes(name) && !GENERATED_CLASSES.includes(name))
      .map(name => `${filePath}: missing class ${name}`),
  );
}

/** Checks the app's own resources, manifest components and imports. */
export function checkAndroidReferences(files: FileMap): string[] {
  return [...checkResources(files), ...checkClasses(files)];
}
