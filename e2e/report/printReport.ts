import {
  buildReport,
  findFirstTreatmentDate,
  PAPER_SIZES,
  renderReportHtml,
  REPORT_SECTIONS,
  type AccountRecords,
  type LocalDate,
  type PaperName,
  type ReportOptions,
} from '@evenstep/core';
import { createReportRecords } from '../../core/test/reportFactories.ts';
import type { Page } from '@playwright/test';

export interface ReportCase {
  records: Partial<AccountRecords>;
  today: LocalDate;
  /** Defaults to the whole treatment and every section, without notes. */
  options?: Partial<ReportOptions>;
}

export function renderCaseHtml(
  { records, today, options }: ReportCase,
  paperName: PaperName,
): string {
  const reportRecords = createReportRecords(records);
  const report = buildReport({
    records: reportRecords,
    options: {
      range: { startDate: findFirstTreatmentDate(reportRecords) ?? today, endDate: today },
      sections: [...REPORT_SECTIONS],
      includesNotes: false,
      patientName: reportRecords.profile.displayName ?? 'Sample Patient',
      questions: null,
      ...options,
    },
    today,
  });
  return renderReportHtml(report, { paperName, hasCssMargins: true, uses24HourClock: false });
}

/** Prints as Android does: the engine sets the paper size, and the style sheet the margins. */
export async function printPdf(
  page: Page,
  html: string,
  paperName: PaperName,
  scale = 1,
): Promise<Buffer> {
  const { widthPt, heightPt } = PAPER_SIZES[paperName];
  await page.setContent(html);
  return page.pdf({ width: `${widthPt / 72}in`, height: `${heightPt / 72}in`, scale });
}
