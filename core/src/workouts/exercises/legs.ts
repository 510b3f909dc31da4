import { defineExercises } from './Exercise.ts';

export const LEG_EXERCISES = defineExercises('legs', [
  {
    id: 'chair_stand',
    name: 'Chair stand',
    equipment: [],
    isGentle: true,
    instruction: 'Sit near the front of a sturdy chair. Stand up tall, then sit back down slowly.',
  },
  {
    id: 'bodyweight_squat',
    name: 'Bodyweight squat',
    equipment: [],
    instruction: 'With feet shoulder-width apart, sit back as far as is comfortable, then stand.',
  },
  {
    id: 'reverse_lunge',
    name: 'Reverse lunge',
    equipment: [],
    instruction: 'Step back and bend both knees, then return to standing. Count reps for each leg.',
  },
  {
    id: 'calf_raise',
    name: 'Calf raise',
    equipment: [],
    isGentle: true,
    instruction: 'Hold a counter for balance. Rise onto your toes, pause, and lower slowly.',
  },
  {
    id: 'goblet_squat',
    name: 'Goblet squat',
    equipment: ['dumbbells'],
    instruction: 'Hold one dumbbell at your chest. Sit down between your hips, then stand.',
  },
  {
    id: 'dumbbell_split_squat',
    name: 'Dumbbell split squat',
    equipment: ['dumbbells'],
    instruction: 'Stand in a long stride and lower your back knee. Count reps for each leg.',
  },
  {
    id: 'kettlebell_squat',
    name: 'Kettlebell squat',
    equipment: ['kettlebell'],
    instruction: 'Hold the kettlebell at your chest. Squat with your heels down, then stand.',
  },
  {
    id: 'barbell_squat',
    name: 'Barbell squat',
    equipment: ['barbell'],
    instruction: 'Set the rack’s safety bars. With the bar on your upper back, squat and stand.',
  },
  {
    id: 'leg_press',
    name: 'Leg press',
    equipment: ['machines'],
    isGentle: true,
    instruction: 'Push the platform away without locking your knees, then let it back slowly.',
  },
  {
    id: 'leg_extension',
    name: 'Leg extension',
    equipment: ['machines'],
    isGentle: true,
    instruction: 'With the pad above your ankles, straighten your knees, then lower slowly.',
  },
  {
    id: 'seated_leg_curl',
    name: 'Seated leg curl',
    equipment: ['machines'],
    isGentle: true,
    instruction: 'Pull your heels down and under the seat, then let them rise slowly.',
  },
]);
