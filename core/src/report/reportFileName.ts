import type { ReportOptions } from './reportForm.ts';

// File systems allow 255 bytes in a name, and a code point takes up to 4.
const MAX_NAME_CODE_POINTS = 40;

/** Returns `GLP-1-report-Sam-Lee-2027-01-11.pdf`. */
export function formatReportFileName({
  patientName,
  range,
}: Pick<ReportOptions, 'patientName' | 'range'>): string {
  const shortName = [...patientName].slice(0, MAX_NAME_CODE_POINTS).join('');
  const words = shortName.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  return `${['GLP-1-report', ...words, range.endDate].join('-')}.pdf`;
}
