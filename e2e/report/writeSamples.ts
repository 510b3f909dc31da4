import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { getDeviceDate, localDateSchema } from '@evenstep/core';
import { launchChromium } from '../support/chromium.ts';
import { OUTPUT_DIRECTORY } from '../support/paths.ts';
import { printPdf, renderCaseHtml } from './printReport.ts';
import { createSampleCases } from './sampleCases.ts';

// Usage: npm run report:samples -- [--a4] [--today YYYY-MM-DD]

const REPORT_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'reports');

const { values } = parseArgs({ options: { a4: { type: 'boolean' }, today: { type: 'string' } } });
const today = localDateSchema.parse(values.today ?? getDeviceDate(new Date()));
const paperName = values.a4 ? 'a4' : 'letter';

await mkdir(REPORT_DIRECTORY, { recursive: true });
const browser = await launchChromium();
try {
  const page = await browser.newPage();
  for (const [name, reportCase] of Object.entries(createSampleCases(today))) {
    const filePath = path.join(REPORT_DIRECTORY, `${name}.${paperName}.pdf`);
    await writeFile(
      filePath,
      await printPdf(page, renderCaseHtml(reportCase, paperName), paperName),
    );
    console.log(`Wrote ${path.relative(process.cwd(), filePath)}`);
  }
} finally {
  await browser.close();
}
