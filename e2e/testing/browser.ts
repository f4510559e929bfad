// Finds the browser that the tests drive. Run by itself, it has Playwright fetch one if there is none.
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { chromium } from '@playwright/test';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

/** `CHROMIUM`, or else a Chrome or Chromium that is installed, or else Playwright's own. */
export function findBrowser(): string | undefined {
  const { CHROMIUM, PATH = '', PROGRAMFILES = '' } = process.env;
  const places = CHROMIUM
    ? [CHROMIUM]
    : [
        ...NAMES.flatMap((name) => PATH.split(delimiter).map((folder) => join(folder, name))),
        '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
        '/Applications/Chromium.app/Contents/MacOS/Chromium',
        join(PROGRAMFILES, 'Google/Chrome/Application/chrome.exe'),
        chromium.executablePath(),
      ];
  return places.find((place) => existsSync(place));
}

if (process.argv[1] === fileURLToPath(import.meta.url) && !findBrowser()) {
  if (!process.env.CHROMIUM)
    spawnSync('npx playwright install chromium --no-shell', { shell: true, stdio: 'inherit' });
  if (!findBrowser()) {
    console.error(
      'The tests need Chrome or Chromium. Install either, or set CHROMIUM to the path of its program.',
    );
    process.exit(1);
  }
}
