import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vite';
import { createWorkletsPlugin } from './workletsPlugin.mts';

function resolvePath(relativePath: string): string {
  return fileURLToPath(new URL(relativePath, import.meta.url));
}

const port = Number(process.env.PREVIEW_PORT ?? 5173);
// One directory per port, so that several previews can run in one checkout.
const workingDirectory = resolvePath(`../node_modules/.vite/${port}`);

// Libraries ship their browser implementations as .web.js files.
const extensions = ['.web.js', '.web.ts', '.web.tsx', '.mjs', '.js', '.ts', '.tsx', '.json'];
// react-native-toast-message ships JSX in .js files.
const moduleTypes = { '.js': 'jsx' } as const;
const workletsPlugin = createWorkletsPlugin(`${workingDirectory}/worklets`);

export default defineConfig({
  root: resolvePath('.'),
  appType: 'mpa',
  publicDir: resolvePath('../assets'),
  cacheDir: `${workingDirectory}/cache`,
  plugins: [workletsPlugin],
  define: { __DEV__: 'true', global: 'globalThis' },
  resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
  oxc: { jsx: { runtime: 'automatic' } },
  optimizeDeps: {
    rolldownOptions: { plugins: [workletsPlugin], moduleTypes, resolve: { extensions } },
  },
  server: { port, strictPort: true },
  preview: { port, strictPort: true },
  build: {
    outDir: `${workingDirectory}/build`,
    emptyOutDir: true,
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {
      input: ['index.html', 'phone.html'].map(resolvePath),
      moduleTypes,
      checks: { moduleLevelDirective: false, bundlerTimings: false },
    },
  },
});
