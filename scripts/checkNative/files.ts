import { readdirSync, readFileSync } from 'node:fs';

/** File contents by path, with forward slashes. */
export type FileMap = Map<string, string>;

const BUILD_DIRECTORY_PATTERN = /^(android|android\/app|ios)\/(build|Pods|\.\w+)$/;

function listPaths(directory: string): string[] {
  if (BUILD_DIRECTORY_PATTERN.test(directory)) {
    return [];
  }
  return readdirSync(directory, { withFileTypes: true }).flatMap(entry => {
    const entryPath = `${directory}/${entry.name}`;
    return entry.isDirectory() ? listPaths(entryPath) : [entryPath];
  });
}

export function readFiles(directories: string[]): FileMap {
  const filePaths = directories.flatMap(listPaths);
  return new Map(filePaths.map(filePath => [filePath, readFileSync(filePath, 'utf8')]));
}

/** Reads from the working directory, which npm sets to the project root. */
export function readNativeFiles(): FileMap {
  return readFiles(['android', 'ios', 'assets']);
}

export function filterFiles(files: FileMap, pathPattern: RegExp): [string, string][] {
  return [...files].filter(([filePath]) => pathPattern.test(filePath));
}

/** Returns the first capture group of each match of the global `pattern`. */
export function listCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map(match => match[1]);
}
