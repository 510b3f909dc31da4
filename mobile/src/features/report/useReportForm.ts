import {
  createReportFormSchema,
  getDefaultReportFormValues,
  getReportRange,
  type DateRange,
  type ReportFormValues,
  type ReportOptions,
  type ReportRangeContext,
} from '@evenstep/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { useDiscardGuard } from '../navigation/index.ts';
import { useProfile, useQuery } from '../session/index.ts';
import { useToday } from '../time/index.ts';
import { useCreatedReport } from './CreatedReportContext.ts';
import { patientNameSetting, rangeContextQuery } from './reportQueries.ts';

interface ReportForm extends Pick<
  UseFormReturn<ReportFormValues, unknown, ReportOptions>,
  'control' | 'handleSubmit'
> {
  context: ReportRangeContext;
  /** The selected range. It can end before it starts while the user edits the dates. */
  range: DateRange;
}

export function useReportForm(): ReportForm {
  const context = useQuery(rangeContextQuery, useToday());
  const { displayName } = useProfile();
  const patientName = useQuery(patientNameSetting) ?? displayName ?? '';
  const { control, handleSubmit, trigger } = useForm({
    resolver: zodResolver(createReportFormSchema(context)),
    defaultValues: getDefaultReportFormValues(patientName, context),
  });
  const [preset, startDate, endDate, questions] = useWatch({
    control,
    name: ['preset', 'startDate', 'endDate', 'questions'],
  });

  // The error of `startDate` also depends on `endDate`.
  useEffect(() => {
    if (preset === 'custom') void trigger('startDate');
  }, [preset, startDate, endDate, trigger]);

  const [createdReport] = useCreatedReport();
  const typedQuestions = questions?.trim();
  useDiscardGuard(Boolean(typedQuestions) && typedQuestions !== createdReport?.questions);

  return {
    control,
    handleSubmit,
    context,
    range: getReportRange({ preset, startDate, endDate }, context),
  };
}
