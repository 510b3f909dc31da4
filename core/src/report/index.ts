export { buildReport } from './data/buildReport.ts';
export { countSectionRecords, type ReportRecords } from './data/reportRecords.ts';
export { renderReportHtml } from './html/reportDocument.ts';
export * from './paper.ts';
export * from './reportFileName.ts';
export * from './reportForm.ts';
export * from './reportRange.ts';
