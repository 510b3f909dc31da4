import {
  listAvailableExercises,
  PLAN_LIMITS,
  type Exercise,
  type PlanRequest,
} from '@evenstep/core';
import { z } from 'zod';
import type { AiRequest } from './AiClient.ts';

function formatRange({ min, max }: { min: number; max: number }): string {
  return `${min} to ${max}`;
}

const PLAN_INSTRUCTIONS = `You write a strength plan for an adult who is losing weight and wants to keep muscle.
days holds the ${formatRange(PLAN_LIMITS.days)} workouts of one week, which repeats for 4 to 12 weeks.
A day has ${formatRange(PLAN_LIMITS.exercises)} different exercises, chosen only from the available ones.
An exercise has ${formatRange(PLAN_LIMITS.sets)} sets. repMin and repMax are whole numbers from ${formatRange(PLAN_LIMITS.reps)}.
targetWeightKg is a light starting weight (of one dumbbell, for dumbbells), or 0 for an exercise that is not weighted.
Train the legs, hips, chest and back every week.
For a beginner, plan 2 or 3 days, prefer gentle exercises and avoid floor exercises.
name is a plain English title of at most four words that does not mention body weight.`;

function formatExercise({ id, muscleGroup, isWeighted, isGentle, isOnFloor }: Exercise): string {
  const tags = [muscleGroup, isWeighted && 'weighted', isGentle && 'gentle', isOnFloor && 'floor'];
  return `- ${id}: ${tags.filter(Boolean).join(', ')}`;
}

export function createPlanPrompt({
  fitnessLevel,
  location,
  equipment,
}: PlanRequest): Omit<AiRequest, 'signal'> {
  const exercises = listAvailableExercises(equipment);
  const exerciseSchema = z.object({
    exerciseId: z.enum(exercises.map(({ id }) => id)),
    sets: z.number(),
    repMin: z.number(),
    repMax: z.number(),
    targetWeightKg: z.number(),
  });
  return {
    instructions: PLAN_INSTRUCTIONS,
    userText: [
      `Fitness level: ${fitnessLevel}`,
      `Location: ${location}`,
      `Equipment: ${equipment.join(', ') || 'none'}`,
      'Available exercises:',
      ...exercises.map(formatExercise),
    ].join('\n'),
    schemaName: 'workout_plan',
    outputSchema: z.object({
      name: z.string(),
      weeks: z.number(),
      days: z.array(z.object({ exercises: z.array(exerciseSchema) })),
    }),
  };
}
