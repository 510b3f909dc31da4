import FileText from 'lucide-react-native/icons/file-text';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { AppText, Banner, Button } from '../../design/index.ts';
import { StackScreen } from '../navigation/index.ts';
import { useProGate } from '../pro/useProGate.ts';
import { RangeCard } from './RangeCard.tsx';
import { SectionsCard } from './SectionsCard.tsx';
import { useCreateReport } from './useCreateReport.ts';
import { useReportForm } from './useReportForm.ts';
import { VisitCard } from './VisitCard.tsx';

const FAILURE_MESSAGE = 'The PDF couldn’t be created. Check that your phone has free space.';

export function ReportScreen(): ReactNode {
  const { control, handleSubmit, context, range } = useReportForm();
  const requirePro = useProGate();
  const requireProOnMount = useEffectEvent(requirePro);
  useEffect(() => void requireProOnMount(), []);

  const { run, isRunning, errorMessage } = useCreateReport();
  const idleLabel = errorMessage ? 'Try again' : 'Create PDF';

  async function submitForm(): Promise<void> {
    Keyboard.dismiss();
    if (requirePro()) await handleSubmit((options) => run(options))();
  }

  const footer = (
    <>
      <Banner tone="danger" message={errorMessage && FAILURE_MESSAGE} />
      <Button
        label={isRunning ? 'Creating PDF…' : idleLabel}
        Icon={FileText}
        isBusy={isRunning}
        onPress={submitForm}
      />
    </>
  );
  return (
    <StackScreen title="Provider report" footer={footer}>
      <AppText color="mutedText">
        A one-page summary for your prescriber, followed by your records. You’ll see it before you
        share it.
      </AppText>
      <RangeCard control={control} context={context} range={range} />
      <SectionsCard control={control} range={range} />
      <VisitCard control={control} />
    </StackScreen>
  );
}
