import type { SetTextFormat, WorkoutText } from '@evenstep/core';
import { useCallback } from 'react';
import { defineSetting } from '../../db/settings.ts';
import { useSaveSetting, useSession } from '../session/index.ts';
import type { WorkoutKey } from './workoutRoutes.ts';

interface DraftContent {
  title: string;
  text: WorkoutText;
  format: SetTextFormat;
}

/** The unfinished workouts, one for each plan day, the latest edit first. */
export const workoutDraftsSetting = defineSetting<(WorkoutKey & DraftContent)[]>(
  'workoutDrafts',
  [],
);

export function isSamePlanDay(first: WorkoutKey, second: WorkoutKey | null | undefined): boolean {
  return first.planId === second?.planId && first.day === second.day;
}

/** Returns a function that stores the draft of one plan day, or removes it when given null. */
export function useSaveWorkoutDraft({
  planId,
  day,
}: WorkoutKey): (content: DraftContent | null) => boolean {
  const { database } = useSession();
  const saveDrafts = useSaveSetting(workoutDraftsSetting);
  return useCallback(
    (content) => {
      const otherDrafts = workoutDraftsSetting
        .loadResult(database)
        .filter((draft) => !isSamePlanDay(draft, { planId, day }));
      return saveDrafts(content ? [{ planId, day, ...content }, ...otherDrafts] : otherDrafts);
    },
    [database, saveDrafts, planId, day],
  );
}
