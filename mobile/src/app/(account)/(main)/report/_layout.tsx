export { ReportLayout as default } from '../../../../features/report/ReportLayout.tsx';
