import type { Page } from '@playwright/test';
import { extractText } from 'unpdf';
import { printPdf, renderCaseHtml, type ReportCase } from './printReport.ts';

/** Prints a report and returns the text of each page, with whitespace collapsed. */
export async function readPageTexts(
  page: Page,
  reportCase: ReportCase,
  scale = 1,
): Promise<string[]> {
  const pdf = await printPdf(page, renderCaseHtml(reportCase, 'letter'), 'letter', scale);
  const { text } = await extractText(new Uint8Array(pdf));
  return text.map((pageText) => pageText.replace(/\s+/g, ' '));
}
