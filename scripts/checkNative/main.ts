import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { getErrorMessage } from '../../src/utils/errors';
import { checkAndroidReferences } from './androidReferences';
import { checkAutolinking } from './autolinking';
import { buildBundle, checkBundle } from './bundle';
import { checkModuleMethods, runCodegen } from './codegen';
import { readNativeFiles } from './files';
import { checkIosReferences } from './iosReferences';
import { checkSyntax } from './syntax';

const files = readNativeFiles();
const outputDirectory = mkdtempSync(path.join(tmpdir(), 'waylist-native-'));

/** Each check returns its error messages. */
const checks: Record<string, () => string[]> = {
  Syntax: () => checkSyntax(files),
  'Android references': () => checkAndroidReferences(files),
  'iOS references': () => checkIosReferences(files),
  Codegen: () => checkModuleMethods(files, runCodegen(outputDirectory)),
  Autolinking: checkAutolinking,
  'Android bundle': () => checkBundle(buildBundle('android', outputDirectory)),
  'iOS bundle': () => checkBundle(buildBundle('ios', outputDirectory)),
};

function runCheck(check: () => string[]): string[] {
  try {
    return check();
  } catch (error) {
    return [getErrorMessage(error)];
  }
}

for (const [name, check] of Object.entries(checks)) {
  const errors = new Set(runCheck(check));
  console.log(`${errors.size === 0 ? 'PASS' : 'FAIL'} ${name}`);
  for (const error of errors) {
    console.log(`  ${error}`);
    process.exitCode = 1;
  }
}
rmSync(outputDirectory, { recursive: true });
