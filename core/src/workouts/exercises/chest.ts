import { defineExercises } from './Exercise.ts';

export const CHEST_EXERCISES = defineExercises('chest', [
  {
    id: 'wall_push_up',
    name: 'Wall push-up',
    equipment: [],
    isGentle: true,
    instruction:
      'With hands on a wall at chest height, lean in with a straight body and push away.',
  },
  {
    id: 'counter_push_up',
    name: 'Counter push-up',
    equipment: [],
    isGentle: true,
    instruction: 'With hands on a counter’s edge, lower your chest toward it and push back up.',
  },
  {
    id: 'push_up',
    name: 'Push-up',
    equipment: [],
    isOnFloor: true,
    instruction: 'From your toes or knees, lower your chest with a straight body and push up.',
  },
  {
    id: 'band_chest_press',
    name: 'Band chest press',
    equipment: ['resistance_bands'],
    isGentle: true,
    instruction: 'Loop the band behind your back and press both hands forward.',
  },
  {
    id: 'dumbbell_floor_press',
    name: 'Dumbbell floor press',
    equipment: ['dumbbells'],
    isOnFloor: true,
    instruction: 'Lie on your back. Press the weights up, then lower until your elbows touch down.',
  },
  {
    id: 'dumbbell_bench_press',
    name: 'Dumbbell bench press',
    equipment: ['dumbbells', 'bench'],
    instruction: 'Lie on the bench. Lower the weights beside your chest and press them up.',
  },
  {
    id: 'barbell_bench_press',
    name: 'Barbell bench press',
    equipment: ['barbell', 'bench'],
    instruction: 'With a spotter or safety bars, lower the bar to your chest and press it up.',
  },
  {
    id: 'machine_chest_press',
    name: 'Machine chest press',
    equipment: ['machines'],
    isGentle: true,
    instruction: 'Set the handles at chest height. Press forward, then return slowly.',
  },
]);
