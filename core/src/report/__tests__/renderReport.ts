import { createReportRecords } from '../../../test/reportFactories.ts';
import { buildReport, renderReportHtml, REPORT_SECTIONS } from '../index.ts';

const JUNE = { startDate: '2026-06-01', endDate: '2026-06-30' };

/** Defaults to every section for June 2026, created on June 30. */
export function renderHtml(records, { today = '2026-06-30', ...options } = {}) {
  const report = buildReport({
    records: createReportRecords(records),
    options: {
      range: JUNE,
      sections: [...REPORT_SECTIONS],
      includesNotes: true,
      patientName: 'Sam Lee',
      questions: null,
      ...options,
    },
    today,
  });
  return renderReportHtml(report, {
    paperName: 'letter',
    hasCssMargins: false,
    uses24HourClock: true,
  });
}

export function renderText(records, options = {}) {
  return renderHtml(records, options)
    .replace(/^.*<body/s, '<body')
    .replace(/(<[^>]+>|\s)+/g, ' ');
}
