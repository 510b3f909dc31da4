import type { LocalDate } from '@evenstep/core';
import { router, useLocalSearchParams, type Href } from 'expo-router';

export interface WorkoutKey {
  planId: string;
  day: number;
  /** Selects a logged workout. Omit it for a new one. */
  sessionDate?: LocalDate;
}

export function getWorkoutHref(
  screen: 'session' | 'summary',
  { planId, day, sessionDate }: WorkoutKey,
): Href {
  return { pathname: `/workout/${screen}`, params: { planId, day, sessionDate } };
}

export function openWorkout(key: WorkoutKey): void {
  router.navigate(getWorkoutHref('session', key));
}

export function useWorkoutKey(): WorkoutKey {
  const {
    planId = '',
    day,
    sessionDate,
  } = useLocalSearchParams<Partial<Record<keyof WorkoutKey, string>>>();
  return { planId, day: Number(day) || 0, sessionDate };
}
