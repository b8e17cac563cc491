import { execSync } from 'node:child_process';
import { defineConfig } from '@playwright/test';

function findChromium() {
  return execSync('command -v chromium || command -v chromium-browser || command -v google-chrome').toString().trim();
}

export default defineConfig({
  testDir: 'journeys',
  outputDir: 'output/results',
  globalSetup: './support/global-setup.ts',
  fullyParallel: true,
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    // Every time on screen must be the plant's, which is UTC+8.
    timezoneId: 'America/New_York',
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
      // The omnibox features start two more renderer processes for each simulated phone.
      args: [
        '--disable-gpu',
        '--disable-quic',
        '--disable-features=WebUIOmniboxPopup,WebUIOmniboxAimPopup,MediaRouter,OptimizationHints,NetworkTimeServiceQuerying,AimEnabled,PreconnectToSearch',
      ],
    },
  },
  projects: [
    { name: 'light-en', use: { colorScheme: 'light', locale: 'en' } },
    { name: 'dark-zh', use: { colorScheme: 'dark', locale: 'zh-CN' } },
  ],
});
