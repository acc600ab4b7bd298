import { defineConfig } from '@playwright/test';
import { findChromium } from './scripts/find-chromium';

const UNWANTED_FEATURES = [
  // Every window would start these processes, which take as long as the app does.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'SpareRendererForSitePerProcess',
  // This list replaces Playwright's own, which keeps Chromium steady and off the network.
  'AimEnabled',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
];

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './server/test/support/template-database.ts',
  fullyParallel: true,
  workers: 3,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  forbidOnly: true,
  reporter: 'list',
  use: {
    launchOptions: {
      executablePath: findChromium(),
      // Without a graphics card, emulating one costs more than drawing in software.
      args: ['--disable-gpu', `--disable-features=${UNWANTED_FEATURES.join()}`],
    },
    actionTimeout: 15_000,
    locale: 'en-US',
    timezoneId: 'America/New_York',
    screenshot: 'only-on-failure',
  },
  projects: [
    // It takes longest, and leaves the processor to the others for half of that.
    { name: 'tour', testDir: 'e2e/tour', timeout: 1_200_000 },
    {
      name: 'phone',
      use: { viewport: { width: 390, height: 844 }, hasTouch: true },
      grepInvert: /@tablet-only/,
      testIgnore: 'tour/*',
    },
    // The acceptance checks run at both sizes, as does any test tagged @tablet.
    { name: 'tablet', use: { viewport: { width: 1180, height: 820 } }, grep: /acceptance check|@tablet/ },
  ],
});
