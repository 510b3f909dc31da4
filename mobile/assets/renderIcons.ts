import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { launchChromium } from '../../e2e/support/chromium.ts';

// Usage: node mobile/assets/renderIcons.ts

const IMAGES = [
  { fileName: 'icon.png', size: 1024, scale: 1, hasBackground: true },
  // Launchers can mask everything outside a central circle of 66 in 108 dp.
  { fileName: 'adaptive-icon.png', size: 1024, scale: 0.64 },
  { fileName: 'notification-icon.png', size: 96, scale: 1.4 },
  { fileName: 'splash-icon.png', size: 1024, scale: 1 },
];

const svg = await readFile(path.join(import.meta.dirname, 'icon.svg'), 'utf8');
const browser = await launchChromium();

for (const { fileName, size, scale, hasBackground } of IMAGES) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`<style>
    body { margin: 0; overflow: hidden }
    svg { display: block; scale: ${scale} }
    #background { opacity: ${hasBackground ? 1 : 0} }
  </style>${svg}`);
  await page.screenshot({
    path: path.join(import.meta.dirname, fileName),
    omitBackground: !hasBackground,
  });
}
await browser.close();
