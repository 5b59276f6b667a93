import { execFileSync } from 'node:child_process';
import { defineConfig } from '@playwright/test';
import type { CaptureOptions } from './tests/fixtures/captureScreen';

const chromiumPath =
  process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();

// Chromium would render its address bar's popups for every test, at a second of CPU each. The
// flag replaces Playwright's own list, so the entries from it that matter here are repeated.
const DISABLED_FEATURES = [
  ...['WebUIOmniboxPopup', 'WebUIOmniboxAimPopup', 'WebUIOmniboxFullPopup', 'InitialWebUI'],
  ...['AimEnabled', 'MediaRouter', 'NetworkTimeServiceQuerying', 'OptimizationHints'],
  ...['DestroyProfileOnBrowserClose', 'LensOverlay', 'PaintHolding', 'PreconnectToSearch'],
];

const CONSOLE_SPECS = 'console*.spec.ts';

export default defineConfig<CaptureOptions>({
  globalSetup: './tests/globalSetup.ts',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    // Far from UTC, so that code which confuses the two time zones fails.
    timezoneId: 'Pacific/Honolulu',
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: chromiumPath,
      args: [`--disable-features=${DISABLED_FEATURES}`],
    },
  },
  projects: [
    { name: 'acceptance', testDir: 'tests/acceptance', testIgnore: CONSOLE_SPECS },
    { name: 'accessibility', testDir: 'tests/screenshots', use: { reducedMotion: 'reduce' } },
    // Curators change what every account sees, so these run last and one at a time.
    {
      name: 'console',
      testDir: 'tests/acceptance',
      testMatch: CONSOLE_SPECS,
      dependencies: ['acceptance', 'accessibility'],
      workers: 1,
    },
    {
      name: 'screenshots',
      testDir: 'tests/screenshots',
      use: {
        reducedMotion: 'reduce',
        deviceScaleFactor: 2,
        screenshotDirectory: 'build/screenshots',
      },
    },
  ],
});
