import { defineExercises } from './Exercise.ts';

export const ABDOMINAL_EXERCISES = defineExercises('abdominals', [
  {
    id: 'seated_knee_lift',
    name: 'Seated knee lift',
    equipment: [],
    isGentle: true,
    instruction: 'Sit tall, tighten your middle and lift one knee. Count reps for each leg.',
  },
  {
    id: 'standing_cross_crunch',
    name: 'Standing cross crunch',
    equipment: [],
    isGentle: true,
    instruction:
      'Hold a counter and lift one knee toward the opposite elbow. Count reps for each side.',
  },
  {
    id: 'dead_bug',
    name: 'Dead bug',
    equipment: [],
    isOnFloor: true,
    instruction:
      'On your back with arms and knees up, lower one arm and the opposite leg. Count each side.',
  },
  {
    id: 'bird_dog',
    name: 'Bird dog',
    equipment: [],
    isOnFloor: true,
    instruction: 'On hands and knees, reach out one arm and the opposite leg. Count each side.',
  },
]);
