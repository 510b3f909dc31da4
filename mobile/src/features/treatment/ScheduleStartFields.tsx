import {
  addDays,
  findPauseOnDate,
  formatDate,
  listScheduledDates,
  type EditDateBounds,
  type LocalDate,
  type ScheduleChange,
  type ScheduleChoiceText,
} from '@evenstep/core';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { treatmentQuery } from '../../db/treatment.ts';
import { Banner } from '../../design/index.ts';
import { FormDateField } from '../forms/index.ts';
import { useQuery } from '../session/index.ts';
import { ScheduleFields } from '../treatmentFields/ScheduleFields.tsx';

function formatStartHint(schedule: ScheduleChoiceText, startDate: LocalDate): string {
  const pastText = 'Earlier weeks don’t change.';
  if (schedule.scheduleType === 'interval')
    return `Later doses are counted from this day. ${pastText}`;

  const [firstDate] = listScheduledDates({
    schedules: [{ ...schedule, intervalDays: null, startDate, endDate: null }],
    range: { startDate, endDate: addDays(startDate, 6) },
  });
  return firstDate
    ? `The first dose day is ${formatDate(firstDate, 'shortWeekday')}. ${pastText}`
    : pastText;
}

/** Edits `schedule` and `startDate` of the enclosing `FormProvider`. */
export function ScheduleStartFields({ bounds }: { bounds: EditDateBounds }): ReactNode {
  const { schedules } = useQuery(treatmentQuery);
  const { control } = useFormContext<ScheduleChange<ScheduleChoiceText>>();
  const [schedule, date] = useWatch({ control, name: ['schedule', 'startDate'] });
  return (
    <>
      <ScheduleFields />
      <FormDateField
        control={control}
        name="startDate"
        label={schedule.scheduleType === 'interval' ? 'First dose' : 'Starting'}
        hint={formatStartHint(schedule, date)}
        {...bounds}
      />
      {findPauseOnDate({ schedules, date }) && (
        <Banner tone="info" message="This ends your pause, so doses will be due again." />
      )}
    </>
  );
}
