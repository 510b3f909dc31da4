import {
  SCHEDULE_TYPE_LABELS,
  WEEKDAY_NAMES,
  WEEKDAYS_FROM_MONDAY,
  type ScheduleChoiceText,
} from '@evenstep/core';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { toChipOptions } from '../../design/index.ts';
import { FormChipGroup, FormMultiChipGroup, FormTextField } from '../forms/index.ts';

const WEEKDAY_OPTIONS = WEEKDAYS_FROM_MONDAY.map((weekday) => ({
  value: weekday,
  label: WEEKDAY_NAMES[weekday].slice(0, 3),
  accessibilityLabel: WEEKDAY_NAMES[weekday],
}));

/** Edits `schedule` of the enclosing `FormProvider`; see `scheduleChoiceSchema`. */
export function ScheduleFields(): ReactNode {
  const { control } = useFormContext<{ schedule: ScheduleChoiceText }>();
  const scheduleType = useWatch({ control, name: 'schedule.scheduleType' });
  return (
    <>
      <FormChipGroup
        control={control}
        name="schedule.scheduleType"
        label="How often"
        options={toChipOptions(SCHEDULE_TYPE_LABELS)}
      />
      {scheduleType === 'weekly' && (
        <FormMultiChipGroup
          control={control}
          name="schedule.doseWeekdays"
          label="Dose day or days"
          options={WEEKDAY_OPTIONS}
        />
      )}
      {scheduleType === 'interval' && (
        <FormTextField
          control={control}
          name="schedule.intervalText"
          label="One dose every"
          unit="days"
          inputMode="numeric"
        />
      )}
    </>
  );
}
