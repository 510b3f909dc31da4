import { formatShortDate, type LocalDate, type WorkoutText } from '@evenstep/core';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { Banner } from '../../design/index.ts';
import { useToday } from '../time/index.ts';

/** Shows what is unusual about a new workout's date, whose field is at the end of the screen. */
export function WorkoutDateBanner({ occupiedDates }: { occupiedDates: LocalDate[] }): ReactNode {
  const today = useToday();
  const { setValue } = useFormContext<WorkoutText>();
  const sessionDate = useWatch<WorkoutText, 'sessionDate'>({ name: 'sessionDate' });
  const isTodayOccupied = occupiedDates.includes(today);

  if (sessionDate !== today) {
    const moveToToday = (): void => setValue('sessionDate', today, { shouldValidate: true });
    return (
      <Banner
        tone="info"
        message={`This workout will be saved under ${formatShortDate(sessionDate, today)}.`}
        action={isTodayOccupied ? undefined : { label: 'Move to today', onPress: moveToToday }}
      />
    );
  }
  if (!isTodayOccupied) return null;
  return (
    <Banner
      tone="info"
      message="You’ve logged this workout today. To add an earlier one, change the date below."
    />
  );
}
