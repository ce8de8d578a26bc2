import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { checkModuleMethods, runCodegen } from './codegen';
import { readNativeFiles } from './files';

let generatedFiles;

beforeAll(() => {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'waylist-codegen-'));
  generatedFiles = runCodegen(outputDirectory);
  rmSync(outputDirectory, { recursive: true });
});

function replaceInProject(searchText, replacement) {
  const files = readNativeFiles();
  files.forEach((text, filePath) => files.set(filePath, text.replaceAll(searchText, replacement)));
  return files;
}

test('rejects a Kotlin module that lacks a method of its spec', () => {
  const files = replaceInProject('fun getFirstWeekday', 'fun getWeekStart');

  expect(checkModuleMethods(files, generatedFiles)).toEqual([
    'WaylistSystem: missing Kotlin method getFirstWeekday',
  ]);
});

test('rejects an Objective-C selector that differs from its spec in one label', () => {
  const files = replaceInProject('radiusM:(double)', 'radius:(double)');

  expect(checkModuleMethods(files, generatedFiles)).toEqual([
    'WaylistGeofence: missing Objective-C method registerRegion:latitude:longitude:radiusM:resolve:reject:',
  ]);
});

test('throws if a class named in codegenConfig is missing', () => {
  const files = replaceInProject('RCTWaylistWidget', 'RCTWaylistWidgets');

  expect(() => checkModuleMethods(files, generatedFiles)).toThrow('RCTWaylistWidget');
});
