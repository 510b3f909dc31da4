import { describe, expect, it } from 'vitest';
import {
  BEGINNER_ROUTINES,
  createPlanRulesSchema,
  EQUIPMENT_TYPES,
  findExercise,
  listAvailableExercises,
} from '../../index.ts';

const listIds = (equipment) => listAvailableExercises(equipment).map(({ id }) => id);

function createPlan({ dayCount = 2, exerciseCount = 3, ...firstExercise } = {}) {
  const exercises = listIds([])
    .slice(0, exerciseCount)
    .map((exerciseId) => ({ exerciseId, sets: 2, repMin: 8, repMax: 12, targetWeightKg: 0 }));
  Object.assign(exercises[0], firstExercise);
  return { name: 'Plan', weeks: 8, days: Array(dayCount).fill({ exercises }) };
}

describe('the catalog', () => {
  it('has 52 distinct exercises', () => {
    expect(new Set(listIds(EQUIPMENT_TYPES)).size).toBe(52);
  });

  it('offers an exercise only with all of its equipment', () => {
    expect(listIds(['barbell'])).not.toContain('barbell_bench_press');
    expect(listIds(['barbell', 'bench'])).toContain('barbell_bench_press');
  });
});

describe.each(BEGINNER_ROUTINES)('the routine $name', (routine) => {
  it('passes the plan rules unchanged', () => {
    expect(createPlanRulesSchema(routine.equipment).parse(routine).days).toEqual(routine.days);
  });

  it('has no floor exercise', () => {
    const exercises = routine.days.flatMap((day) => day.exercises);

    expect(exercises.filter(({ exerciseId }) => findExercise(exerciseId).isOnFloor)).toEqual([]);
  });
});

describe('the plan rules without equipment', () => {
  const schema = createPlanRulesSchema([]);

  it('accept 6 days of 8 exercises', () => {
    expect(
      schema.parse(createPlan({ dayCount: 6, exerciseCount: 8 })).days[5].exercises,
    ).toHaveLength(8);
  });

  it.each([
    { dayCount: 1 },
    { dayCount: 7 },
    { exerciseCount: 2 },
    { exerciseCount: 9 },
    { exerciseId: 'pull_up' },
    { exerciseId: 'unknown' },
    { exerciseId: 'bodyweight_squat' },
    { repMin: 13 },
    { sets: 0 },
    { targetWeightKg: -1 },
  ])('reject %j', (overrides) => {
    expect(schema.safeParse(createPlan(overrides)).success).toBe(false);
  });

  it('take the name from the catalog and remove the weight of a bodyweight exercise', () => {
    const draft = schema.parse(createPlan({ name: 'Other', targetWeightKg: 70 }));

    expect(draft.days[0].exercises[0]).toMatchObject({ name: 'Chair stand', targetWeightKg: 0 });
  });
});
