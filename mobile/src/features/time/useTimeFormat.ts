import {
  formatDayLabel,
  formatTime,
  getLocalDate,
  getLocalTime,
  type Instant,
  type LocalTime,
} from '@evenstep/core';
import { useMemo } from 'react';
import { useServices } from '../../services/ServicesContext.ts';
import { useToday } from './TodayProvider.tsx';

interface TimeFormat {
  /** Returns `8:04 AM` or `08:04`, as the phone is set. */
  formatClockTime(time: LocalTime): string;
  /** Returns `Today, 8:04 AM`, at the record's own offset. */
  formatDayAndTime(instant: Instant, utcOffsetMinutes: number): string;
}

export function useTimeFormat(): TimeFormat {
  const { uses24HourClock } = useServices().locale;
  const today = useToday();
  return useMemo(
    () => ({
      formatClockTime: (time) => formatTime(time, uses24HourClock),
      formatDayAndTime(instant, utcOffsetMinutes) {
        const dayText = formatDayLabel(getLocalDate(instant, utcOffsetMinutes), today);
        return `${dayText}, ${formatTime(getLocalTime(instant, utcOffsetMinutes), uses24HourClock)}`;
      },
    }),
    [uses24HourClock, today],
  );
}
