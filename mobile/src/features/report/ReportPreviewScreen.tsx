import { Redirect } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { Banner, Button, Caption } from '../../design/index.ts';
import { useServices } from '../../services/ServicesContext.ts';
import { useAsyncAction } from '../forms/index.ts';
import { StackScreen } from '../navigation/index.ts';
import { useCreatedReport } from './CreatedReportContext.ts';

export function ReportPreviewScreen(): ReactNode {
  const { pdfPrinter, sharedFiles } = useServices();
  const [report] = useCreatedReport();
  const sharing = useAsyncAction((uri: string) => sharedFiles.shareFile(uri, 'pdf'));
  if (!report) return <Redirect href="/report" />;

  const footer = (
    <>
      <Banner tone="danger" message={sharing.errorMessage} />
      <Caption align="center" numberOfLines={1} ellipsizeMode="middle">
        {report.fileName}
      </Caption>
      <Button
        label="Share"
        Icon={Share}
        isBusy={sharing.isRunning}
        onPress={() => sharing.run(report.uri)}
      />
    </>
  );
  return (
    <StackScreen
      title="Preview"
      trailing={<Caption>Pinch to zoom</Caption>}
      isScrollable={false}
      footer={footer}
    >
      <pdfPrinter.Preview html={report.html} label="Report preview" />
    </StackScreen>
  );
}
