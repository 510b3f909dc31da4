import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { ListRow } from '../../design/index.ts';
import { useIsPro } from '../pro/useProGate.ts';

/** The report screen opens the paywall itself, so that a purchase returns to the report. */
export function ReportLinkRow(): ReactNode {
  return (
    <ListRow
      Icon={FileText}
      title="Provider report"
      subtitle="A PDF for your next visit"
      value={useIsPro() ? null : 'Pro'}
      onPress={() => router.navigate('/report')}
    />
  );
}
