import type { AiRequest } from '../src/ai/AiClient.ts';

export const MEAL_OUTPUT = {
  items: [{ name: 'Boiled egg', grams: 100, kcal: 155, proteinG: 13, carbsG: 1, fatG: 11 }],
};

export function createPlanOutput(exerciseIds = ['chair_stand', 'wall_push_up', 'hip_hinge']) {
  const exercises = exerciseIds.map((exerciseId) => ({
    exerciseId,
    sets: 2,
    repMin: 8,
    repMax: 12,
    targetWeightKg: 0,
  }));
  return { name: 'Steady start', weeks: 6, days: [{ exercises }, { exercises }] };
}

/** Answers with `outputs` in order, throwing those that are errors, and then with fixed drafts. */
export function createFakeAiClient(...outputs: unknown[]) {
  const requests: AiRequest[] = [];
  return {
    requests,
    async generateJson(request: AiRequest) {
      requests.push(request);
      const output =
        outputs.shift() ?? (request.schemaName === 'meal_draft' ? MEAL_OUTPUT : createPlanOutput());
      if (output instanceof Error) throw output;
      return output;
    },
  };
}
