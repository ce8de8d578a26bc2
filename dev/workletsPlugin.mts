import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { transformSync } from '@babel/core';
import type { Plugin } from 'vite';

function compileWorklets(code: string, filename: string): string {
  const result = transformSync(code, {
    filename,
    babelrc: false,
    configFile: false,
    retainLines: true,
    // Vite's dependency scan passes source files before it strips their types.
    parserOpts: { plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'] },
    plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
  });
  return result!.code!;
}

/**
 * Runs the worklets Babel plugin, without which animated styles never update. It is most of the
 * build time, so its output is kept in `cacheDirectory`.
 */
export function createWorkletsPlugin(cacheDirectory: string): Plugin {
  return {
    name: 'worklets',
    transform: {
      filter: {
        id: [
          /^(?!.*\/node_modules\/).*\.tsx?$/,
          /\/react-native-(reanimated|worklets|gesture-handler)\/lib\/.*\.js$/,
        ],
        code: /worklet|reanimated|gesture-handler|useAnimated|useDerivedValue/,
      },
      handler(code, filename) {
        const cachePath = `${cacheDirectory}/${createHash('sha1')
          .update(filename + code)
          .digest('hex')}`;
        if (!existsSync(cachePath)) {
          mkdirSync(cacheDirectory, { recursive: true });
          writeFileSync(cachePath, compileWorklets(code, filename));
        }
        return { code: readFileSync(cachePath, 'utf8'), map: null };
      },
    },
  };
}
