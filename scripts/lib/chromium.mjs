import { existsSync } from 'node:fs';

import { findProgram, installFromDebian } from './programs.mjs';
import { setUp } from './run.mjs';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const MAC_CHROME = '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome';

/** The browser for tests: CHROMIUM_PATH, the system's, or else one installed now. */
export async function ensureChromium() {
  const { chromium } = await import('@playwright/test');
  const find = () =>
    process.env.CHROMIUM_PATH ??
    findProgram(NAMES) ??
    [MAC_CHROME, chromium.executablePath()].find(existsSync);
  if (!find() && !installFromDebian('chromium'))
    setUp('Installing Chromium', 'playwright', ['install', 'chromium']);
  return find();
}
