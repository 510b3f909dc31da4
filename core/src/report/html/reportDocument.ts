import type { Report } from '../data/buildReport.ts';
import { markup, serializeMarkup } from '../layout/markup.ts';
import { getContentSize, type Block } from '../layout/metrics.ts';
import { paginateTables } from '../layout/paginateTables.ts';
import type { Table } from '../layout/table.ts';
import type { PaperName } from '../paper.ts';
import { createDoseHistoryTable } from '../tables/doseHistoryTable.ts';
import { createPeriodTable } from '../tables/periodTable.ts';
import { createSymptomLogTable } from '../tables/symptomTables.ts';
import { createHealthTable, createNutritionTable } from '../tables/weeklyTables.ts';
import { createWeightTable } from '../tables/weightTable.ts';
import { FOOTER_HEIGHT, renderPageFooter, renderPageHeader, REPORT_TITLE } from './pageFrame.ts';
import { getPreviewWidth, renderStyleSheet } from './styleSheet.ts';
import { layOutSummaryPage } from './summaryPage.ts';

interface ReportPrintOptions {
  paperName: PaperName;
  /** False when the print engine applies `PAGE_MARGIN_PT` itself. */
  hasCssMargins: boolean;
  uses24HourClock: boolean;
}

/** Omits empty tables, because page 1 already says "None recorded". */
function listDetailTables(report: Report, width: number, uses24HourClock: boolean): Table[] {
  const { doses, weight, symptoms, nutrition, health } = report;
  return [
    doses && createPeriodTable(report, doses, width),
    doses && createDoseHistoryTable(doses, width, uses24HourClock),
    weight && createWeightTable(weight, width, report.unitSystem),
    symptoms && createSymptomLogTable(symptoms, width, uses24HourClock),
    nutrition && createNutritionTable(nutrition, width),
    health && createHealthTable(health, width),
  ].filter((table): table is Table => table !== null && table.rows.length > 0);
}

/** Returns a static document that has no script and loads no resource. */
export function renderReportHtml(report: Report, options: ReportPrintOptions): string {
  const { paperName, hasCssMargins, uses24HourClock } = options;
  const { width, height } = getContentSize(paperName);
  const getBodyHeight = (header: Block): number => height - header.height - FOOTER_HEIGHT;
  const firstHeader = renderPageHeader(report, width, true);
  const laterHeader = renderPageHeader(report, width, false);

  const summary = layOutSummaryPage(report, { width, height: getBodyHeight(firstHeader) });
  const tables = [...summary.overflowTables, ...listDetailTables(report, width, uses24HourClock)];
  const bodies = [summary.body, ...paginateTables(tables, getBodyHeight(laterHeader))];
  const pages = bodies.map((body, index) => {
    const header = index === 0 ? firstHeader : laterHeader;
    const footer = renderPageFooter(report, index + 1, bodies.length);
    return markup`<section class="page">${header.content}<div style="min-height:${getBodyHeight(header)}px">${body.content}</div>${footer}</section>`;
  });

  return serializeMarkup(markup`<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<meta name="viewport" content="width=${getPreviewWidth(paperName)}">
<title>${REPORT_TITLE}: ${report.patientName}</title>
${renderStyleSheet(paperName, hasCssMargins)}
</head>
<body class="body">${pages}</body>
</html>`);
}
