import { execFileSync } from 'node:child_process';

/** Returns stdout. A non-zero exit status throws an error whose message includes stderr. */
export function runCommand(executable: string, args: string[]): string {
  return execFileSync(executable, args, { encoding: 'utf8', stdio: 'pipe' });
}

export function runReactNativeCli(args: string[]): string {
  return runCommand(process.execPath, ['node_modules/react-native/cli.js', ...args]);
}
