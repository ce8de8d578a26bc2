import { readdirSync } from 'node:fs';
import { dependencies } from '../../package.json';
import { runReactNativeCli } from './commands';

interface CliConfig {
  project: Record<string, unknown>;
  dependencies: Record<string, { platforms: Record<string, unknown> } | undefined>;
}

function hasPodspec(packageName: string): boolean {
  return readdirSync(`node_modules/${packageName}`).some(name => name.endsWith('.podspec'));
}

/** Checks that the CLI finds both projects, and links every native library into each. */
export function checkAutolinking(): string[] {
  const config: CliConfig = JSON.parse(runReactNativeCli(['config']));
  const libraryNames = Object.keys(dependencies).filter(
    name => name !== 'react-native' && hasPodspec(name),
  );
  return ['android', 'ios'].flatMap(platform => {
    if (!config.project[platform]) {
      return [`react-native config found no ${platform} project`];
    }
    return libraryNames
      .filter(name => !config.dependencies[name]?.platforms[platform])
      .map(name => `${name}: not linked on ${platform}`);
  });
}
