import type { Equipment } from '../../records/index.ts';

export type MuscleGroup = 'legs' | 'hips' | 'chest' | 'back' | 'shoulders' | 'arms' | 'abdominals';

interface ExerciseDefinition {
  /** Stored in plans, so it never changes. */
  id: string;
  name: string;
  /** Every item is required. A chair, a wall and a counter are not equipment. */
  equipment: Equipment[];
  instruction: string;
  /** Suits a person who is new to exercise or cannot get down to the floor. */
  isGentle?: boolean;
  isOnFloor?: boolean;
}

export interface Exercise extends Required<ExerciseDefinition> {
  muscleGroup: MuscleGroup;
  isArmIsolation: boolean;
  /** False for bodyweight and band exercises, which have no weight to record. */
  isWeighted: boolean;
}

const WEIGHTED_EQUIPMENT: Equipment[] = ['dumbbells', 'kettlebell', 'barbell', 'machines'];

export function defineExercises(
  muscleGroup: MuscleGroup,
  definitions: ExerciseDefinition[],
): Exercise[] {
  return definitions.map((definition) => ({
    isGentle: false,
    isOnFloor: false,
    ...definition,
    muscleGroup,
    isArmIsolation: muscleGroup === 'arms',
    isWeighted: definition.equipment.some((item) => WEIGHTED_EQUIPMENT.includes(item)),
  }));
}
