import {
  findPauseOnDate,
  type EditDateBounds,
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

/** Edits `schedule` and `startDate` of the enclosing `FormProvider`. */
export function ScheduleStartFields({ bounds }: { bounds: EditDateBounds }): ReactNode {
  const { schedules } = useQuery(treatmentQuery);
  const { control } = useFormContext<ScheduleChange<ScheduleChoiceText>>();
  const [scheduleType, date] = useWatch({ control, name: ['schedule.scheduleType', 'startDate'] });
  const isInterval = scheduleType === 'interval';
  return (
    <>
      <ScheduleFields />
      <FormDateField
        control={control}
        name="startDate"
        label={isInterval ? 'First dose' : 'Starting'}
        hint={
          isInterval
            ? 'Later doses are counted from this day. Earlier weeks don’t change.'
            : 'The weeks before this day don’t change.'
        }
        {...bounds}
      />
      {findPauseOnDate({ schedules, date }) && (
        <Banner tone="info" message="This ends your pause, so doses will be due again." />
      )}
    </>
  );
}
