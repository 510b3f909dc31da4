import type {
  Equipment,
  FitnessLevel,
  Sex,
  UnitSystem,
  WorkoutLocation,
} from '../records/index.ts';

export const FITNESS_LEVEL_LABELS: Record<FitnessLevel, string> = {
  beginner: 'Beginner',
  intermediate: 'Intermediate',
  advanced: 'Advanced',
};

export const EQUIPMENT_LABELS: Record<Equipment, string> = {
  dumbbells: 'Dumbbells',
  resistance_bands: 'Resistance bands',
  kettlebell: 'Kettlebell',
  bench: 'Bench',
  barbell: 'Barbell',
  pull_up_bar: 'Pull-up bar',
  machines: 'Machines',
};

export const WORKOUT_LOCATION_LABELS: Record<WorkoutLocation, string> = {
  home: 'Home',
  gym: 'Gym',
  mixed: 'Mixed',
};

export const SEX_LABELS: Record<Sex, string> = { female: 'Female', male: 'Male' };

export const UNIT_SYSTEM_LABELS: Record<UnitSystem, string> = {
  metric: 'kg, cm',
  imperial: 'lb, ft',
};
