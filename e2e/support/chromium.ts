import { chromium, type Browser, type LaunchOptions } from '@playwright/test';
import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function getLaunchOptions(): LaunchOptions {
  const candidates = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : EXECUTABLE_NAMES;
  const executablePath = candidates
    .map((name) => which.sync(name, { nothrow: true }))
    .find(Boolean);
  if (!executablePath) {
    throw new Error(
      `Chromium was not found as ${candidates.join(', ')}. Install it, or set CHROMIUM_PATH to its executable.`,
    );
  }
  return { executablePath };
}

export function launchChromium(): Promise<Browser> {
  return chromium.launch(getLaunchOptions());
}
