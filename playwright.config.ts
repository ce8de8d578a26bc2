import { defineConfig } from '@playwright/test';
import which from 'which';
import type { PreviewOptions } from './e2e/support/fixtures';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];

// The default differs from that of `npm run dev`, so that both can run at once.
const port = process.env.PREVIEW_PORT ?? '4173';

function findChromium(): string {
  const commands = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : CHROMIUM_COMMANDS;
  const path = commands.map(command => which.sync(command, { nothrow: true })).find(Boolean);
  if (!path) {
    throw new Error(
      `Chromium was not found as ${commands.join(', ')}. ` +
        'Put it on PATH, or set CHROMIUM_PATH to a Chromium or Chrome executable.',
    );
  }
  return path;
}

export default defineConfig<PreviewOptions>({
  outputDir: `test-results/${port}`,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: `http://localhost:${port}`,
    actionTimeout: 20_000,
    // The map needs WebGL, which a machine without a GPU gets from SwiftShader.
    launchOptions: { executablePath: findChromium(), args: ['--enable-unsafe-swiftshader'] },
    // High enough to show the phone unscaled.
    viewport: { width: 1400, height: 900 },
    locale: 'en-GB',
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: '**/screenshots/**' },
    { name: 'light', testDir: 'e2e/screenshots', use: { deviceScaleFactor: 2 } },
    {
      name: 'dark',
      testDir: 'e2e/screenshots',
      use: { deviceScaleFactor: 2, colorScheme: 'dark' },
    },
    {
      name: 'small',
      testDir: 'e2e/screenshots',
      use: { deviceScaleFactor: 2, phoneSize: 'small' },
    },
  ],
  // A bundle loads faster than the dev server's separate modules, and no edit reloads it mid-test.
  // It is a development build, so that React's warnings still fail a test.
  webServer: {
    command: 'npx vite build -c dev/vite.config.mts && npx vite preview -c dev/vite.config.mts',
    env: { PREVIEW_PORT: port, NODE_ENV: 'development' },
    url: `http://localhost:${port}`,
    timeout: 180_000,
  },
});
