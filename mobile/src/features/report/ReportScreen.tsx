import { createReportFormSchema, getDefaultReportFormValues, getReportRange } from '@evenstep/core';
import { zodResolver } from '@hookform/resolvers/zod';
import FileText from 'lucide-react-native/icons/file-text';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { Banner, Button } from '../../design/index.ts';
import { StackScreen, useDiscardGuard } from '../navigation/index.ts';
import { useProGate } from '../pro/useProGate.ts';
import { useProfile, useQuery } from '../session/index.ts';
import { useToday } from '../time/index.ts';
import { useCreatedReport } from './CreatedReportContext.ts';
import { RangeCard } from './RangeCard.tsx';
import { patientNameSetting, rangeContextQuery } from './reportQueries.ts';
import { SectionsCard } from './SectionsCard.tsx';
import { useCreateReport } from './useCreateReport.ts';
import { VisitCard } from './VisitCard.tsx';

const FAILURE_MESSAGE = 'The PDF couldn’t be created. Check that your phone has free space.';

export function ReportScreen(): ReactNode {
  const context = useQuery(rangeContextQuery, useToday());
  const { displayName } = useProfile();
  const patientName = useQuery(patientNameSetting) ?? displayName ?? '';
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createReportFormSchema(context)),
    defaultValues: getDefaultReportFormValues(patientName, context),
  });
  const [preset, startDate, endDate, questions] = useWatch({
    control,
    name: ['preset', 'startDate', 'endDate', 'questions'],
  });
  const range = getReportRange({ preset, startDate, endDate }, context);

  const [createdReport] = useCreatedReport();
  const typedQuestions = questions?.trim();
  useDiscardGuard(Boolean(typedQuestions) && typedQuestions !== createdReport?.questions);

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
      <RangeCard control={control} context={context} range={range} />
      <SectionsCard control={control} range={range} />
      <VisitCard control={control} />
    </StackScreen>
  );
}
