import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { runCommand, runReactNativeCli } from './commands';

export const MAX_BYTECODE_BYTES = 4_500_000;

const HERMESC_PATHS: Record<string, string> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

interface Bundle {
  bytecodeBytes: number;
  /** Relative to the project root. */
  modulePaths: string[];
}

/** Builds the release bundle of index.js and compiles it to Hermes bytecode. */
export function buildBundle(platform: 'android' | 'ios', outputDirectory: string): Bundle {
  const bundlePath = path.join(outputDirectory, `${platform}.bundle`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;

  runReactNativeCli([
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${path.join(outputDirectory, platform)}`,
  ]);
  const hermescPath = `node_modules/hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`;
  // The flags that React Native's Gradle plugin passes.
  const flags = ['-w', '-emit-binary', '-O', '-output-source-map'];
  runCommand(hermescPath, [...flags, '-out', bytecodePath, bundlePath]);

  const bytecodeBytes = statSync(bytecodePath).size;
  console.log(`Compiled ${(bytecodeBytes / 1e6).toFixed(2)} MB of bytecode for ${platform}`);
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  return { bytecodeBytes, modulePaths: sources.map(source => path.relative('.', source)) };
}

export function checkBundle({ bytecodeBytes, modulePaths }: Bundle): string[] {
  const errors = modulePaths
    .filter(modulePath => /^(dev|test)[/\\]/.test(modulePath))
    .map(modulePath => `${modulePath}: must not be in a release bundle`);
  if (bytecodeBytes > MAX_BYTECODE_BYTES) {
    errors.push(`bytecodeBytes must be at most ${MAX_BYTECODE_BYTES}, received ${bytecodeBytes}`);
  }
  return errors;
}
