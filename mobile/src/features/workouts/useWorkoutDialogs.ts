import { formatCount } from '@evenstep/core';
import { useDialogs } from '../../services/dialogs/useDialogs.ts';

interface WorkoutDialogs {
  showNoSetsMessage(): void;
  /** Resolves to true without a dialog when no exercise is skipped. */
  confirmFinish(skippedExerciseCount: number): Promise<boolean>;
  confirmDiscard(): Promise<boolean>;
}

export function useWorkoutDialogs(): WorkoutDialogs {
  const dialogs = useDialogs();
  return {
    showNoSetsMessage: () =>
      dialogs.showMessage('No sets yet', 'Enter the reps of at least one set.'),
    confirmFinish: async (skippedExerciseCount) =>
      skippedExerciseCount === 0 ||
      dialogs.confirmAction({
        title: `Finish with ${formatCount(skippedExerciseCount, 'exercise')} left?`,
        message: 'The sets that you did will be saved.',
        confirmLabel: 'Finish anyway',
        cancelLabel: 'Keep going',
      }),
    confirmDiscard: () =>
      dialogs.confirmAction({
        title: 'Discard this workout?',
        message: 'The sets that you entered will be removed.',
        confirmLabel: 'Discard',
        isDestructive: true,
      }),
  };
}
