import {
  formatReportPeriod,
  type DateRange,
  type ReportFormValues,
  type ReportRangeContext,
  type ReportRangePreset,
} from '@evenstep/core';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { AppText, Card, toChipOptions } from '../../design/index.ts';
import { FormChipGroup, FormDateField, type ControlProps } from '../forms/index.ts';

const PRESET_OPTIONS = toChipOptions<ReportRangePreset>({
  days_30: '30 days',
  days_90: '90 days',
  since_last_report: 'Since last report',
  whole_treatment: 'Whole treatment',
  custom: 'Choose dates',
});

interface RangeCardProps extends Pick<ControlProps<ReportFormValues>, 'control'> {
  context: ReportRangeContext;
  range: DateRange;
}

export function RangeCard({ control, context, range }: RangeCardProps): ReactNode {
  const { today, lastReportDate } = context;
  const isCustom = useWatch({ control, name: 'preset' }) === 'custom';
  const options = PRESET_OPTIONS.filter(
    ({ value }) => value !== 'since_last_report' || lastReportDate,
  );
  return (
    <Card>
      <FormChipGroup control={control} name="preset" label="Period" options={options} />
      {isCustom && (
        <>
          <FormDateField control={control} name="startDate" label="First day" maximumDate={today} />
          <FormDateField control={control} name="endDate" label="Last day" maximumDate={today} />
        </>
      )}
      {range.startDate <= range.endDate && (
        <AppText variant="captionStrong">{formatReportPeriod(range)}</AppText>
      )}
    </Card>
  );
}
