import type { Report } from '../data/buildReport.ts';
import { markup, type Markup } from '../layout/markup.ts';
import { BORDER_WIDTH, GAP, TEXT_STYLES, type Block } from '../layout/metrics.ts';
import {
  collapseWhitespace,
  estimateTextHeight,
  estimateStyledWidth,
} from '../layout/textMetrics.ts';
import { formatReportPeriod } from '../reportRange.ts';
import { formatFullDate } from '../formatValues.ts';

export const REPORT_TITLE = 'GLP-1 treatment summary';
export const FOOTER_HEIGHT = 1.5 * GAP + BORDER_WIDTH + TEXT_STYLES.body.lineHeight;

/** Returns the title and the patient on one line, or on two when the name is too long for one. */
function renderTitleAndPatient(report: Report, width: number, isFirstPage: boolean): Block {
  const titleClass = isFirstPage ? 'title' : 'strong';
  const nameClass = isFirstPage ? 'name' : 'strong';
  const name = collapseWhitespace(report.patientName);
  const birthText = report.birthYear === null ? '' : `, born ${report.birthYear}`;
  const title = markup`<h1 class="${titleClass}">${REPORT_TITLE}</h1>`;
  const { lineHeight } = TEXT_STYLES[titleClass];

  const lineWidth =
    estimateStyledWidth(REPORT_TITLE, TEXT_STYLES[titleClass]) +
    estimateStyledWidth(name + birthText, TEXT_STYLES[nameClass]);
  if (lineWidth + GAP <= width) {
    return {
      content: markup`<div class="spread">${title}<span class="${nameClass}"><bdi>${name}</bdi><span class="prose">${birthText}</span></span></div>`,
      height: lineHeight,
    };
  }
  return {
    content: markup`${title}<p class="strong"><bdi>${name}</bdi>${birthText}</p>`,
    height: lineHeight + estimateTextHeight(name + birthText, width, TEXT_STYLES.strong),
  };
}

function formatProvenance({ treatmentStartDate: startDate, createdDate }: Report): string {
  if (!startDate) return 'Recorded by the patient.';
  const verb = startDate > createdDate ? 'begins' : 'began';
  return `Recorded by the patient. Treatment ${verb} ${formatFullDate(startDate)}.`;
}

export function renderPageHeader(report: Report, width: number, isFirstPage: boolean): Block {
  const { content, height } = renderTitleAndPatient(report, width, isFirstPage);
  return {
    content: markup`<header>${content}<div class="spread"><span>${formatProvenance(report)}</span><span>${formatReportPeriod(report.range)}</span></div></header>`,
    height: height + TEXT_STYLES.body.lineHeight + GAP,
  };
}

export function renderPageFooter(report: Report, pageNumber: number, pageCount: number): Markup {
  return markup`<footer class="spread muted"><span>Created with Evenstep on ${formatFullDate(report.createdDate)}. Contains no dosing advice.</span><span>Page ${pageNumber} of ${pageCount}</span></footer>`;
}
