import { createWorkoutWrites } from '@evenstep/core';
import { Redirect, router } from 'expo-router';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { Banner, Button } from '../../design/index.ts';
import { useDialogs } from '../../services/dialogs/useDialogs.ts';
import { DeleteButton, FormDateField, useAsyncAction } from '../forms/index.ts';
import { StackScreen, useDiscardGuard } from '../navigation/index.ts';
import { useWriteRecords } from '../session/index.ts';
import { useToday } from '../time/index.ts';
import { ExerciseCard } from './ExerciseCard.tsx';
import { SetCounter } from './SetCounter.tsx';
import { useSaveWorkoutDraft } from './useWorkoutDrafts.ts';
import { useWorkoutForm } from './useWorkoutForm.ts';
import { getWorkoutHref, useWorkoutKey } from './workoutRoutes.ts';

export function WorkoutSessionScreen(): ReactNode {
  const key = useWorkoutKey();
  const today = useToday();
  const dialogs = useDialogs();
  const writeRecords = useWriteRecords();
  const saveDraft = useSaveWorkoutDraft(key);
  const { form, title, format, targets, editedLogs, occupiedDates } = useWorkoutForm(key);
  const isNew = !key.sessionDate;
  const leaveScreen = useDiscardGuard(!isNew && form.formState.isDirty);

  const submission = useAsyncAction(
    form.handleSubmit(({ sets, sessionDate }) => {
      if (sets.length === 0) {
        dialogs.showMessage('No sets yet', 'Enter the reps of at least one set.');
      } else if (writeRecords(createWorkoutWrites(sets, editedLogs))) {
        if (isNew) saveDraft(null);
        leaveScreen(() => router.replace(getWorkoutHref('summary', { ...key, sessionDate })));
      }
    }),
  );

  async function discardWorkout(): Promise<void> {
    const isConfirmed = await dialogs.confirmAction({
      title: 'Discard this workout?',
      message: 'The sets that you entered will be removed.',
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed && saveDraft(null)) leaveScreen();
  }

  if (targets.length === 0) return <Redirect href="/workouts" />;
  return (
    <FormProvider {...form}>
      <StackScreen
        title={title}
        trailing={<SetCounter />}
        footer={
          <>
            <Banner tone="danger" message={submission.errorMessage} />
            <Button label={isNew ? 'Finish' : 'Save changes'} onPress={submission.run} />
          </>
        }
      >
        {isNew && occupiedDates.includes(today) && (
          <Banner
            tone="info"
            message="You’ve logged this workout today. To add an earlier one, change the date below."
          />
        )}
        {targets.map((target, exerciseIndex) => (
          <ExerciseCard
            key={target.plannedExercise.id}
            target={target}
            exerciseIndex={exerciseIndex}
            unitSystem={format.unitSystem}
          />
        ))}
        <FormDateField control={form.control} name="sessionDate" label="Date" maximumDate={today} />
        {isNew ? (
          <Button variant="text" tone="danger" label="Discard workout" onPress={discardWorkout} />
        ) : (
          <DeleteButton
            recordName="workout"
            message="Your next targets will be worked out without it."
            writes={createWorkoutWrites([], editedLogs)}
            onDeleted={leaveScreen}
          />
        )}
      </StackScreen>
    </FormProvider>
  );
}
