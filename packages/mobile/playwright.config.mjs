// Drives the static preview in the Chromium found on PATH.

import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { defineConfig } from '@playwright/test';

const executablePath = ['chromium', 'chromium-browser', 'google-chrome']
  .flatMap(name => process.env.PATH.split(delimiter).map(at => join(at, name)))
  .find(existsSync);
if (!executablePath)
  throw new Error('The browser tests need chromium on PATH.');

export default defineConfig({
  testDir: 'browser-tests',
  testMatch: '*.spec.ts',
  globalSetup: './browser-tests/testing/serve.mjs',
  fullyParallel: true,
  workers: 2,
  forbidOnly: true,
  reporter: 'list',
  // Generous, since nothing waits longer than it has to and machines get busy.
  timeout: 240_000,
  expect: { timeout: 60_000 },
  use: {
    // Set by serve.mjs before the workers read this file.
    baseURL: process.env.PREVIEW_URL,
    viewport: { width: 1280, height: 860 },
    actionTimeout: 60_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath,
      args: [
        '--disable-gpu',
        '--disable-quic',
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-sync',
      ],
    },
  },
});
