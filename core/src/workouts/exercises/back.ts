import { defineExercises } from './Exercise.ts';

export const BACK_EXERCISES = defineExercises('back', [
  {
    id: 'shoulder_blade_squeeze',
    name: 'Shoulder blade squeeze',
    equipment: [],
    isGentle: true,
    instruction: 'Sit or stand tall. Draw your elbows back, hold for two seconds, and release.',
  },
  {
    id: 'prone_back_raise',
    name: 'Lying back raise',
    equipment: [],
    isOnFloor: true,
    instruction: 'Lie face down. Lift your chest and arms a little, looking at the floor.',
  },
  {
    id: 'band_row',
    name: 'Band row',
    equipment: ['resistance_bands'],
    isGentle: true,
    instruction: 'Sit on a chair with the band around your feet. Pull your elbows back.',
  },
  {
    id: 'one_arm_dumbbell_row',
    name: 'One-arm dumbbell row',
    equipment: ['dumbbells'],
    isGentle: true,
    instruction:
      'Lean one hand on a counter and pull the weight to your hip. Count reps for each arm.',
  },
  {
    id: 'bent_over_dumbbell_row',
    name: 'Bent-over dumbbell row',
    equipment: ['dumbbells'],
    instruction: 'Lean forward with a long back and pull both weights toward your ribs.',
  },
  {
    id: 'kettlebell_row',
    name: 'Kettlebell row',
    equipment: ['kettlebell'],
    instruction: 'Lean forward and pull the kettlebell to your hip. Count reps for each arm.',
  },
  {
    id: 'barbell_row',
    name: 'Barbell row',
    equipment: ['barbell'],
    instruction: 'Lean forward with a flat back and pull the bar to your lower ribs.',
  },
  {
    id: 'pull_up',
    name: 'Pull-up',
    equipment: ['pull_up_bar'],
    instruction: 'Hang from the bar, pull until your chin clears it, and lower slowly.',
  },
  {
    id: 'lat_pulldown',
    name: 'Lat pulldown',
    equipment: ['machines'],
    isGentle: true,
    instruction: 'Sit tall and pull the bar to the top of your chest, then let it rise slowly.',
  },
  {
    id: 'seated_row',
    name: 'Seated row',
    equipment: ['machines'],
    isGentle: true,
    instruction: 'Keep your chest up and pull the handles to your ribs.',
  },
]);
