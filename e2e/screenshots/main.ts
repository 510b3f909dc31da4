import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import type { Browser } from '@playwright/test';
import { launchChromium } from '../support/chromium.ts';
import { openApp, signInByEmail } from '../support/pageActions.ts';
import { OUTPUT_DIRECTORY } from '../support/paths.ts';
import { buildPreview, startPreviewStack } from '../support/previewStack.ts';
import type { Scene } from './Scene.ts';

// Usage: npm run screenshots -- [--skip-build] [NAME_PREFIX...]

const SCREENSHOT_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'screenshots');
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 640 },
];
const ANIMATION_DURATION_MS = 600;
const REPAINT_DURATION_MS = 150;

async function loadScenes(): Promise<Scene[]> {
  const fileNames = await readdir(path.join(import.meta.dirname, 'scenes'));
  const modules = await Promise.all(fileNames.map((fileName) => import(`./scenes/${fileName}`)));
  return modules.flatMap((module) => module.SCENES);
}

async function captureScene(browser: Browser, scene: Scene): Promise<void> {
  const stack = await startPreviewStack({ hasSampleAccounts: true });
  const page = await openApp(browser, stack, { deviceScaleFactor: 2 });
  const pageErrors: Error[] = [];
  page.on('pageerror', (error) => pageErrors.push(error));

  try {
    if (scene.email) await signInByEmail(page, stack, scene.email);
    if (scene.route) {
      await page.goto(scene.route);
      await page.getByRole('heading').first().waitFor();
    }
    await scene.preparePage?.(page);

    for (const { width, height } of VIEWPORTS) {
      await page.setViewportSize({ width, height: scene.height ?? height });
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      for (const colorScheme of ['light', 'dark'] as const) {
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(REPAINT_DURATION_MS);
        await page.screenshot({
          path: path.join(SCREENSHOT_DIRECTORY, `${scene.name}.${width}.${colorScheme}.png`),
        });
      }
    }
  } finally {
    for (const error of pageErrors) reportFailure(scene, error);
    await page.context().close();
    await stack.close();
  }
}

function reportFailure(scene: Scene, error: unknown): void {
  console.error(`Scene ${scene.name} failed:`, error);
  process.exitCode = 1;
}

const { values, positionals: prefixes } = parseArgs({
  options: { 'skip-build': { type: 'boolean' } },
  allowPositionals: true,
});
const scenes = (await loadScenes()).filter(
  ({ name }) => prefixes.length === 0 || prefixes.some((prefix) => name.startsWith(prefix)),
);

if (!values['skip-build']) await buildPreview();
const browser = await launchChromium();
for (const scene of scenes)
  await captureScene(browser, scene).catch((error) => reportFailure(scene, error));
await browser.close();
console.log(
  `Wrote ${scenes.length} scenes to ${path.relative(process.cwd(), SCREENSHOT_DIRECTORY)}`,
);
