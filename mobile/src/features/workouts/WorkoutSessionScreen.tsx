import { countSkippedExercises, createWorkoutWrites } from '@evenstep/core';
import { Redirect, router } from 'expo-router';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { Banner, Button } from '../../design/index.ts';
import { DeleteButton, FormDateField, useAsyncAction } from '../forms/index.ts';
import { StackScreen, useDiscardGuard } from '../navigation/index.ts';
import { useWriteRecords } from '../session/index.ts';
import { useToday } from '../time/index.ts';
import { ExerciseCard } from './ExerciseCard.tsx';
import { SetCounter } from './SetCounter.tsx';
import { useWorkoutDialogs } from './useWorkoutDialogs.ts';
import { useSaveWorkoutDraft } from './useWorkoutDrafts.ts';
import { useWorkoutForm } from './useWorkoutForm.ts';
import { WorkoutDateBanner } from './WorkoutDateBanner.tsx';
import { getWorkoutHref, useWorkoutKey } from './workoutRoutes.ts';

export function WorkoutSessionScreen(): ReactNode {
  const key = useWorkoutKey();
  const today = useToday();
  const dialogs = useWorkoutDialogs();
  const writeRecords = useWriteRecords();
  const saveDraft = useSaveWorkoutDraft(key);
  const { form, title, format, targets, editedLogs, occupiedDates } = useWorkoutForm(key);
  const isNew = !key.sessionDate;
  const leaveScreen = useDiscardGuard(!isNew && form.formState.isDirty);

  const submission = useAsyncAction(
    form.handleSubmit(async ({ sets, sessionDate }) => {
      if (sets.length === 0) return dialogs.showNoSetsMessage();
      // Finish is directly above the number pad, where it is easily taken for the pad's Done key.
      if (isNew && !(await dialogs.confirmFinish(countSkippedExercises(form.getValues())))) return;
      if (!writeRecords(createWorkoutWrites(sets, editedLogs))) return;
      if (isNew) saveDraft(null);
      leaveScreen(() => router.replace(getWorkoutHref('summary', { ...key, sessionDate })));
    }),
  );

  async function discardWorkout(): Promise<void> {
    if ((await dialogs.confirmDiscard()) && saveDraft(null)) leaveScreen();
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
        {isNew && <WorkoutDateBanner occupiedDates={occupiedDates} />}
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
