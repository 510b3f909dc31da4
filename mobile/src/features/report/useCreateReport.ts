import {
  buildReport,
  formatReportFileName,
  getPaperName,
  renderReportHtml,
  toSaveWrite,
  type ReportOptions,
} from '@evenstep/core';
import { router, useNavigation } from 'expo-router';
import { useServices } from '../../services/ServicesContext.ts';
import { useAsyncAction, useRecordId, type AsyncAction } from '../forms/index.ts';
import { useSaveSetting, useSession, useWriteRecords } from '../session/index.ts';
import { useToday } from '../time/index.ts';
import { useCreatedReport } from './CreatedReportContext.ts';
import { patientNameSetting, readReportRecords } from './reportQueries.ts';

/** Returns the action that prints the PDF, logs its range and opens the preview. */
export function useCreateReport(): AsyncAction<[ReportOptions]> {
  const { pdfPrinter, locale, getNow } = useServices();
  const { database } = useSession();
  const today = useToday();
  const navigation = useNavigation();
  const writeRecords = useWriteRecords();
  const savePatientName = useSaveSetting(patientNameSetting);
  const [, setCreatedReport] = useCreatedReport();
  // A report that is corrected without leaving the form replaces its log.
  const id = useRecordId();

  return useAsyncAction(async (options: ReportOptions) => {
    // Lets the progress indicator render before the synchronous layout work.
    await new Promise((resolve) => setTimeout(resolve));

    const paperName = getPaperName(locale.regionCode);
    const records = readReportRecords(database, options.range);
    const html = renderReportHtml(buildReport({ records, options, today }), {
      paperName,
      hasCssMargins: pdfPrinter.requiresCssMargins,
      uses24HourClock: locale.uses24HourClock,
    });
    const fileName = formatReportFileName(options);
    const uri = await pdfPrinter.createPdf({ html, fileName, paperName });
    if (!navigation.isFocused()) return;

    savePatientName(options.patientName);
    writeRecords([
      toSaveWrite('reportLog', { id, createdAt: getNow().toISOString(), ...options.range }),
    ]);
    setCreatedReport({ html, uri, fileName, questions: options.questions });
    router.push('/report/preview');
  });
}
