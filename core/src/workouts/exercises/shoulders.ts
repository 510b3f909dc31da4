import { defineExercises } from './Exercise.ts';

export const SHOULDER_EXERCISES = defineExercises('shoulders', [
  {
    id: 'wall_slide',
    name: 'Wall slide',
    equipment: [],
    isGentle: true,
    instruction: 'With your back and arms against a wall, slide your arms up and down.',
  },
  {
    id: 'band_pull_apart',
    name: 'Band pull-apart',
    equipment: ['resistance_bands'],
    isGentle: true,
    instruction: 'Hold the band in front of your chest and open your arms wide.',
  },
  {
    id: 'dumbbell_shoulder_press',
    name: 'Seated shoulder press',
    equipment: ['dumbbells'],
    isGentle: true,
    instruction: 'Sit tall on a chair. Press the weights from your shoulders to overhead.',
  },
  {
    id: 'barbell_overhead_press',
    name: 'Barbell overhead press',
    equipment: ['barbell'],
    instruction: 'Press the bar from your collarbones to overhead without leaning back.',
  },
  {
    id: 'machine_shoulder_press',
    name: 'Machine shoulder press',
    equipment: ['machines'],
    isGentle: true,
    instruction: 'With your back on the pad, press the handles up and lower them slowly.',
  },
]);
